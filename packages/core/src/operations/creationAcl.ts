import { hasErrorCode, NoriaError, replaceHint } from '../lib/error'
import type { Acl } from '../s3/acl'
import type { Provider } from '../s3/providers'
import type { OperationContext } from './definition'

/** A file if `key` is present, and otherwise a bucket. */
export type AclTarget = { bucket: string; key?: string }

export function getSupportedAcls(
  provider: Provider,
  { key }: Pick<AclTarget, 'key'>,
): readonly Acl[] {
  return key === undefined ? provider.bucketAcls : provider.fileAcls
}

/** Throws `acl_unsupported` unless the server reports `expectedAcl`, or the key may not read ACLs. */
export async function assertAclApplied(
  { store, signal }: OperationContext,
  target: AclTarget,
  expectedAcl: Acl,
): Promise<void> {
  const { acl = expectedAcl } = await store.getAcl({ ...target, signal })
  if (acl !== expectedAcl) throw new NoriaError('acl_unsupported')
}

/** Calls `create` with the ACL header to send, and then checks that the ACL took effect. */
export async function createWithAcl(
  context: OperationContext,
  { acl, ...target }: AclTarget & { acl: Acl },
  create: (aclHeader: Acl | undefined) => Promise<void>,
): Promise<void> {
  const isFile = target.key !== undefined
  if (isFile && context.provider.filesInheritBucketAcl) {
    return create(acl).catch((error: unknown) => {
      if (!hasErrorCode(error, 'acl_unsupported')) throw error
      throw replaceHint(
        error,
        `Files take this bucket's access, which is not ${acl}. Nothing was stored.`,
      )
    })
  }
  // Private is every server's default, and AWS refuses the header on a bucket with ACLs disabled.
  if (acl === 'private') return create(undefined)

  const isSupported = getSupportedAcls(context.provider, target).includes(acl)
  await create(isSupported ? acl : undefined)
  try {
    if (!isSupported) throw new NoriaError('acl_unsupported')
    await assertAclApplied(context, target, acl)
  } catch (error) {
    const outcome = isFile ? 'The file was stored' : 'The bucket was created'
    const aclOutcome = hasErrorCode(error, 'acl_unsupported')
      ? 'was not applied'
      : 'could not be confirmed'
    throw replaceHint(error, `${outcome}, but ${acl} ${aclOutcome}.`)
  }
}
