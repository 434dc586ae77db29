import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { OWNER_LOGIN } from '../testLogins'
import { CERTIFICATE_PATHS } from './certificatePaths'
import type { ProcessGroup } from './processGroup'

export async function launchRclone(group: ProcessGroup, port: number): Promise<void> {
  await mkdir(join(group.directory, 'data'))
  group.startProcess('rclone', [
    'serve',
    's3',
    'data',
    `--addr=127.0.0.1:${port}`,
    `--auth-key=${OWNER_LOGIN.accessKeyId},${OWNER_LOGIN.secretKey}`,
    `--cert=${CERTIFICATE_PATHS.cert}`,
    `--key=${CERTIFICATE_PATHS.key}`,
  ])
}
