import { createMemoryStorage } from '@noria/dev/memory/deviceAdapters'
import { nodeCrypto } from '@noria/dev/node/crypto'
import { createActivityStore } from './activity'
import { createEndpointStore } from './endpointStore'
import { createOpenUploadStore } from './openUploads'
import format1 from './samples/format1.json'
import { createSettingsStore } from './settings'

// Users' devices hold this format, so the sample is never edited. A new format gets a new sample.
it('opens every record of format 1 whole', async () => {
  const storage = createMemoryStorage(
    new Map(Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)])),
  )
  expect(await createEndpointStore({ storage }).listEndpoints()).toEqual(
    format1['noria.endpoints'].data.endpoints,
  )
  expect(await createActivityStore(storage).listEntries()).toEqual(format1['noria.activity'].data)
  expect(await createSettingsStore({ storage }).getSettings()).toEqual(
    format1['noria.settings'].data,
  )
  expect(await createOpenUploadStore(storage).listAbandonedUploads()).toEqual(
    format1['noria.openUploads'].data,
  )
})

it('starts with the default settings and an install id that survives a restart', async () => {
  const platform = { storage: createMemoryStorage(), crypto: nodeCrypto }
  const { installId } = await createSettingsStore(platform).getSettings()
  expect(await createSettingsStore(platform).getSettings()).toEqual({
    telemetryEnabled: true,
    appearance: 'system',
    timeoutSec: 30,
    installId,
  })
})
