import type { SourceFile } from '@noria/core/adapters/fileSystem'
import { NoriaError, toNoriaError } from '@noria/core/lib/error'
import { generateId } from '@noria/core/lib/id'
import { diagnoseWriteFailure } from '@noria/core/transfers/diskSpace'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { launchImageLibrary } from 'react-native-image-picker'
import { crypto } from './crypto'
import { fileSystem } from './fileSystem'
import { convertPathToUri, convertUriToPath } from './fileUris'

type PickedAsset = { uri: string; name: string; mimeType?: string }

/** The path is under the directory that is cleared on every start. */
async function createCopyPath(): Promise<string> {
  const directory = `${fileSystem.temporaryDirectory}/app/picked`
  await fileSystem.createDirectory(directory)
  return `${directory}/${generateId(crypto)}`
}

/** Some Android providers cannot seek, or report a size of 0. Reading past the end tests both. */
async function isSliceable(path: string): Promise<boolean> {
  const probePath = await createCopyPath()
  try {
    const size = await fileSystem.getFileSize(path)
    if (size === 0) return false
    await fileSystem.sliceFile(path, probePath, { start: size - 1, end: size + 1 })
    return (await fileSystem.getFileSize(probePath)) === 1
  } catch {
    return false
  } finally {
    await fileSystem.deletePath(probePath)
  }
}

async function toSourceFile({ uri, name, mimeType }: PickedAsset): Promise<SourceFile> {
  const pickedPath = convertUriToPath(uri)
  // Any other URI is the user's original, which must never be moved or deleted.
  const isPickerCopy = Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)
  if (!isPickerCopy && (await isSliceable(pickedPath))) return { path: pickedPath, name, mimeType }

  const path = await createCopyPath()
  try {
    if (isPickerCopy) await fileSystem.moveFile(pickedPath, path)
    else await new File(uri).copy(new File(convertPathToUri(path)))
  } catch (error) {
    throw await diagnoseWriteFailure(fileSystem, toNoriaError(error, 'file_unreadable'))
  }
  return { path, name, mimeType, deleteCopy: () => fileSystem.deletePath(path) }
}

export async function pickDocuments(): Promise<SourceFile[]> {
  // The library's own copy runs on Android's main thread, where a large file would freeze the app.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false })
  return Promise.all((assets ?? []).map(toSourceFile))
}

export async function pickPhotos(): Promise<SourceFile[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: 0,
    // The library names every HEIC photo ".jpg", so iOS is asked for a real JPEG.
    assetRepresentationMode: 'compatible',
  })
  if (errorCode)
    throw new NoriaError('file_unreadable', { hint: 'Photos could not be opened. Try again.' })
  return Promise.all(
    assets.map(({ uri, fileName, type }) => {
      if (!uri || !fileName) throw new NoriaError('file_unreadable')
      return toSourceFile({
        uri,
        name: fileName,
        mimeType: type?.replace('image/jpg', 'image/jpeg'),
      })
    }),
  )
}
