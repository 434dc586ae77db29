import type { SourceFile } from '@noria/core/adapters/fileSystem'
import type { TransferRequest } from '@noria/core/operations/transferQueue'
import { FileIcon, ImageIcon } from '../../components/icons'
import { useOpenSheet } from '../../components/sheets/sheetContext'
import { useDialogs } from '../../components/sheets/useDialogs'
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction'
import { useDevice } from '../../hooks/useService'
import { useTransferActions } from '../../hooks/useTransfers'
import { pluralizeCount } from '../../lib/format'
import { UploadSheet } from './UploadSheet'
import type { DirectoryLocation } from './useListing'

/** Asks for a source, the files, and their prefix and ACL, then adds them to the transfer queue. */
export function useUploadFlow(location: DirectoryLocation): AsyncAction<[]> {
  const device = useDevice()
  const openSheet = useOpenSheet()
  const { showMenu } = useDialogs()
  const { startTransfers } = useTransferActions()

  async function uploadFiles(files: SourceFile[]): Promise<void> {
    if (files.length === 0) return
    const requests = await openSheet<TransferRequest[]>({
      title: `Upload ${pluralizeCount(files.length, 'file')}`,
      isForm: true,
      render: (close) => <UploadSheet {...location} files={files} onClose={close} />,
    })
    if (requests) void startTransfers(requests)
    else await Promise.allSettled(files.map((file) => file.deleteCopy?.()))
  }

  return useAsyncAction(() =>
    showMenu('Upload from', [
      {
        label: 'Files',
        icon: FileIcon,
        onPress: async () => uploadFiles(await device.pickDocuments()),
      },
      {
        label: 'Photos',
        icon: ImageIcon,
        onPress: async () => uploadFiles(await device.pickPhotos()),
      },
    ]),
  )
}
