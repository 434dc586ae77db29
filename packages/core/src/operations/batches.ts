import * as z from 'zod'
import type { SourceFile } from '../adapters/fileSystem'
import { prependHint } from '../lib/error'
import { sanitizeFileName } from '../lib/fileNames'
import { mapConcurrently } from '../lib/mapConcurrently'
import { keySchema } from '../s3/names'
import type { Existence } from '../s3/objectStore'
import type { Service } from '../service'
import { isActiveTransfer } from './transferQueue'

const BATCH_OPTIONS = { concurrency: 8, signal: undefined }

/** Cleans a typed prefix: " /photos/2024 " becomes "photos/2024/". */
function normalizeTypedPrefix(text: string): string {
  return text
    .trim()
    .split('/')
    .filter(Boolean)
    .map((segment) => `${segment}/`)
    .join('')
}

export const uploadDestinationSchema = z.object({
  prefix: z
    .string()
    .overwrite(normalizeTypedPrefix)
    .superRefine((prefix, context) => {
      const issue = keySchema.safeParse(prefix).error?.issues[0]
      if (prefix !== '' && issue) context.addIssue(issue.message)
    }),
})

type BucketLocation = { endpointId: string; bucket: string }

/** `existence` says whether uploading to `key` would replace a file. `uniqueKey` never does. */
export type PlannedUpload = {
  file: SourceFile
  key: string
  uniqueKey: string
  existence: Existence
}

/** Chooses a key under `prefix` for each file, and checks which of those keys are taken. */
export function planUploads(
  service: Service,
  { endpointId, bucket }: BucketLocation,
  prefix: string,
  files: SourceFile[],
): Promise<PlannedUpload[]> {
  const targets = files.map((file) => ({ file, key: prefix + sanitizeFileName(file.name) }))
  const unfinishedKeys = service.transfers
    .getTransfers()
    .filter(isActiveTransfer)
    .filter(({ request }) => request.endpointId === endpointId && request.bucket === bucket)
    .map(({ request }) => request.key)

  return mapConcurrently(
    targets,
    BATCH_OPTIONS,
    async ({ file, key }, index, signal): Promise<PlannedUpload> => {
      const uniqueKey = service.generateUniqueKey(prefix, file.name)
      // Two chosen files with one name must not replace each other.
      const isDuplicate = targets.findIndex((target) => target.key === key) < index
      if (isDuplicate) return { file, key: uniqueKey, uniqueKey, existence: 'absent' }
      if (unfinishedKeys.includes(key)) return { file, key, uniqueKey, existence: 'present' }
      const { existence } = await service.runOperation(
        'getFileHead',
        { bucket, key },
        { endpointId, signal },
      )
      return { file, key, uniqueKey, existence }
    },
  )
}

/** Stops at the first failure, whose hint then says how many files were deleted before it. */
export async function deleteFiles(
  { runOperation }: Service,
  { endpointId, bucket }: BucketLocation,
  keys: string[],
): Promise<void> {
  let deletedCount = 0
  try {
    await mapConcurrently(keys, BATCH_OPTIONS, async (key) => {
      await runOperation('deleteFile', { bucket, key }, { endpointId })
      deletedCount++
    })
  } catch (error) {
    if (keys.length === 1) throw error
    throw prependHint(error, `${deletedCount} of ${keys.length} files were deleted.`)
  }
}
