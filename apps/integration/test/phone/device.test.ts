import { existsSync } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { MIB } from '@noria/core/lib/units'
import { phoneDevice } from '@noria/mobile/src/adapters/device'
import { BUCKET as bucket, startFakeS3Server } from '../../support/fakeS3Server'
import { createPhoneApp } from '../../support/phone/phoneApp'
import { phone } from '../../support/phone/phoneState'
import { writeTestFile, hashBytes, hashFile } from '../../support/testApp'

const { getDocumentAsync } = jest.requireMock('expo-document-picker')
const { launchImageLibrary } = jest.requireMock('react-native-image-picker')

async function uploadPickedDocument(os, uri) {
  const server = await startFakeS3Server()
  const { service, endpointId } = await createPhoneApp(os, server.endpoint)
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'report.pdf' }] })
  const [file] = await phoneDevice.pickDocuments()
  await service.transfers.addTransfer({
    direction: 'upload',
    endpointId,
    bucket,
    key: file.name,
    file,
    acl: 'private',
  })
  return { file, storedHash: hashBytes(server.objects.get('report.pdf')) }
}

afterEach(() => jest.useRealTimers())

it.each([{}, { cannotSeek: true }, { hasUnknownSize: true }])(
  'uploads a content:// document whole, and keeps the original, given the faults %j',
  async (faults) => {
    const originalPath = writeTestFile(9 * MIB)
    phone.faults = faults
    phone.pathByContentUri.set('content://documents/1', originalPath)
    const { storedHash } = await uploadPickedDocument('android', 'content://documents/1')
    expect(storedHash).toBe(hashFile(originalPath))
  },
)

it('keeps an Android original that is picked as a file:// URI', async () => {
  const originalPath = writeTestFile('content')
  await uploadPickedDocument('android', pathToFileURL(originalPath).href)
  expect(existsSync(originalPath)).toBe(true)
})

it('deletes the copy that the iOS picker made, once it is uploaded', async () => {
  const inboxPath = writeTestFile('content', 'my report #1.pdf')
  const { file } = await uploadPickedDocument('ios', pathToFileURL(inboxPath).href)
  expect([existsSync(inboxPath), existsSync(file.path)]).toEqual([false, false])
})

it('gives a picked photo a real MIME type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: pathToFileURL(writeTestFile(1)).href, fileName: 'a.jpg', type: 'image/jpg' }],
  })
  expect(await phoneDevice.pickPhotos()).toMatchObject([{ name: 'a.jpg', mimeType: 'image/jpeg' }])
})

it('shares an encoded URI, and treats a cancelled share as no error', async () => {
  await phoneDevice.shareFiles([{ path: '/cache/5% #1.pdf', mimeType: 'application/pdf' }])
  expect(jest.requireMock('react-native-share').open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/5%25%20%231.pdf' }),
  )
})

it('notices that the network is back although no event says so', async () => {
  jest.useFakeTimers()
  const listener = jest.fn()
  phone.networkState = { type: 'NONE', isConnected: false }
  const unsubscribe = phoneDevice.network.addListener(listener)
  phone.networkState = { type: 'WIFI', isConnected: true }
  await jest.advanceTimersByTimeAsync(10_000)
  unsubscribe()
  expect(listener.mock.calls).toEqual([[true], [false]])
})
