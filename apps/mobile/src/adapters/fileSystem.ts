import type { FileSystemAdapter } from '@noria/core/adapters/fileSystem'
import { Directory, File, Paths } from 'expo-file-system'
import { type TurboModule, TurboModuleRegistry } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { convertPathToUri, convertUriToPath } from './fileUris'

interface NativeBlobUtil extends TurboModule {
  slice(sourcePath: string, destinationPath: string, start: number, end: number): Promise<string>
}

const { fs } = BlobUtil

function getFile(path: string): File {
  return new File(convertPathToUri(path))
}

// Expo's slice, hash and delete block the JavaScript thread, so bulk work goes through blob-util.
export const fileSystem: FileSystemAdapter = {
  // ShortcutFiles.swift copies a shortcut's input into the same directory.
  temporaryDirectory: `${convertUriToPath(Paths.cache.uri)}/transfers`,
  async createDirectory(path) {
    new Directory(convertPathToUri(path)).create({ intermediates: true, idempotent: true })
  },
  listDirectory: async (path) => ((await fs.exists(path)) ? fs.ls(path) : []),
  async deletePath(path) {
    if (await fs.exists(path)) await fs.unlink(path)
  },
  async getFileSize(path) {
    const { exists, size } = getFile(path)
    if (!exists || size === null) throw new Error('path is not a readable regular file')
    return size
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  async sliceFile(sourcePath, destinationPath, { start, end }) {
    // At offset 0, fs.slice calls stat first, which fails for a content:// URI.
    const nativeModule = TurboModuleRegistry.getEnforcing<NativeBlobUtil>('ReactNativeBlobUtil')
    await nativeModule.slice(sourcePath, destinationPath, start, end)
  },
  async appendFile(sourcePath, destinationPath) {
    await fs.appendFile(destinationPath, sourcePath, 'uri')
  },
  async moveFile(sourcePath, destinationPath) {
    await fs.mv(sourcePath, destinationPath)
  },
  computeMd5: (path) => fs.hash(path, 'md5'),
  readText: (path) => getFile(path).text(),
}
