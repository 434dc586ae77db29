import { readFileSync } from 'node:fs'
import { buildActionSamples } from '../support/actionSamples'
import { SERVER_ENDPOINTS } from '../support/realServers'
import { runShortcutCommand } from '../support/shortcutCommand'
import { generateBucketName } from '../support/testApp'

it('runs every action against MinIO', async () => {
  const bucket = generateBucketName()
  const lines = buildActionSamples(bucket).map(([action, params]) =>
    JSON.stringify({ action, params }),
  )
  const { replies } = await runShortcutCommand(SERVER_ENDPOINTS.minio, lines.join('\n'))
  const expectedValues = [
    bucket,
    expect.arrayContaining([bucket]),
    'diary/monday.txt',
    ['diary/monday.txt'],
    { path: expect.any(String), name: 'monday.txt', mimeType: 'text/plain' },
    expect.stringContaining('X-Amz-Signature='),
    null,
    null,
    null,
    null,
  ]
  expect(replies).toEqual(expectedValues.map((value) => ({ ok: true, value })))
  expect(readFileSync(replies[4].value.path, 'utf8')).toBe('Dear diary')
})
