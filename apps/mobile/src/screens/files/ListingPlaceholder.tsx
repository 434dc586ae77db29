import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { LoadingView, StatusView } from '../../components/feedback/StatusView'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useOffline } from '../../hooks/useOffline'
import { useService } from '../../hooks/useService'
import { ListingFailure } from '../buckets/ListingFailure'
import type { DirectoryLocation, Listing } from './useListing'

type Props = DirectoryLocation & { listing: Listing; searchText: string; onUpload: () => void }

export function ListingPlaceholder({
  endpoint,
  bucket,
  prefix,
  listing,
  searchText,
  onUpload,
}: Props): ReactElement {
  const { runOperation } = useService()
  const navigation = useNavigation()
  const isOffline = useOffline()
  const { askToConfirm } = useDialogs()

  async function deleteMarker(): Promise<void> {
    const wasDeleted = await askToConfirm({
      title: 'Delete this folder?',
      message: 'It holds no files.',
      confirmLabel: 'Delete folder',
      action: () =>
        runOperation('deleteFile', { bucket, key: prefix }, { endpointId: endpoint.id }),
      successMessage: 'Folder deleted',
    })
    if (wasDeleted) navigation.goBack()
  }

  if (listing.error)
    return <ListingFailure endpoint={endpoint} error={listing.error} onRetry={listing.refresh} />
  if (!listing.items) return <LoadingView />
  if (searchText)
    return (
      <StatusView
        drawing="ripples"
        title="No matches"
        message={`No name here starts with “${searchText}”. Capital letters matter.`}
      />
    )
  return (
    <StatusView
      drawing="file"
      title="No files here"
      message="Upload documents or photos now, or send them here from a shortcut."
    >
      <PillButton label="Upload files" isDisabled={isOffline} onPress={onUpload} />
      {listing.hasMarker && (
        <PillButton
          label="Delete empty folder"
          variant="secondary"
          isDisabled={isOffline}
          onPress={deleteMarker}
        />
      )}
    </StatusView>
  )
}
