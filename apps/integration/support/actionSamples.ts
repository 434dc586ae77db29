import { writeTestFile } from './testApp'

/** One valid request for every action, in an order in which all succeed on a new bucket. */
export function buildActionSamples(bucket) {
  const file = { bucket, key: 'diary/monday.txt' }
  return [
    ['createBucket', { bucket }],
    ['listBuckets', {}],
    ['uploadFile', { ...file, file: writeTestFile('Dear diary', 'monday.txt') }],
    ['listFiles', { bucket }],
    ['downloadFile', file],
    ['getFileLink', file],
    ['setFileAcl', { ...file, acl: 'private' }],
    ['setBucketAcl', { bucket, acl: 'private' }],
    ['deleteFile', file],
    ['deleteBucket', { bucket }],
  ]
}
