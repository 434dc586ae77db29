import { existsSync } from 'node:fs'
import { createService } from '@noria/core/service'
import { BUCKET as bucket, startAppWithFakeServer } from '../support/fakeS3Server'

afterEach(() => jest.restoreAllMocks())

async function downloadAs(source) {
  const { app, server } = await startAppWithFakeServer()
  server.objects.set('a.txt', Buffer.from('content'))
  const { path } = await app.service.runOperation(
    'downloadFile',
    { bucket, key: 'a.txt' },
    { endpointId: app.endpointId, source },
  )
  return { app, path }
}

it.each([
  ['app', 0, false],
  ['shortcut', 59, true],
  ['shortcut', 61, false],
])(
  'a download by the %s, at a start %d minutes later, is kept: %s',
  async (source, minutes, isKept) => {
    const { app, path } = await downloadAs(source)
    const startTime = Date.now() + minutes * 60_000
    jest.spyOn(Date, 'now').mockReturnValue(startTime)
    await createService(app.platform).runStartupCleanup()
    expect(existsSync(path)).toBe(isKept)
  },
)

it('keeps the files of the launch that is cleaning up', async () => {
  const { app, path } = await downloadAs('app')
  await app.service.runStartupCleanup()
  expect(existsSync(path)).toBe(true)
})
