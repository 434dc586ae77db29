import { getBaseName } from '@noria/core/lib/fileNames'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useChangeAcl } from '../../components/acl/ChangeAclSheet'
import { PillButton } from '../../components/controls/PillButton'
import { RoundButton } from '../../components/controls/RoundButton'
import { ErrorNotice, OfflineBanner } from '../../components/feedback/Notice'
import { RetryNotice } from '../../components/feedback/RetryNotice'
import { LockIcon, MoreIcon, RetryIcon, SelectIcon, UploadIcon } from '../../components/icons'
import { List } from '../../components/layout/List'
import { Screen } from '../../components/layout/Screen'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useOffline } from '../../hooks/useOffline'
import { pluralizeCount } from '../../lib/format'
import { BatchToolbar } from './BatchToolbar'
import { ListingPlaceholder } from './ListingPlaceholder'
import { ListingRow } from './ListingRow'
import { PathBar } from './PathBar'
import { SearchableBar } from './SearchableBar'
import { useFileActions } from './useFileActions'
import { type DirectoryLocation, type Listing, useListing } from './useListing'
import { useSelection } from './useSelection'
import { useUploadFlow } from './useUploadFlow'

function describeListing({ items, hasMore, error }: Listing): string {
  if (!items) return error ? 'Not loaded' : 'Loading…'
  return pluralizeCount(items.length, 'item') + (hasMore ? ' so far' : '')
}

export function FilesScreen(location: DirectoryLocation): ReactElement {
  const { endpoint, bucket, prefix } = location
  const [searchText, setSearchText] = useState('')
  const isOffline = useOffline()
  const listing = useListing(location, searchText)
  const selection = useSelection(listing.objects)
  const actions = useFileActions(endpoint, bucket)
  const upload = useUploadFlow(location)
  const changeAcl = useChangeAcl(endpoint)
  const { showMenu } = useDialogs()
  const title = getBaseName(prefix) || bucket
  const canLoadMore = listing.hasMore && !listing.isFetching && !listing.error && !isOffline

  function openMenu(): Promise<void> {
    return showMenu(title, [
      {
        label: 'Select files',
        icon: SelectIcon,
        isDisabled: listing.objects.length === 0,
        onPress: () => selection.selectKeys([]),
      },
      { label: 'Refresh', icon: RetryIcon, onPress: listing.refresh },
      { label: 'Change bucket ACL', icon: LockIcon, onPress: () => changeAcl({ bucket }) },
    ])
  }

  return (
    <Screen
      title={title}
      subtitle={describeListing(listing)}
      hasBackButton
      actions={
        <>
          <RoundButton label="More" icon={MoreIcon} isDisabled={isOffline} onPress={openMenu} />
          <RoundButton
            label="Upload"
            icon={UploadIcon}
            variant="primary"
            isDisabled={isOffline}
            onPress={upload.run}
          />
        </>
      }
    >
      <OfflineBanner />
      <ErrorNotice error={upload.error} hasMargins />
      <SearchableBar onSearch={setSearchText}>
        <PathBar {...location} />
      </SearchableBar>
      {listing.error && Boolean(listing.items?.length) && (
        <RetryNotice hasMargins error={listing.error} onRetry={listing.retry} />
      )}
      <List
        key={searchText}
        data={listing.items}
        keyExtractor={(item) => (typeof item === 'string' ? `prefix:${item}` : `key:${item.key}`)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => (
          <ListingRow {...location} item={item} selection={selection} actions={actions} />
        )}
        ListEmptyComponent={
          <ListingPlaceholder
            {...location}
            listing={listing}
            searchText={searchText}
            onUpload={upload.run}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {listing.hasMore && (
              <PillButton
                label="Load more"
                variant="secondary"
                isBusy={listing.isFetching}
                isDisabled={isOffline}
                onPress={listing.loadMore}
              />
            )}
          </View>
        }
        onEndReached={canLoadMore ? listing.loadMore : undefined}
        onEndReachedThreshold={2}
        onRefresh={listing.refresh}
      />
      {selection.selectedKeys && (
        <BatchToolbar objects={listing.objects} selection={selection} actions={actions} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', paddingTop: 12 } })
