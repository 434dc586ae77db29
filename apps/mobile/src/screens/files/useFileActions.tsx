import { getBaseName } from '@noria/core/lib/fileNames'
import { deleteFiles } from '@noria/core/operations/batches'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { ObjectItem } from '@noria/core/s3/objectStore'
import { useChangeAcl } from '../../components/acl/ChangeAclSheet'
import type { ActionRowProps } from '../../components/form/rows'
import { DeleteIcon, DownloadIcon, LinkIcon, LockIcon } from '../../components/icons'
import { useOpenSheet } from '../../components/sheets/sheetContext'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useService } from '../../hooks/useService'
import { useTransferActions } from '../../hooks/useTransfers'
import { pluralizeCount } from '../../lib/format'
import { LinkSheet } from './LinkSheet'

export type FileActions = {
  downloadFiles(objects: ObjectItem[]): void
  /** Asks first, and resolves with true if the files were deleted. */
  deleteFiles(keys: string[]): Promise<boolean>
  buildMenuItems(object: ObjectItem, onDeleted?: () => void): ActionRowProps[]
}

export function useFileActions(endpoint: Endpoint, bucket: string): FileActions {
  const service = useService()
  const openSheet = useOpenSheet()
  const changeAcl = useChangeAcl(endpoint)
  const { askToConfirm } = useDialogs()
  const { startTransfers } = useTransferActions()
  const location = { endpointId: endpoint.id, bucket }

  function downloadFiles(objects: ObjectItem[]): void {
    void startTransfers(
      objects.map((object) => ({
        ...location,
        direction: 'download',
        key: object.key,
        listedVersion: object,
      })),
    )
  }

  function confirmDelete(keys: string[]): Promise<boolean> {
    const countText = pluralizeCount(keys.length, 'file')
    return askToConfirm({
      title: keys.length === 1 ? `Delete “${getBaseName(keys.join())}”?` : `Delete ${countText}?`,
      message: 'Noria cannot bring a deleted file back.',
      confirmLabel: keys.length === 1 ? 'Delete file' : `Delete ${countText}`,
      action: () => deleteFiles(service, location, keys),
      successMessage: `Deleted ${countText}`,
    })
  }

  function openLinkSheet(key: string): Promise<void> {
    return openSheet({
      title: 'Get link',
      render: (close) => <LinkSheet {...location} objectKey={key} onClose={close} />,
    })
  }

  return {
    downloadFiles,
    deleteFiles: confirmDelete,
    buildMenuItems: (object, onDeleted) => [
      { label: 'Download', icon: DownloadIcon, onPress: () => downloadFiles([object]) },
      { label: 'Get link', icon: LinkIcon, onPress: () => openLinkSheet(object.key) },
      {
        label: 'Change ACL',
        icon: LockIcon,
        onPress: () => changeAcl({ bucket, key: object.key }),
      },
      {
        label: 'Delete',
        icon: DeleteIcon,
        tone: 'danger',
        async onPress() {
          if (await confirmDelete([object.key])) onDeleted?.()
        },
      },
    ],
  }
}
