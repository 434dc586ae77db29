/** `end` is exclusive. */
export type ByteRange = { start: number; end: number }

/**
 * Paths are raw (no `file://`, no percent-encoding) and use `/`. An upload source may also be an
 * Android `content://` URI, which only `getFileSize` and `sliceFile` receive.
 */
export interface FileSystemAdapter {
  /** A directory that only Noria writes to. It need not exist yet. */
  readonly temporaryDirectory: string
  /** Also creates missing parents, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>
  /** Returns entry names, or an empty array if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>
  /** Deletes recursively, and succeeds if `path` does not exist. */
  deletePath(path: string): Promise<void>
  /** Rejects unless `path` is a readable regular file. */
  getFileSize(path: string): Promise<number>
  getFreeBytes(): Promise<number>
  /** May write a short file without rejecting, so the caller checks the size. */
  sliceFile(sourcePath: string, destinationPath: string, range: ByteRange): Promise<void>
  /** May append too few bytes without rejecting, so the caller checks the size. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Returns the digest as lowercase hex. */
  computeMd5(path: string): Promise<string>
  /** Decodes the file as UTF-8. */
  readText(path: string): Promise<string>
}

/** A local file to upload. */
export type SourceFile = {
  path: string
  name: string
  mimeType?: string
  /** Deletes the copy that a picker made. Absent when `path` is the user's original. */
  deleteCopy?: () => Promise<void>
}

export type DownloadedFile = { path: string; name: string; mimeType: string }
