import * as z from 'zod'
import { hasErrorCode, NoriaError, replaceHint } from '../lib/error'
import { aclSchema } from '../s3/acl'
import { newBucketNameSchema } from '../s3/names'
import type { Bucket } from '../s3/objectStore'
import { isSelfHosted } from '../s3/providerLookup'
import { createWithAcl } from './creationAcl'
import { bucketInputSchema, defineOperation } from './definition'
import { listFirstKey } from './guards'

export const listBuckets = defineOperation(
  z.object({}),
  (_input, { store, signal }): Promise<Bucket[]> => store.listBuckets({ signal }),
)

export const newBucketInputSchema = z.object({
  bucket: newBucketNameSchema,
  acl: aclSchema.default('private'),
})

export const createBucket = defineOperation(
  newBucketInputSchema,
  async ({ bucket, acl }, context): Promise<string> => {
    const { store, signal } = context
    // Several servers answer 200 to creating a bucket that exists, and AWS then resets its ACL.
    if ((await store.headBucket({ bucket, signal })) === 'present') {
      // Any web server answers a HEAD with 200. The listing throws unless this one speaks S3.
      await listFirstKey(context, bucket)
      throw new NoriaError('name_taken')
    }
    await createWithAcl(context, { bucket, acl }, (aclHeader) =>
      store.createBucket({ bucket, acl: aclHeader, signal }),
    )
    return bucket
  },
)

export const deleteBucket = defineOperation(
  bucketInputSchema,
  async ({ bucket }, context): Promise<void> => {
    // SeaweedFS deletes a bucket together with its files.
    const page = await listFirstKey(context, bucket)
    if (page && page.objects.length + page.prefixes.length > 0)
      throw new NoriaError('bucket_not_empty')
    if (!page && isSelfHosted(context.provider)) {
      throw new NoriaError('access_denied', {
        hint: 'This key may not list the bucket, so Noria cannot check that it is empty.',
      })
    }
    try {
      await context.store.deleteBucket({ bucket, signal: context.signal })
    } catch (error) {
      if (!page || !hasErrorCode(error, 'bucket_not_empty')) throw error
      throw replaceHint(error, 'It may still hold old versions of deleted files.')
    }
  },
)
