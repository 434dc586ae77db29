import type { NetworkAdapter } from '@noria/core/adapters/deviceState'
import type { DownloadedFile, SourceFile } from '@noria/core/adapters/fileSystem'
import type { Appearance } from '@noria/core/records/settings'

/** What the screens need from a platform. An entry point hands it to `NoriaApp`. */
export interface Device {
  readonly appVersion: string
  /** False on Android, which has no Shortcuts app. */
  readonly supportsShortcuts: boolean
  readonly network: NetworkAdapter
  /** Allows several files. Returns an empty array if the user cancels. */
  pickDocuments(): Promise<SourceFile[]>
  /** Allows several photos and videos. Returns an empty array if the user cancels. */
  pickPhotos(): Promise<SourceFile[]>
  /** Opens one share sheet for all `files`. Also resolves if the user cancels. */
  shareFiles(files: DownloadedFile[]): Promise<void>
  /** Also resolves if the user cancels. */
  shareLink(url: string): Promise<void>
  copyText(text: string): Promise<void>
  /** Converts a `FileSystemAdapter` path to a URI that an image view can load. */
  getFileUri(path: string): string
  setKeepAwake(isEnabled: boolean): void
  /** Applies the appearance to native views, such as the keyboard and the share sheet. */
  applyAppearance(appearance: Appearance): void
}
