import { hasErrorCode, NoriaError } from '../lib/error'
import { isAmbiguousKey } from '../s3/names'
import type { ObjectPage } from '../s3/objectStore'
import { listFullPage } from '../s3/pagination'
import { isSelfHosted } from '../s3/providerLookup'
import type { OperationContext } from './definition'

export type FileLocation = { bucket: string; key: string }

/** Returns undefined if the access key may not list, which is common for backup keys. */
export async function listFirstKey(
  { store, signal }: OperationContext,
  bucket: string,
  prefix?: string,
): Promise<ObjectPage | undefined> {
  try {
    return await listFullPage(store, { bucket, prefix, maxKeys: 1, signal })
  } catch (error) {
    if (hasErrorCode(error, 'access_denied')) return undefined
    throw error
  }
}

/** Self-hosted servers rewrite "/a", "a//b" and "a\b", so such a key could address another object. */
export async function assertUnambiguousKey(
  context: OperationContext,
  { bucket, key }: FileLocation,
): Promise<void> {
  if (!isSelfHosted(context.provider) || !isAmbiguousKey(key)) return
  const page = await listFirstKey(context, bucket, key).catch((error: unknown) => {
    if (!hasErrorCode(error, 'name_rejected')) throw error
  })
  if (page?.objects.some((object) => object.key === key)) return
  throw new NoriaError('invalid_key', {
    hint: 'On this server, a key cannot start with “/” or “.uploads/”, or contain “//” or a backslash.',
  })
}
