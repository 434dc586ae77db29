import type { Platform } from '../adapters/platform'
import { generateId } from '../lib/id'
import type { OperationSource } from '../records/activity'
import { diagnoseWriteFailure } from './diskSpace'

/** A later action of the shortcut may still read a download after the app has been restarted. */
const SHORTCUT_FILE_RETENTION_MS = 60 * 60 * 1000

export type TemporaryFiles = {
  /** An `app` directory lasts until the next start, and a `shortcut` one for at least an hour. */
  createDirectory(owner: OperationSource): Promise<string>
  /** Never rejects: what cannot be deleted now is deleted on the next start. */
  deletePath(path: string): Promise<void>
  /** Runs `task` with a directory that is deleted afterwards. */
  runInDirectory<T>(task: (directory: string) => Promise<T>): Promise<T>
  deleteStaleFiles(): Promise<void>
}

export function createTemporaryFiles({
  fileSystem,
  crypto,
}: Pick<Platform, 'fileSystem' | 'crypto'>): TemporaryFiles {
  const appRoot = `${fileSystem.temporaryDirectory}/app`
  const shortcutRoot = `${fileSystem.temporaryDirectory}/shortcuts`
  const launchId = generateId(crypto)

  async function createDirectory(owner: OperationSource): Promise<string> {
    const prefix = owner === 'app' ? `${appRoot}/${launchId}` : `${shortcutRoot}/${Date.now()}`
    const directory = `${prefix}-${generateId(crypto)}`
    await fileSystem.createDirectory(directory).catch(async (error: unknown) => {
      throw await diagnoseWriteFailure(fileSystem, error)
    })
    return directory
  }

  async function deletePath(path: string): Promise<void> {
    await Promise.allSettled([fileSystem.deletePath(path)])
  }

  async function deleteEntries(root: string, isStale: (name: string) => boolean): Promise<void> {
    const names = await fileSystem.listDirectory(root)
    for (const name of names.filter(isStale)) await deletePath(`${root}/${name}`)
  }

  return {
    createDirectory,
    deletePath,
    async runInDirectory(task) {
      const directory = await createDirectory('app')
      try {
        return await task(directory)
      } finally {
        await deletePath(directory)
      }
    },
    async deleteStaleFiles() {
      const cutoffTime = Date.now() - SHORTCUT_FILE_RETENTION_MS
      await deleteEntries(appRoot, (name) => !name.startsWith(launchId))
      await deleteEntries(shortcutRoot, (name) => Number.parseInt(name, 10) < cutoffTime)
    },
  }
}
