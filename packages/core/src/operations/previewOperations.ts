import * as z from 'zod'
import { getObjectMimeType } from '../lib/fileNames'
import { KIB, MIB } from '../lib/units'
import { downloadObject } from '../transfers/download'
import { defineOperation, fileInputSchema } from './definition'
import { assertUnambiguousKey } from './guards'

const PREVIEW_RULES = [
  { kind: 'image', maxBytes: 10 * MIB, mimeTypePattern: /^image\/(png|jpeg|gif|webp|heic|avif)$/ },
  {
    kind: 'text',
    maxBytes: 64 * KIB,
    mimeTypePattern: /^text\/|^application\/(json|xml|toml|sql|x-sh)$/,
  },
] as const

export type FilePreview =
  | { kind: 'image'; path: string }
  | { kind: 'text'; text: string }
  | { kind: 'none' }

export function getPreviewKind(
  key: string,
  size: number,
  contentType?: string,
): FilePreview['kind'] {
  const mimeType = getObjectMimeType(key, contentType)
  const rule = PREVIEW_RULES.find(({ mimeTypePattern }) => mimeTypePattern.test(mimeType))
  return rule && size > 0 && size <= rule.maxBytes ? rule.kind : 'none'
}

export const getFilePreview = defineOperation(
  fileInputSchema.extend({ size: z.int(), contentType: z.string().optional() }),
  async ({ size, contentType, ...location }, context): Promise<FilePreview> => {
    const kind = getPreviewKind(location.key, size, contentType)
    if (kind === 'none') return { kind }
    await assertUnambiguousKey(context, location)
    const { path } = await downloadObject(context, { ...location, owner: 'app' })
    return kind === 'image'
      ? { kind, path }
      : { kind, text: await context.fileSystem.readText(path) }
  },
)
