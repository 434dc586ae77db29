import { md5 } from '@noble/hashes/legacy.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import type { FileSystemAdapter, SourceFile } from '@noria/core/adapters/fileSystem'
import type { FileBytes } from '../memory/objectStore'

/** A file system of Blobs, in which a directory is only a path prefix. */
export type BlobFileSystem = FileSystemAdapter &
  FileBytes & {
    getBlob(path: string): Blob
    setBlob(path: string, blob: Blob): void
    importFile(file: File): SourceFile
  }

export function createBlobFileSystem(): BlobFileSystem {
  const blobs = new Map<string, Blob>()

  function getBlob(path: string): Blob {
    const blob = blobs.get(path)
    if (!blob) throw new Error(`path does not exist: ${path}`)
    return blob
  }

  function setBlob(path: string, blob: Blob): void {
    blobs.set(path, blob)
  }

  function listDescendants(directory: string): string[] {
    return [...blobs.keys()].filter((path) => path.startsWith(`${directory}/`))
  }

  async function deletePath(path: string): Promise<void> {
    for (const deletedPath of [path, ...listDescendants(path)]) blobs.delete(deletedPath)
  }

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await getBlob(path).arrayBuffer())
  }

  return {
    temporaryDirectory: '/temporary',
    getBlob,
    setBlob,
    deletePath,
    readBytes,
    writeBytes: async (path, bytes) => setBlob(path, new Blob([bytes])),
    importFile(file) {
      const path = `/picked/${crypto.randomUUID()}`
      setBlob(path, file)
      return { path, name: file.name, mimeType: file.type, deleteCopy: () => deletePath(path) }
    },
    createDirectory: async () => {},
    async listDirectory(directory) {
      const names = listDescendants(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      )
      return [...new Set(names)]
    },
    getFileSize: async (path) => getBlob(path).size,
    getFreeBytes: async () => Infinity,
    sliceFile: async (sourcePath, destinationPath, { start, end }) =>
      setBlob(destinationPath, getBlob(sourcePath).slice(start, end)),
    appendFile: async (sourcePath, destinationPath) =>
      setBlob(destinationPath, new Blob([getBlob(destinationPath), getBlob(sourcePath)])),
    async moveFile(sourcePath, destinationPath) {
      setBlob(destinationPath, getBlob(sourcePath))
      blobs.delete(sourcePath)
    },
    computeMd5: async (path) => bytesToHex(md5(await readBytes(path))),
    readText: (path) => getBlob(path).text(),
  }
}
