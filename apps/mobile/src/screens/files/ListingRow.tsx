import { useNavigation } from '@react-navigation/native'
import prettyBytes from 'pretty-bytes'
import type { ReactElement } from 'react'
import { RoundButton } from '../../components/controls/RoundButton'
import { CheckIcon, DirectoryIcon, MoreIcon, UnselectedIcon } from '../../components/icons'
import { ItemRow } from '../../components/layout/ItemRow'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useOffline } from '../../hooks/useOffline'
import { formatDate, joinDetails } from '../../lib/format'
import { getFileIcon } from './fileIcons'
import type { FileActions } from './useFileActions'
import type { DirectoryLocation, ListingItem } from './useListing'
import type { Selection } from './useSelection'

type Props = DirectoryLocation & { item: ListingItem; selection: Selection; actions: FileActions }

export function ListingRow({ bucket, prefix, item, selection, actions }: Props): ReactElement {
  const navigation = useNavigation()
  const isOffline = useOffline()
  const { showMenu } = useDialogs()
  const { selectedKeys, toggleKey } = selection

  if (typeof item === 'string') {
    const directoryName = item.slice(prefix.length, -1) || '/'
    return (
      <ItemRow
        icon={DirectoryIcon}
        iconTone="accent"
        title={directoryName}
        detail="Folder"
        disabled={isOffline || selectedKeys !== undefined}
        onPress={() => navigation.navigate('Files', { bucket, prefix: item })}
      />
    )
  }

  const title = item.key.slice(prefix.length) || item.key
  const detail = joinDetails(prettyBytes(item.size), formatDate(item.lastModified))
  if (selectedKeys) {
    const isSelected = selectedKeys.has(item.key)
    return (
      <ItemRow
        role="checkbox"
        aria-checked={isSelected}

        icon={isSelected ? CheckIcon : UnselectedIcon}
        iconTone={isSelected ? 'onAccent' : 'muted'}
        title={title}
        detail={detail}
        onPress={() => toggleKey(item.key)}
        onLongPress={() => toggleKey(item.key)}
      />
    )
  }
  return (
    <ItemRow
      icon={getFileIcon(item.key)}
      iconTone="muted"
      title={title}
      detail={detail}
      disabled={isOffline}
      onPress={() => navigation.navigate('FileDetails', { bucket, object: item })}
      onLongPress={() => toggleKey(item.key)}
      trailing={
        <RoundButton
          label={`Actions for ${title}`}
          icon={MoreIcon}
          variant="plain"
          isDisabled={isOffline}
          onPress={() => showMenu(title, actions.buildMenuItems(item))}
        />
      }
    />
  )
}
