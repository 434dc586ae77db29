import * as z from 'zod'
import type { DownloadedFile } from '../adapters/fileSystem'
import { getUploadMimeType } from '../lib/fileNames'
import { parseInput } from '../lib/parseInput'
import { aclSchema } from '../s3/acl'
import { prefixSchema } from '../s3/names'
import type { ObjectHead, ObjectPage } from '../s3/objectStore'
import { listFullPage } from '../s3/pagination'
import { downloadObject } from '../transfers/download'
import { abortUpload } from '../transfers/multipartUpload'
import type { DownloadCheckpoint } from '../transfers/partialDownload'
import { getUploadSize, uploadObject } from '../transfers/upload'
import { createWithAcl } from './creationAcl'
import { bucketInputSchema, defineOperation, fileInputSchema } from './definition'
import { assertUnambiguousKey } from './guards'
import { generateUniqueKey } from './uniqueKey'

export const MAX_LISTED_KEYS = 1000

const LIMIT_MESSAGE = `The limit must be a whole number from 1 to ${MAX_LISTED_KEYS}.`
const FILE_MESSAGE = 'Choose a file to upload.'

export const listFiles = defineOperation(
  bucketInputSchema.extend({
    prefix: prefixSchema.optional(),
    max: z
      .int(LIMIT_MESSAGE)
      .min(1, LIMIT_MESSAGE)
      .max(MAX_LISTED_KEYS, LIMIT_MESSAGE)
      .default(MAX_LISTED_KEYS),
    delimiter: z.literal('/').optional(),
    continuationToken: z.string().optional(),
  }),
  ({ max, ...input }, { store, signal }): Promise<ObjectPage> =>
    listFullPage(store, { ...input, maxKeys: max, signal }),
)

export const uploadFile = defineOperation(
  fileInputSchema.extend({
    file: z.object(
      {
        path: z.string(FILE_MESSAGE),
        name: z.string(FILE_MESSAGE),
        mimeType: z.string().optional(),
      },
      FILE_MESSAGE,
    ),
    acl: aclSchema.optional(),
  }),
  async (input, context): Promise<string> => {
    const { file, acl = context.endpoint.defaultAcl } = input
    const fullKey = input.key.endsWith('/')
      ? generateUniqueKey(context.crypto, input.key, file.name)
      : input.key
    const { bucket, key } = parseInput(fileInputSchema, { ...input, key: fullKey })
    const size = await getUploadSize(context.fileSystem, file.path)
    await assertUnambiguousKey(context, { bucket, key })
    await context.assertNoParentFile({ ...context, url: context.endpoint.url, bucket, key })
    const contentType = getUploadMimeType(file, key)
    await createWithAcl(context, { bucket, key, acl }, (aclHeader) =>
      uploadObject(context, {
        bucket,
        key,
        sourcePath: file.path,
        size,
        contentType,
        acl: aclHeader,
      }),
    )
    return key
  },
)

export const downloadFile = defineOperation(
  fileInputSchema.extend({
    listedVersion: z.object({ size: z.int(), etag: z.string() }).optional(),
    checkpoint: z.custom<DownloadCheckpoint>().optional(),
  }),
  async (input, context): Promise<DownloadedFile> => {
    await assertUnambiguousKey(context, input)
    return downloadObject(context, { ...input, owner: context.source })
  },
)

export const deleteFile = defineOperation(
  fileInputSchema,
  async (input, context): Promise<void> => {
    await assertUnambiguousKey(context, input)
    await context.store.deleteObject({ ...input, signal: context.signal })
  },
)

export const getFileHead = defineOperation(
  fileInputSchema,
  async (input, context): Promise<ObjectHead> => {
    await assertUnambiguousKey(context, input)
    return context.store.headObject({ ...input, signal: context.signal })
  },
)

export const abortOpenUpload = defineOperation(
  fileInputSchema.extend({ uploadId: z.string().min(1) }),
  (upload, context): Promise<void> => abortUpload(context, upload),
)
