import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { createTestDirectory } from './testApp'

/** Runs `npm run -s shortcut` with `input` on standard input. */
export async function runShortcutCommand({ url, accessKeyId, secretKey }, input, extraEnv) {
  const env = {
    ...process.env,
    TMPDIR: createTestDirectory(),
    S3_URL: url,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_KEY: secretKey,
    ...extraEnv,
  }
  const child = spawn('npm', ['run', '-s', 'shortcut'], { cwd: join(__dirname, '../../..'), env })
  child.stdin.end(input)
  const [output, [exitCode]] = await Promise.all([text(child.stdout), once(child, 'close')])
  return {
    exitCode,
    replies: output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  }
}
