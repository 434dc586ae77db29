import { createMemorySecrets, createMemoryStorage } from '@noria/dev/memory/deviceAdapters'
import { nodeCrypto } from '@noria/dev/node/crypto'
import { createEndpointStore } from './endpointStore'
import { getOrCreateRegionalCopy } from './regionalCopy'

const FORM = { name: 'Home', url: 'https://s3.test', accessKeyId: 'OLD', secretKey: 'old secret' }
const ROTATED_FORM = { ...FORM, accessKeyId: 'NEW', secretKey: 'new secret' }

let secretByRef
let platform
let store
let endpointId

beforeEach(async () => {
  secretByRef = new Map()
  platform = {
    storage: createMemoryStorage(),
    secrets: createMemorySecrets(secretByRef),
    crypto: nodeCrypto,
  }
  store = createEndpointStore(platform)
  endpointId = (await store.saveEndpoint(FORM, { testStatus: { lastTest: 'ok' } })).id
})

/** A store whose writes all fail after the first `writeCount`, as if the app had been killed there. */
function createFailingStore(writeCount) {
  let remainingWrites = writeCount
  const limitWrites =
    (write) =>
    (...args) =>
      remainingWrites-- > 0 ? write(...args) : Promise.reject(new Error('killed'))
  const { storage, secrets } = platform
  return createEndpointStore({
    ...platform,
    storage: { ...storage, setItem: limitWrites(storage.setItem) },
    secrets: {
      ...secrets,
      setSecret: limitWrites(secrets.setSecret),
      deleteSecret: limitWrites(secrets.deleteSecret),
    },
  })
}

async function restartStore() {
  const restarted = createEndpointStore(platform)
  await restarted.deletePendingSecrets()
  return restarted
}

it.each([0, 1, 2, 3, 4, 5])(
  'has one matching key pair after a save that stops at write %d',
  async (writeCount) => {
    const [save] = await Promise.allSettled([
      createFailingStore(writeCount).saveEndpoint(ROTATED_FORM, { endpointId }),
    ])
    const expectedForm = save.status === 'fulfilled' ? ROTATED_FORM : FORM
    expect(await (await restartStore()).getEndpointWithSecret(endpointId)).toMatchObject(
      expectedForm,
    )
    expect([...secretByRef.values()]).toEqual([expectedForm.secretKey])
  },
)

it.each([0, 1, 2, 3])(
  'has both or neither of endpoint and secret after a delete that stops at write %d',
  async (writeCount) => {
    await Promise.allSettled([createFailingStore(writeCount).deleteEndpoint(endpointId)])
    const endpoints = await (await restartStore()).listEndpoints()
    expect([endpoints.length, secretByRef.size]).toEqual(writeCount === 0 ? [1, 1] : [0, 0])
  },
)

it('deletes no secret when the endpoint record has vanished', async () => {
  await createEndpointStore({ ...platform, storage: createMemoryStorage() }).deletePendingSecrets()
  expect(secretByRef.size).toBe(1)
})

it('keeps the secret of a save that overlaps the cleanup', async () => {
  await Promise.all([
    store.saveEndpoint(ROTATED_FORM, { endpointId }),
    store.deletePendingSecrets(),
  ])
  expect(await store.getEndpointWithSecret(endpointId)).toMatchObject(ROTATED_FORM)
})

it('saves only one of two simultaneous endpoints with the same name', async () => {
  await Promise.allSettled(['Work', 'WORK'].map((name) => store.saveEndpoint({ ...FORM, name })))
  expect((await store.listEndpoints()).map(({ name }) => name)).toEqual(['Home', 'Work'])
})

it.each([
  [{ name: 'Renamed' }, 'ok'],
  [{ region: 'eu-west-1' }, 'untested'],
  [{ secretKey: 'other' }, 'untested'],
])('after the change %j the status is %s', async (changes, expected) => {
  expect((await store.saveEndpoint({ ...FORM, ...changes }, { endpointId })).lastTest).toBe(
    expected,
  )
})

it('makes one regional copy, and leaves the original as it was', async () => {
  await getOrCreateRegionalCopy(store, endpointId, 'eu-west-3')
  await getOrCreateRegionalCopy(store, endpointId, 'eu-west-3')
  expect(await store.listEndpoints()).toMatchObject([
    { name: 'Home', region: 'us-east-1' },
    { name: 'Home (eu-west-3)', region: 'eu-west-3' },
  ])
})
