import { MIB } from '@noria/core/lib/units'
import { ACLS } from '@noria/core/s3/acl'
import { createAwsClient } from '@noria/dev/node/awsClient'
import { GUEST_LOGIN } from '@noria/dev/testLogins'
import { sendPlainRequest } from '../support/plainRequest'
import { createAppWithBucket, SERVER_ENDPOINTS } from '../support/realServers'
import { writeTestFile, generateBucketName } from '../support/testApp'

const { url } = SERVER_ENDPOINTS.ceph
const guest = createAwsClient({ ...SERVER_ENDPOINTS.ceph, ...GUEST_LOGIN })

const BUCKET_ACCESS = {
  private: { anyoneLists: false, anyoneWrites: false, guestLists: false },
  'public-read': { anyoneLists: true, anyoneWrites: false, guestLists: true },
  'public-read-write': { anyoneLists: true, anyoneWrites: true, guestLists: true },
  'authenticated-read': { anyoneLists: false, anyoneWrites: false, guestLists: true },
}

const FILE_ACCESS = {
  private: { anyoneReads: false, guestReads: false },
  'public-read': { anyoneReads: true, guestReads: true },
  'public-read-write': { anyoneReads: true, guestReads: true },
  'authenticated-read': { anyoneReads: false, guestReads: true },
}

const isFulfilled = async (promise) =>
  (await Promise.allSettled([promise]))[0].status === 'fulfilled'
const isOpenToAnyone = async (path, options) =>
  (await sendPlainRequest(`${url}/${path}`, options)).status === 200

async function probeBucketAccess(bucket) {
  return {
    anyoneLists: await isOpenToAnyone(bucket),
    anyoneWrites: await isOpenToAnyone(`${bucket}/added`, { method: 'PUT', body: 'x' }),
    guestLists: await isFulfilled(guest.listObjectsV2({ Bucket: bucket })),
  }
}

async function probeFileAccess(bucket, key) {
  return {
    anyoneReads: await isOpenToAnyone(`${bucket}/${key}`),
    guestReads: await isFulfilled(guest.headObject({ Bucket: bucket, Key: key })),
  }
}

describe.each(ACLS)('%s', (acl) => {
  const key = 'd/n.txt'
  const earlierAcl = acl === 'private' ? 'public-read-write' : 'private'
  let app
  let bucket

  beforeEach(async () => {
    ;({ app, bucket } = await createAppWithBucket('ceph'))
  })

  it('applies to a new bucket', async () => {
    const newBucket = await app.requireAction('createBucket', { bucket: generateBucketName(), acl })
    expect(await probeBucketAccess(newBucket)).toEqual(BUCKET_ACCESS[acl])
  })

  it('replaces the ACL of a bucket', async () => {
    await app.requireAction('setBucketAcl', { bucket, acl: earlierAcl })
    await app.requireAction('setBucketAcl', { bucket, acl })
    expect(await probeBucketAccess(bucket)).toEqual(BUCKET_ACCESS[acl])
  })

  it.each([1, 6 * MIB])('applies to an upload of %d bytes', async (size) => {
    await app.requireAction('uploadFile', { bucket, key, file: writeTestFile(size), acl })
    expect(await probeFileAccess(bucket, key)).toEqual(FILE_ACCESS[acl])
  })

  it('replaces the ACL of a file', async () => {
    await app.requireAction('uploadFile', { bucket, key, file: writeTestFile(1), acl: earlierAcl })
    await app.requireAction('setFileAcl', { bucket, key, acl })
    expect(await probeFileAccess(bucket, key)).toEqual(FILE_ACCESS[acl])
  })
})
