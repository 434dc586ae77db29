import type { Endpoint } from '@noria/core/records/endpoint'
import type { ReactElement } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { RoundButton } from '../../components/controls/RoundButton'
import { OfflineBanner } from '../../components/feedback/Notice'
import { RetryNotice } from '../../components/feedback/RetryNotice'
import { LoadingView, StatusView } from '../../components/feedback/StatusView'
import { PlusIcon } from '../../components/icons'
import { List } from '../../components/layout/List'
import { Screen } from '../../components/layout/Screen'
import { useOpenSheet } from '../../components/sheets/sheetContext'
import { useOffline } from '../../hooks/useOffline'
import { pluralizeCount } from '../../lib/format'
import { BucketRow } from './BucketRow'
import { EndpointSwitcher } from './EndpointSwitcher'
import { ListingFailure } from './ListingFailure'
import { NewBucketSheet } from './NewBucketSheet'
import { useBuckets } from './useBuckets'

export function BucketsScreen({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const openSheet = useOpenSheet()
  const isOffline = useOffline()
  const { data: buckets, error, mutate } = useBuckets(endpoint)

  function openNewBucketSheet(): Promise<void> {
    return openSheet({
      title: 'New bucket',
      isForm: true,
      render: (close) => <NewBucketSheet endpoint={endpoint} onClose={close} />,
    })
  }

  function renderPlaceholder(): ReactElement {
    if (error) return <ListingFailure endpoint={endpoint} error={error} onRetry={mutate} />
    if (!buckets) return <LoadingView />
    return (
      <StatusView
        drawing="bucket"
        title="No buckets yet"
        message="A bucket holds your files, like a top-level folder."
      >
        <PillButton label="Create a bucket" isDisabled={isOffline} onPress={openNewBucketSheet} />
      </StatusView>
    )
  }

  return (
    <Screen
      title="Browser"
      subtitle={buckets ? pluralizeCount(buckets.length, 'bucket') : 'Your buckets and files'}
      actions={
        <RoundButton
          label="New bucket"
          icon={PlusIcon}
          variant="primary"
          isDisabled={isOffline}
          onPress={openNewBucketSheet}
        />
      }
    >
      <OfflineBanner />
      <EndpointSwitcher endpoint={endpoint} />
      {error && Boolean(buckets?.length) && (
        <RetryNotice hasMargins error={error} onRetry={mutate} />
      )}
      <List
        data={buckets}
        keyExtractor={(bucket) => bucket.name}
        renderItem={({ item }) => <BucketRow endpoint={endpoint} bucket={item} />}
        ListEmptyComponent={renderPlaceholder()}
        onRefresh={mutate}
      />
    </Screen>
  )
}
