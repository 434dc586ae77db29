import { BUCKET, startFakeS3Server } from '../support/fakeS3Server'
import { runShortcutCommand } from '../support/shortcutCommand'

const LIST_BUCKETS = '{"action": "listBuckets"}'
const BUCKETS_REPLY = { ok: true, value: [BUCKET] }

let endpoint

beforeEach(async () => {
  ;({ endpoint } = await startFakeS3Server())
})

it('answers each line in turn, and carries on after an invalid one', async () => {
  const input = `\ufeff${LIST_BUCKETS}\r\n\r\nnot json\r\nnull\r\n  ${LIST_BUCKETS}`
  const invalidReply = {
    ok: false,
    code: 'invalid_input',
    message: 'Invalid input. Each line must be one JSON object.',
  }
  expect(await runShortcutCommand(endpoint, input)).toEqual({
    exitCode: 0,
    replies: [BUCKETS_REPLY, invalidReply, invalidReply, BUCKETS_REPLY],
  })
})

it('cleans its environment variables as the Editor would', async () => {
  const url = ` ${endpoint.url.replace('https://', '')}/\r\n`
  const { replies } = await runShortcutCommand({ ...endpoint, url }, LIST_BUCKETS, {
    S3_REGION: ' US-EAST-1',
    S3_ADDRESSING: 'Virtual-hosted',
  })
  expect(replies).toEqual([BUCKETS_REPLY])
})

it('refuses a plain http endpoint', async () => {
  const result = await runShortcutCommand(
    { ...endpoint, url: endpoint.url.replace('https', 'http') },
    LIST_BUCKETS,
  )
  expect(result).toMatchObject({ exitCode: 1, replies: [{ ok: false, message: 'TLS required' }] })
})

it('refuses a timeout outside the range of Settings', async () => {
  const { replies } = await runShortcutCommand(endpoint, LIST_BUCKETS, { S3_TIMEOUT_SEC: '4' })
  expect(replies[0].message).toBe('The timeout must be 5 to 120 whole seconds.')
})
