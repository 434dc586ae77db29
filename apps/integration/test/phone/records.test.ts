import { createService } from '@noria/core/service'
import { createPhonePlatform } from '@noria/mobile/src/adapters/platform'
import { startFakeS3Server } from '../../support/fakeS3Server'
import { createPhoneApp } from '../../support/phone/phoneApp'
import { phone } from '../../support/phone/phoneState'

let app

beforeEach(async () => {
  app = await createPhoneApp('ios', (await startFakeS3Server()).endpoint)
})

it('runs an action on a locked phone', async () => {
  phone.faults.lockedClasses = ['whenUnlocked']
  expect(await app.runAction('listBuckets')).toMatchObject({ ok: true })
})

it('asks for an unlock if there has been none since the phone started', async () => {
  phone.faults.lockedClasses = ['whenUnlocked', 'afterFirstUnlock']
  expect(await app.runAction('listBuckets')).toMatchObject({ code: 'secret_locked' })
})

it('asks for the secret again on a restored phone', async () => {
  phone.keychain.clear()
  expect(await app.runAction('listBuckets')).toMatchObject({ code: 'secret_missing' })
})

it('still has its endpoints after storage fails a read and forgets the key', async () => {
  phone.faults.unreadableKeys = ['noria.endpoints']
  const listAfterRestart = () => createService(createPhonePlatform()).endpoints.listEndpoints()
  expect(await listAfterRestart()).toHaveLength(1)
  expect(await listAfterRestart()).toHaveLength(1)
})

it('does not take a null after a failed read for an empty list', async () => {
  phone.faults.unreadableKeys = ['noria.endpoints', 'noria.endpoints.copy']
  const { endpoints } = createService(createPhonePlatform())
  await expect(endpoints.listEndpoints()).rejects.toMatchObject({ code: 'record_unreadable' })
  await expect(endpoints.listEndpoints()).rejects.toMatchObject({ code: 'record_unreadable' })
})
