import { createMemoryMailbox } from '@noria/dev/memory/mailbox'
import { BUCKET, startFakeS3Server } from '../../support/fakeS3Server'
import { createPhoneApp } from '../../support/phone/phoneApp'

jest.mock('@noria/mobile/src/NoriaApp', () => {
  throw new Error('the shortcut path loaded the screens')
})

it('serves a waiting request from the phone entry, with no screen loaded', async () => {
  const server = await startFakeS3Server()
  const { endpointId } = await createPhoneApp('ios', server.endpoint)
  const mailbox = createMemoryMailbox()
  const bridge = {
    ...mailbox,
    addListener: (_eventName, listener) => ({ remove: mailbox.addListener(listener) }),
  }
  jest.requireMock('expo').requireOptionalNativeModule.mockReturnValue(bridge)

  const { reply } = mailbox.submitRequest({ action: 'listBuckets', endpointId })
  require('@noria/mobile/index')
  expect(await reply).toEqual({ ok: true, value: [BUCKET] })
})
