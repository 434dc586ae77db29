import type { Endpoint } from '@noria/core/records/endpoint'
import type { Bucket } from '@noria/core/s3/objectStore'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useChangeAcl } from '../../components/acl/ChangeAclSheet'
import { RoundButton } from '../../components/controls/RoundButton'
import { BucketIcon, DeleteIcon, LockIcon, MoreIcon } from '../../components/icons'
import { ItemRow } from '../../components/layout/ItemRow'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useOffline } from '../../hooks/useOffline'
import { useService } from '../../hooks/useService'
import { formatDate } from '../../lib/format'

export function BucketRow({
  endpoint,
  bucket: { name, creationDate },
}: {
  endpoint: Endpoint
  bucket: Bucket
}): ReactElement {
  const { runOperation } = useService()
  const navigation = useNavigation()
  const isOffline = useOffline()
  const changeAcl = useChangeAcl(endpoint)
  const { askToConfirm, showMenu } = useDialogs()

  function confirmDelete(): Promise<boolean> {
    return askToConfirm({
      title: `Delete “${name}”?`,
      message: 'Only an empty bucket can be deleted. Someone else may then take its name.',
      confirmLabel: 'Delete bucket',
      action: () => runOperation('deleteBucket', { bucket: name }, { endpointId: endpoint.id }),
      successMessage: 'Bucket deleted',
    })
  }

  function openMenu(): Promise<void> {
    return showMenu(name, [
      { label: 'Change ACL', icon: LockIcon, onPress: () => changeAcl({ bucket: name }) },
      { label: 'Delete', icon: DeleteIcon, tone: 'danger', onPress: confirmDelete },
    ])
  }

  const createdText = formatDate(creationDate)
  return (
    <ItemRow
      icon={BucketIcon}
      iconTone="accent"
      title={name}
      detail={createdText && `Created ${createdText}`}
      disabled={isOffline}
      onPress={() => navigation.navigate('Files', { bucket: name, prefix: '' })}
      trailing={
        <RoundButton
          label={`Actions for ${name}`}
          icon={MoreIcon}
          variant="plain"
          isDisabled={isOffline}
          onPress={openMenu}
        />
      }
    />
  )
}
