import { NoriaError } from '../lib/error'
import { unquoteEtag } from './encoding'
import type { Bucket, ObjectItem, ObjectPage } from './objectStore'
import { findChild, findChildren, getChildText, requireRoot, type XmlElement } from './xml'

type KeyDecoder = (text: string) => string

function requireText(element: XmlElement, tagName: string): string {
  const text = getChildText(element, tagName)
  if (!text) throw new NoriaError('incomplete_response')
  return text
}

function decodeUrlEncodedKey(text: string): string {
  try {
    return decodeURIComponent(text.replaceAll('+', ' '))
  } catch (cause) {
    throw new NoriaError('incomplete_response', { cause })
  }
}

function parseObjectItem(element: XmlElement, decodeKey: KeyDecoder): ObjectItem {
  const size = Number(getChildText(element, 'Size') ?? 0)
  if (!Number.isSafeInteger(size)) throw new NoriaError('incomplete_response')
  return {
    key: decodeKey(requireText(element, 'Key')),
    size,
    lastModified: getChildText(element, 'LastModified') ?? '',
    etag: unquoteEtag(getChildText(element, 'ETag')) ?? '',
  }
}

export function parseObjectPage(xml: string): ObjectPage {
  const root = requireRoot(xml, 'ListBucketResult')
  // A server that ignores encoding-type sends plain keys, in which "%" and "+" are literal.
  const decodeKey: KeyDecoder =
    getChildText(root, 'EncodingType') === 'url' ? decodeUrlEncodedKey : (text) => text
  const isTruncated = getChildText(root, 'IsTruncated')?.trim() === 'true'
  return {
    objects: findChildren(root, 'Contents').map((element) => parseObjectItem(element, decodeKey)),
    prefixes: findChildren(root, 'CommonPrefixes').map((element) =>
      decodeKey(requireText(element, 'Prefix')),
    ),
    continuationToken: isTruncated ? requireText(root, 'NextContinuationToken') : undefined,
  }
}

export function parseBucketPage(xml: string): { buckets: Bucket[]; continuationToken?: string } {
  const root = requireRoot(xml, 'ListAllMyBucketsResult')
  return {
    buckets: findChildren(findChild(root, 'Buckets'), 'Bucket').map((element) => ({
      name: requireText(element, 'Name'),
      creationDate: getChildText(element, 'CreationDate'),
    })),
    continuationToken: getChildText(root, 'ContinuationToken') || undefined,
  }
}
