import * as z from 'zod'
import type { KeyValueAdapter } from '../adapters/storage'
import { createRecordStore } from './recordStore'

const openUploadSchema = z.object({
  endpointId: z.string(),
  bucket: z.string(),
  key: z.string(),
  // An abort with an empty id would be read as DeleteObject.
  uploadId: z.string().min(1),
})

export type OpenUpload = z.infer<typeof openUploadSchema>

/** The multipart uploads that this install started, and has not yet completed or aborted. */
export type OpenUploadStore = {
  /** Records `upload` as owned by a running transfer. */
  addUpload(upload: OpenUpload): Promise<void>
  /** Ends the ownership and keeps the record, so that a later cleanup aborts the upload. */
  releaseUpload(uploadId: string): void
  removeUpload(uploadId: string): Promise<void>
  listAbandonedUploads(): Promise<OpenUpload[]>
}

export function createOpenUploadStore(storage: KeyValueAdapter): OpenUploadStore {
  const record = createRecordStore<OpenUpload[]>({
    storage,
    key: 'noria.openUploads',
    schema: z.array(openUploadSchema),
    createDefault: () => [],
  })
  const ownedUploadIds = new Set<string>()

  return {
    addUpload(upload) {
      ownedUploadIds.add(upload.uploadId)
      return record.updateValue((uploads) => [...uploads, upload])
    },
    releaseUpload(uploadId) {
      ownedUploadIds.delete(uploadId)
    },
    removeUpload: (uploadId) =>
      record.updateValue((uploads) => uploads.filter((upload) => upload.uploadId !== uploadId)),
    async listAbandonedUploads() {
      const uploads = await record.readValue()
      return uploads.filter((upload) => !ownedUploadIds.has(upload.uploadId))
    },
  }
}
