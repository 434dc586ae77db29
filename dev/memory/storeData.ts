import { md5 } from '@noble/hashes/legacy.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import type { Acl } from '@noria/core/s3/acl'
import type { ListObjectsCall, ObjectMetadata, ObjectPage } from '@noria/core/s3/objectStore'

export type StoredObject = {
  bytes: Uint8Array<ArrayBuffer>
  etag: string
  contentType: string
  acl: Acl
  lastModified: string
}

export type StoredBucket = { acl: Acl; creationDate: string; objects: Map<string, StoredObject> }

type StoredUpload = ObjectMetadata & { parts: Map<number, StoredObject> }

export type StoreData = { buckets: Map<string, StoredBucket>; uploads: Map<string, StoredUpload> }

export function createStoredObject(
  bytes: Uint8Array<ArrayBuffer>,
  { contentType, acl = 'private' }: ObjectMetadata,
  date: Date = new Date(),
): StoredObject {
  return { bytes, etag: bytesToHex(md5(bytes)), contentType, acl, lastModified: date.toISOString() }
}

export function createStoredBucket(acl: Acl = 'private', date: Date = new Date()): StoredBucket {
  return { acl, creationDate: date.toISOString(), objects: new Map() }
}

/** The continuation token is the last key or common prefix of the page. */
export function listStoredObjects({ objects }: StoredBucket, call: ListObjectsCall): ObjectPage {
  const { prefix = '', delimiter, maxKeys, continuationToken = '' } = call

  function getCommonPrefix(key: string): string | undefined {
    const delimiterIndex = delimiter ? key.indexOf(delimiter, prefix.length) : -1
    return delimiterIndex === -1 ? undefined : key.slice(0, delimiterIndex + 1)
  }

  const matchingKeys = [...objects.keys()].filter((key) => key.startsWith(prefix))
  const names = [...new Set(matchingKeys.map((key) => getCommonPrefix(key) ?? key))]
    .filter((name) => name > continuationToken)
    .sort()

  const page: ObjectPage = { objects: [], prefixes: [] }
  for (const name of names.slice(0, maxKeys)) {
    const object = getCommonPrefix(name) ? undefined : objects.get(name)
    if (!object) page.prefixes.push(name)
    else
      page.objects.push({
        key: name,
        size: object.bytes.length,
        etag: object.etag,
        lastModified: object.lastModified,
      })
  }
  if (names.length > maxKeys) page.continuationToken = names[maxKeys - 1]
  return page
}
