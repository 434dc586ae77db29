import { hasErrorCode, NoriaError, replaceHint } from '../lib/error'
import { getBaseName } from '../lib/fileNames'
import { type Acl, aclSchema, type ReportedAcl } from '../s3/acl'
import { keySchema } from '../s3/names'
import type { AclState } from '../s3/objectStore'
import { GENERIC_PROVIDER } from '../s3/providers'
import { type AclTarget, assertAclApplied, getSupportedAcls } from './creationAcl'
import {
  bucketInputSchema,
  defineOperation,
  fileInputSchema,
  type OperationContext,
} from './definition'
import { assertUnambiguousKey, type FileLocation } from './guards'

/** SeaweedFS enforces these on a bucket, but always reports it as private. */
const SEAWEEDFS_BUCKET_ACLS: Acl[] = ['private', 'public-read']

function isSeaweedFs({ serverName }: AclState): boolean {
  return /seaweedfs/i.test(serverName ?? '')
}

/** A server that ignores "?acl" would take PutObjectAcl for an upload, and empty the file. */
async function probeAclSupport(
  { store, provider, signal }: OperationContext,
  target: AclTarget,
  acl: Acl,
): Promise<AclState> {
  if (!getSupportedAcls(provider, target).includes(acl)) throw new NoriaError('acl_unsupported')
  return store.getAcl({ ...target, signal })
}

/** SeaweedFS, which a proxy may hide, writes the ACL and content of "d/n.txt" over "n.txt". */
async function assertNoRootNameCollision(
  { store, provider, signal }: OperationContext,
  { bucket, key }: FileLocation,
): Promise<void> {
  if (provider !== GENERIC_PROVIDER || !key.includes('/')) return
  const { existence } = await store.headObject({ bucket, key: getBaseName(key), signal })
  if (existence === 'absent') return
  throw new NoriaError('acl_unsupported', {
    hint: 'Some servers would overwrite a top-level file of the same name, so nothing was changed.',
  })
}

async function putVerifiedAcl(
  context: OperationContext,
  target: AclTarget,
  acl: Acl,
  previous: AclState,
): Promise<void> {
  const { store, signal } = context
  await store.putAcl({ ...target, acl, signal })
  if (previous.acl === undefined) return
  try {
    await assertAclApplied(context, target, acl)
  } catch (error) {
    if (!hasErrorCode(error, 'acl_unsupported'))
      throw replaceHint(error, 'The ACL was sent, but could not be confirmed.')
    // A server may enforce an ACL that it does not report. A failure must not leave it public.
    if (previous.acl === 'private') await store.putAcl({ ...target, acl: 'private', signal })
    throw error
  }
}

export const setBucketAcl = defineOperation(
  bucketInputSchema.extend({ acl: aclSchema }),
  async ({ acl, ...target }, context): Promise<void> => {
    const previous = await probeAclSupport(context, target, acl)
    if (!isSeaweedFs(previous)) return putVerifiedAcl(context, target, acl, previous)
    if (!SEAWEEDFS_BUCKET_ACLS.includes(acl)) throw new NoriaError('acl_unsupported')
    await context.store.putAcl({ ...target, acl, signal: context.signal })
  },
)

export const setFileAcl = defineOperation(
  fileInputSchema.extend({ acl: aclSchema }),
  async ({ acl, ...target }, context): Promise<void> => {
    await assertUnambiguousKey(context, target)
    const previous = await probeAclSupport(context, target, acl)
    if (isSeaweedFs(previous)) throw new NoriaError('acl_unsupported')
    await assertNoRootNameCollision(context, target)
    await putVerifiedAcl(context, target, acl, previous)
  },
)

export type CurrentAcl = ReportedAcl | 'denied' | 'unsupported'

export const getCurrentAcl = defineOperation(
  bucketInputSchema.extend({ key: keySchema.optional() }),
  async (target, { store, provider, signal }): Promise<CurrentAcl> => {
    if (getSupportedAcls(provider, target).length === 0) return 'unsupported'
    try {
      const state = await store.getAcl({ ...target, signal })
      return isSeaweedFs(state) ? 'unsupported' : (state.acl ?? 'denied')
    } catch (error) {
      if (hasErrorCode(error, 'acl_unsupported')) return 'unsupported'
      throw error
    }
  },
)
