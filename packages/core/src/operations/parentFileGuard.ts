import { rejectOnAbort } from '../lib/abort'
import { NoriaError } from '../lib/error'
import type { ObjectHead, ObjectStore } from '../s3/objectStore'
import { GENERIC_PROVIDER, type Provider } from '../s3/providers'

/** These keep "a" and "a/b" apart. Garage and older Ceph send no Server header. */
const UNAFFECTED_SERVER_PATTERN = /^$|minio|ceph|garage|amazons3/i

type GuardedUpload = {
  store: ObjectStore
  provider: Provider
  url: string
  bucket: string
  key: string
  signal: AbortSignal | undefined
}

/** Throws `invalid_key` if uploading `key` could destroy a file named like one of its parents. */
export type ParentFileGuard = (upload: GuardedUpload) => Promise<void>

function listParentKeys(key: string): string[] {
  return Array.from(key.matchAll(/[^/]\//g), (match) => key.slice(0, match.index + 1))
}

/**
 * SeaweedFS answers 200 to an upload of "a/b" and turns the file "a" into a directory, which loses
 * its content. Parents are therefore checked until the server is known to be something else.
 */
export function createParentFileGuard(): ParentFileGuard {
  const unaffectedUrls = new Set<string>()
  const runningChecks = new Map<string, Promise<ObjectHead>>()

  /** Concurrent uploads into one directory share a request. */
  function headParent({ store, url, bucket }: GuardedUpload, key: string): Promise<ObjectHead> {
    const checkId = `${url}/${bucket}/${key}`
    const check =
      runningChecks.get(checkId) ??
      store.headObject({ bucket, key }).finally(() => runningChecks.delete(checkId))
    runningChecks.set(checkId, check)
    return check
  }

  return async (upload) => {
    if (upload.provider !== GENERIC_PROVIDER || unaffectedUrls.has(upload.url)) return
    for (const parentKey of listParentKeys(upload.key)) {
      const { size, serverName = '' } = await rejectOnAbort(
        headParent(upload, parentKey),
        upload.signal,
      )
      if (UNAFFECTED_SERVER_PATTERN.test(serverName)) {
        unaffectedUrls.add(upload.url)
        return
      }
      if (size)
        throw new NoriaError('invalid_key', {
          hint: `“${parentKey}” is a file, and this server may destroy it to make a folder of that name.`,
        })
    }
  }
}
