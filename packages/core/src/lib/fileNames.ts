import mime from 'mime'
import type { SourceFile } from '../adapters/fileSystem'

const MAX_FILE_NAME_BYTES = 255
const MAX_EXTENSION_LENGTH = 16
const GENERIC_MIME_TYPE = 'application/octet-stream'
const MIME_TYPE_PATTERN = /^[\w.+-]+\/[\w.+-]+/

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length
}

/** Returns the last non-empty segment of a key, prefix or path. */
export function getBaseName(path: string): string {
  return path.split('/').filter(Boolean).pop() ?? ''
}

/** Inserts `suffix` before the extension, and shortens the stem to keep within 255 bytes. */
function fitFileName(name: string, suffix: string): string {
  const dotIndex = name.lastIndexOf('.')
  const hasExtension = dotIndex > 0 && name.length - dotIndex <= MAX_EXTENSION_LENGTH
  const stemLength = hasExtension ? dotIndex : name.length
  const ending = suffix + name.slice(stemLength)
  const stem = Array.from(name.slice(0, stemLength)).slice(0, MAX_FILE_NAME_BYTES)
  while (countUtf8Bytes(stem.join('') + ending) > MAX_FILE_NAME_BYTES) stem.pop()
  return stem.join('') + ending
}

/** Makes `name` safe to use as one path segment. `suffix` goes before the extension. */
export function sanitizeFileName(name: string, suffix: string = ''): string {
  // oxlint-disable-next-line no-control-regex
  const cleaned = name.replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\]/g, '_').trim()
  return fitFileName(/^\.*$/.test(cleaned) ? 'file' : cleaned, suffix)
}

function selectMimeType(candidates: (string | null | undefined)[]): string {
  const mimeTypes = candidates.map((text) => text?.match(MIME_TYPE_PATTERN)?.[0].toLowerCase())
  return mimeTypes.find((type) => type && !type.endsWith('/octet-stream')) ?? GENERIC_MIME_TYPE
}

export function getUploadMimeType(file: SourceFile, key: string): string {
  return selectMimeType([file.mimeType, mime.getType(`/${file.name}`), mime.getType(`/${key}`)])
}

export function getObjectMimeType(key: string, contentType?: string): string {
  // The slash stops `mime` from reading a bare name such as "json" as an extension.
  return selectMimeType([contentType, mime.getType(`/${key}`)])
}
