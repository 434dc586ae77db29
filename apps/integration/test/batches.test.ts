import { deleteFiles, planUploads, uploadDestinationSchema } from '@noria/core/operations/batches'
import {
  BUCKET as bucket,
  buildError,
  STALL,
  startAppWithFakeServer,
} from '../support/fakeS3Server'
import { writeTestFile } from '../support/testApp'

let service
let server
let location

beforeEach(async () => {
  const started = await startAppWithFakeServer()
  service = started.app.service
  server = started.server
  location = { endpointId: started.app.endpointId, bucket }
})

const pickFile = (name) => ({ path: writeTestFile('content'), name, deleteCopy: jest.fn() })
const queueUpload = (file) =>
  service.transfers.addTransfer({
    ...location,
    direction: 'upload',
    key: file.name,
    file,
    acl: 'private',
  })

describe('planning uploads', () => {
  it('finds the names that are taken', async () => {
    server.objects.set('docs/a.txt', Buffer.from('old'))
    const uploads = await planUploads(service, location, 'docs/', [
      pickFile('a.txt'),
      pickFile('b.txt'),
    ])
    expect(uploads).toMatchObject([
      { key: 'docs/a.txt', existence: 'present' },
      { key: 'docs/b.txt', existence: 'absent' },
    ])
  })

  it('treats a denied check as unknown', async () => {
    server.overrides.HeadObject = () => ({ status: 403 })
    expect(await planUploads(service, location, '', [pickFile('a.txt')])).toMatchObject([
      { existence: 'unknown' },
    ])
  })

  it('gives two files of one name different keys', async () => {
    const [first, second] = await planUploads(service, location, '', [
      pickFile('a.txt'),
      pickFile('a.txt'),
    ])
    expect(second.key).not.toBe(first.key)
  })

  it('counts a name that is still being uploaded as taken', async () => {
    server.overrides.PutObject = () => STALL
    const running = queueUpload(pickFile('a.txt'))
    expect(await planUploads(service, location, '', [pickFile('a.txt')])).toMatchObject([
      { existence: 'present' },
    ])
    service.transfers.cancelTransfer(service.transfers.getTransfers()[0].id)
    await running
  })

  it.each([
    [' /photos//2024 \n', 'photos/2024/'],
    ['shots/', 'shots/'],
    [' / ', ''],
  ])('cleans the typed prefix %j', (prefix, expected) => {
    expect(uploadDestinationSchema.parse({ prefix }).prefix).toBe(expected)
  })
})

describe('the transfer queue', () => {
  it('keeps a picked file until its upload has succeeded', async () => {
    const file = pickFile('a.txt')
    server.overrides.PutObject = () => buildError(500, 'InternalError')
    const { id } = await queueUpload(file)
    expect(file.deleteCopy).not.toHaveBeenCalled()
    delete server.overrides.PutObject
    await service.transfers.retryTransfer(id)
    expect(file.deleteCopy).toHaveBeenCalled()
  })

  it('runs one retry for two taps', async () => {
    server.overrides.PutObject = () => buildError(500, 'InternalError')
    const { id } = await queueUpload(pickFile('a.txt'))
    await Promise.all([service.transfers.retryTransfer(id), service.transfers.retryTransfer(id)])
    expect(server.listRequests('PutObject')).toHaveLength(2)
  })
})

it('says how many files were deleted when one cannot be', async () => {
  server.overrides.DeleteObject = ({ key }, getDefaultReply) =>
    key === 'locked' ? buildError(403, 'AccessDenied') : getDefaultReply()
  await expect(deleteFiles(service, location, ['a', 'locked', 'b'])).rejects.toMatchObject({
    code: 'access_denied',
    hint: expect.stringContaining('2 of 3 files were deleted.'),
  })
})
