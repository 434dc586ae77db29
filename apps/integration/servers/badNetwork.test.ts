import { rmSync } from 'node:fs'
import { mapConcurrently } from '@noria/core/lib/mapConcurrently'
import { KIB, MIB } from '@noria/core/lib/units'
import { createAwsClient } from '@noria/dev/node/awsClient'
import { createNodePlatform } from '@noria/dev/node/platform'
import { startFaultProxy } from '../support/faultProxy'
import { createAppWithBucket, SERVER_ENDPOINTS } from '../support/realServers'
import {
  startTestApp,
  createTestDirectory,
  writeTestFile,
  hashBytes,
  hashFile,
} from '../support/testApp'

const TRANSFER_COUNT = Number(process.env.FAULT_TRANSFER_COUNT ?? 60)
const SIZES = [0, 300 * KIB, 3 * MIB, 6 * MIB, 9 * MIB]
const NETWORK_ERROR_CODES = [
  'connection_failed',
  'incomplete_response',
  'timeout',
  'upload_corrupted',
  'request_rejected',
]

const aws = createAwsClient(SERVER_ENDPOINTS.minio)

/** Records how the abort of each upload id that the client received ended. */
function createAbortTracker() {
  const { openStore } = createNodePlatform(createTestDirectory())
  const abortStatusByUploadId = new Map()
  function openTrackedStore(connection) {
    const store = openStore(connection)
    return {
      ...store,
      async createMultipartUpload(call) {
        const uploadId = await store.createMultipartUpload(call)
        abortStatusByUploadId.set(uploadId, 'not sent')
        return uploadId
      },
      async abortMultipartUpload(call) {
        abortStatusByUploadId.set(call.uploadId, 'failed')
        await store.abortMultipartUpload(call)
        abortStatusByUploadId.set(call.uploadId, 'delivered')
      },
    }
  }
  return { openStore: openTrackedStore, abortStatusByUploadId }
}

async function hashStoredObject(bucket, key) {
  const object = await aws
    .getObject({ Bucket: bucket, Key: key })
    .catch((error) => expect(error.name).toBe('NoSuchKey'))
  return object && hashBytes(await object.Body.transformToByteArray())
}

async function checkUpload(app, bucket, key, file) {
  const reply = await app.runAction('uploadFile', { bucket, key, file })
  const storedHash = await hashStoredObject(bucket, key)
  // A failed upload stores nothing, unless it says that it may have.
  if (reply.ok || storedHash) expect(storedHash).toBe(hashFile(file))
  if (!reply.ok && storedHash) expect(reply.message).toContain('may have completed')
  return reply
}

async function checkDownload(app, bucket, key, file) {
  const reply = await app.runAction('downloadFile', { bucket, key })
  if (!reply.ok) return reply
  expect(hashFile(reply.value.path)).toBe(hashFile(file))
  rmSync(reply.value.path)
  return reply
}

it(
  `ends each of ${TRANSFER_COUNT} transfers over a bad network with identical bytes or a mapped error, and leaves nothing behind`,
  async () => {
    const { app: directApp, bucket } = await createAppWithBucket('minio')
    const files = SIZES.map((size) => writeTestFile(size))
    for (const [index, file] of files.entries())
      await directApp.requireAction('uploadFile', { bucket, key: `source-${index}`, file })
    const { openStore, abortStatusByUploadId } = createAbortTracker()

    async function runTransfer(seed) {
      const { url, stop, appliedFaults } = await startFaultProxy(SERVER_ENDPOINTS.minio.url, seed)
      const app = await startTestApp(
        { ...SERVER_ENDPOINTS.minio, url },
        { openStore, timeoutSec: 2 },
      )
      const fileIndex = seed % files.length
      const check =
        seed % 2
          ? checkUpload(app, bucket, `upload-${seed}`, files[fileIndex])
          : checkDownload(app, bucket, `source-${fileIndex}`, files[fileIndex])
      const reply = await check.finally(stop)
      if (!reply.ok) expect(NETWORK_ERROR_CODES).toContain(reply.code)
      expect(app.listTemporaryFiles()).toEqual([])
      return { outcome: reply.code ?? 'success', appliedFaults }
    }

    const results = await mapConcurrently(
      [...Array(TRANSFER_COUNT).keys()],
      { concurrency: 10 },
      runTransfer,
    )
    const { Uploads: openUploads = [] } = await aws.listMultipartUploads({ Bucket: bucket })
    // Undefined means that the reply with the upload id never arrived.
    for (const { UploadId } of openUploads)
      expect([undefined, 'failed']).toContain(abortStatusByUploadId.get(UploadId))
    expect(new Set(results.flatMap(({ appliedFaults }) => appliedFaults)).size).toBe(4)
    expect(results.map(({ outcome }) => outcome)).toEqual(
      expect.arrayContaining(['success', 'timeout', 'connection_failed']),
    )
  },
  TRANSFER_COUNT * 5000,
)
