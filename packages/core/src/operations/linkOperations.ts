import * as z from 'zod'
import { hasErrorCode } from '../lib/error'
import { normalizeChoice } from '../lib/pastedText'
import { encodePath } from '../s3/encoding'
import { LINK_KINDS } from './catalogue'
import { defineOperation, fileInputSchema, type OperationContext } from './definition'
import { assertUnambiguousKey, type FileLocation } from './guards'

export const LINK_DURATIONS_SEC = { hour: 3600, day: 86_400, week: 604_800 }

const KIND_MESSAGE = 'The kind of link must be signed or public.'
const DURATION_MESSAGE = `A link lasts from 1 to ${LINK_DURATIONS_SEC.week} whole seconds (7 days).`

async function assertFileExists(
  { store, temporaryFiles, signal }: OperationContext,
  location: FileLocation,
): Promise<void> {
  const { existence } = await store.headObject({ ...location, signal })
  if (existence === 'present') return
  // A failed HEAD does not say why. A GET of one byte fails with the reason.
  await temporaryFiles.runInDirectory((directory) =>
    store.getObject({
      ...location,
      path: `${directory}/probe`,
      range: { start: 0, end: 1 },
      signal,
    }),
  )
}

export const getFileLink = defineOperation(
  fileInputSchema.extend({
    kind: z
      .string(KIND_MESSAGE)
      .overwrite(normalizeChoice)
      .pipe(z.enum(LINK_KINDS, KIND_MESSAGE))
      .default('signed'),
    expiresSec: z
      .int(DURATION_MESSAGE)
      .min(1, DURATION_MESSAGE)
      .max(LINK_DURATIONS_SEC.week, DURATION_MESSAGE)
      .default(LINK_DURATIONS_SEC.hour),
  }),
  async ({ kind, expiresSec, ...location }, context): Promise<string> => {
    await assertUnambiguousKey(context, location)
    await assertFileExists(context, location).catch((error: unknown) => {
      // A public link does not depend on what the access key may read.
      if (kind === 'signed' || !hasErrorCode(error, 'access_denied')) throw error
    })
    if (kind === 'signed') return context.store.getObjectUrl({ ...location, expiresSec })
    const publicUrl = context.endpoint.buckets.find(
      ({ name }) => name === location.bucket,
    )?.publicUrl
    return publicUrl
      ? `${publicUrl}/${encodePath(location.key)}`
      : context.store.getObjectUrl(location)
  },
)
