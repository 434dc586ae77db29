import { inspect } from 'node:util'
import { ERROR_MESSAGES } from '@noria/core/lib/errorMessages'
import { MIB } from '@noria/core/lib/units'
import { createTelemetrySender } from '@noria/core/operations/telemetrySender'
import { createService } from '@noria/core/service'
import { createMemoryStorage, createTelemetryRecorder } from '@noria/dev/memory/deviceAdapters'
import { createNodeHttp } from '@noria/dev/node/http'
import { buildActionSamples } from '../support/actionSamples'
import {
  buildError,
  DROP,
  STALL,
  startAppWithFakeServer,
  startFakeS3Server,
} from '../support/fakeS3Server'
import { writeTestFile, waitUntil } from '../support/testApp'

const SECRET = 'PlantedSecret0123456789'
const BUCKET = 'confidential-bucket'

const SERVER_BEHAVIOURS = [
  undefined,
  () => buildError(403, 'SignatureDoesNotMatch', `<Message>expected ${SECRET}</Message>`),
  () => buildError(400, 'ConfidentialCode'),
  () => ({ status: 502, body: `<html>${SECRET}</html>` }),
  () => ({ body: '<ListBucketResult><Contents>' }),
  () => DROP,
]

async function runEveryFlow() {
  const telemetryEvents = []
  const replies = []
  const storage = createMemoryStorage()
  const storageWrites = jest.spyOn(storage, 'setItem').mock.calls
  const overrides = { storage, telemetry: createTelemetryRecorder(telemetryEvents) }
  const { app, server } = await startAppWithFakeServer(overrides, { secretKey: SECRET })
  for (const behaviour of SERVER_BEHAVIOURS) {
    server.overrides.Any = behaviour
    for (const [action, params] of buildActionSamples(BUCKET))
      replies.push(await app.runAction(action, params))
    replies.push(
      await app.runAction('uploadFile', {
        bucket: BUCKET,
        key: 'large',
        file: writeTestFile(6 * MIB),
      }),
    )
  }
  app.platform.secrets.setSecret = (_, secret) =>
    Promise.reject(new Error(`cannot store ${secret}`))
  const saveError = await app.service.endpoints
    .saveEndpoint({ ...server.endpoint, name: 'Second', secretKey: SECRET })
    .catch((error) => error)
  const requests = server.requests.map(({ url, headers, body }) => [
    url,
    headers,
    body.toString('latin1', 0, 4096),
  ])
  return {
    storageWrites,
    telemetryEvents,
    replies,
    saveError,
    requests,
    choices: app.mailbox.getEndpointChoices(),
  }
}

afterEach(() => jest.restoreAllMocks())

it('keeps the secret out of storage, logs, messages, telemetry and requests', async () => {
  const consoleSpies = ['log', 'info', 'warn', 'error', 'debug'].map((method) =>
    jest.spyOn(console, method),
  )
  const traces = [await runEveryFlow(), consoleSpies.map((spy) => spy.mock.calls)]
  const text = inspect(traces, { depth: null, maxArrayLength: null, maxStringLength: null })
  expect(text).toContain(BUCKET)
  expect(text).not.toContain(SECRET)
})

it('sends telemetry with four fields, none of them from the user or the server', async () => {
  const { telemetryEvents } = await runEveryFlow()
  expect(telemetryEvents).toHaveLength(SERVER_BEHAVIOURS.length * 10)
  for (const event of telemetryEvents) {
    expect(Object.keys(event)).toEqual(['installId', 'action', 'result', 'errorCode'])
    expect([null, ...Object.keys(ERROR_MESSAGES)]).toContain(event.errorCode)
  }
  expect(JSON.stringify(telemetryEvents)).not.toMatch(/confidential|monday|127\.0\.0\.1/i)
})

it('keeps links out of Activity', async () => {
  const { storageWrites, replies } = await runEveryFlow()
  expect(JSON.stringify(replies)).toContain('X-Amz-Signature')
  expect(storageWrites.join()).not.toMatch(/X-Amz-Signature|getFileLink/)
})

it('sends no telemetry when the settings cannot be read', async () => {
  const events = []
  const { app } = await startAppWithFakeServer({ telemetry: createTelemetryRecorder(events) })
  await app.platform.storage.setItem('noria.settings', 'damaged')
  expect(await createService(app.platform).runOperation('listBuckets', {}, app)).toHaveLength(1)
  expect(events).toEqual([])
})

it('does not wait for a collector that never answers', async () => {
  const collector = await startFakeS3Server()
  collector.overrides.Any = () => STALL
  const { app } = await startAppWithFakeServer({
    telemetry: createTelemetrySender(createNodeHttp(), `${collector.endpoint.url}/events`),
  })
  expect(await app.runAction('listBuckets')).toMatchObject({ ok: true })
  await waitUntil(() => collector.requests.length === 1)
})

it('sends nothing in a build without a telemetry URL', () => {
  const http = { sendText: jest.fn() }
  createTelemetrySender(http, undefined).sendEvent({ action: 'listBuckets' })
  expect(http.sendText).not.toHaveBeenCalled()
})
