import type { FileSystemAdapter } from '../adapters/fileSystem'
import { NoriaError, toNoriaError } from '../lib/error'
import type { ErrorCode } from '../lib/errorMessages'
import { MIB } from '../lib/units'

const LOW_DISK_SPACE_BYTES = 16 * MIB
const FULL_DISK_SYMPTOMS: ErrorCode[] = [
  'connection_failed',
  'file_changed',
  'file_unreadable',
  'incomplete_response',
  'unexpected',
]

export async function assertFreeSpace(
  fileSystem: FileSystemAdapter,
  byteCount: number,
): Promise<void> {
  if ((await fileSystem.getFreeBytes()) < byteCount) throw new NoriaError('disk_full')
}

/**
 * Returns `disk_full` if the disk is nearly full, and otherwise `cause`. On a phone a full disk
 * shows only as a short file or an error without a code.
 */
export async function diagnoseWriteFailure(
  fileSystem: FileSystemAdapter,
  cause: unknown,
): Promise<NoriaError> {
  const error = toNoriaError(cause)
  if (!FULL_DISK_SYMPTOMS.includes(error.code)) return error
  const isDiskFull = (await fileSystem.getFreeBytes()) < LOW_DISK_SPACE_BYTES
  return isDiskFull ? new NoriaError('disk_full', { cause }) : error
}
