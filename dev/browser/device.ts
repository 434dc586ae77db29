import type { NetworkAdapter } from '@noria/core/adapters/deviceState'
import type { SourceFile } from '@noria/core/adapters/fileSystem'
import { version } from '@noria/mobile/package.json'
import type { Device } from '@noria/mobile/src/device'
import { getDocumentAsync } from 'expo-document-picker'
import type { BlobFileSystem } from './fileSystem'

/** A shared file is saved as a browser download, and a shared link goes to the clipboard. */
export function createBrowserDevice(fileSystem: BlobFileSystem, network: NetworkAdapter): Device {
  async function pickFiles(type: string[]): Promise<SourceFile[]> {
    const { assets } = await getDocumentAsync({ type, multiple: true, base64: false })
    return (assets ?? []).flatMap(({ file }) => (file ? fileSystem.importFile(file) : []))
  }

  const getFileUri = (path: string): string => URL.createObjectURL(fileSystem.getBlob(path))
  const copyText = (text: string): Promise<void> => navigator.clipboard.writeText(text)

  return {
    appVersion: version,
    supportsShortcuts: true,
    network,
    pickDocuments: () => pickFiles(['*/*']),
    pickPhotos: () => pickFiles(['image/*', 'video/*']),
    async shareFiles(files) {
      for (const { path, name } of files) {
        Object.assign(document.createElement('a'), {
          href: getFileUri(path),
          download: name,
        }).click()
      }
    },
    shareLink: copyText,
    copyText,
    getFileUri,
    setKeepAwake(isEnabled) {
      document.body.dataset.keepAwake = String(isEnabled)
    },
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance
    },
  }
}
