import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import type { ByteRange, FileSystemAdapter } from '@noria/core/adapters/fileSystem'
import { MIB } from '@noria/core/lib/units'
import { translateSystemError } from './errors'

const WHOLE_FILE: ByteRange = { start: 0, end: Infinity }
const CHUNK_BYTES = MIB

// Reused, because a new buffer per chunk leaves tens of megabytes waiting for garbage collection.
const freeBuffers: Buffer[] = []

/** `consume` must be finished with `chunk` when it resolves. */
export async function readChunks(
  path: string,
  consume: (chunk: Buffer) => unknown,
  { start, end }: ByteRange = WHOLE_FILE,
): Promise<void> {
  const file = await fs.open(path)
  const buffer = freeBuffers.pop() ?? Buffer.allocUnsafe(CHUNK_BYTES)
  try {
    let position = start
    while (position < end) {
      const { bytesRead } = await file.read(
        buffer,
        0,
        Math.min(buffer.length, end - position),
        position,
      )
      if (bytesRead === 0) break
      await consume(buffer.subarray(0, bytesRead))
      position += bytesRead
    }
    freeBuffers.push(buffer)
  } finally {
    await file.close()
  }
}

async function copyBytes(
  sourcePath: string,
  destinationPath: string,
  flags: 'w' | 'a',
  range?: ByteRange,
): Promise<void> {
  const destination = await fs.open(destinationPath, flags)
  try {
    await readChunks(sourcePath, (chunk) => destination.writeFile(chunk), range)
  } catch (error) {
    throw translateSystemError(error)
  } finally {
    await destination.close()
  }
}

export function createNodeFileSystem(temporaryDirectory: string): FileSystemAdapter {
  return {
    temporaryDirectory,
    createDirectory: async (path) => void (await fs.mkdir(path, { recursive: true })),
    listDirectory: async (path) => (existsSync(path) ? fs.readdir(path) : []),
    deletePath: (path) => fs.rm(path, { recursive: true, force: true }),
    async getFileSize(path) {
      const stats = await fs.stat(path)
      if (!stats.isFile()) throw new Error(`path is not a regular file: ${path}`)
      return stats.size
    },
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(temporaryDirectory)
      return bavail * bsize
    },
    sliceFile: (sourcePath, destinationPath, range) =>
      copyBytes(sourcePath, destinationPath, 'w', range),
    appendFile: (sourcePath, destinationPath) => copyBytes(sourcePath, destinationPath, 'a'),
    moveFile: fs.rename,
    async computeMd5(path) {
      const hash = createHash('md5')
      await readChunks(path, (chunk) => hash.update(chunk))
      return hash.digest('hex')
    },
    readText: (path) => fs.readFile(path, 'utf8'),
  }
}
