import { readFile, writeFile } from 'node:fs/promises'
import { createMemoryNetwork } from '@noria/dev/memory/deviceAdapters'
import { createMemoryServer } from '@noria/dev/memory/memoryServer'
import { nodeCrypto } from '@noria/dev/node/crypto'
import { DEMO_LOGIN, DEMO_URL } from '@noria/dev/testLogins'
import { describeStoreContract } from '../support/storeContract'
import { startTestApp } from '../support/testApp'

const { openStore, setFault } = createMemoryServer({
  files: { readBytes: readFile, writeBytes: writeFile },
  crypto: nodeCrypto,
  network: createMemoryNetwork(),
})

const createApp = (fields) =>
  startTestApp({ url: DEMO_URL, ...DEMO_LOGIN, ...fields }, { openStore, timeoutSec: 0.1 })

afterEach(() => setFault(undefined))

describeStoreContract('in memory', createApp)

it.each(['clock_skew', 'timeout'])('fails with %s when told to', async (errorCode) => {
  const app = await createApp()
  setFault({ errorCode })
  expect(await app.runAction('listBuckets')).toMatchObject({ code: errorCode })
})
