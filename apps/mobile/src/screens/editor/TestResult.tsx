import type { ConnectionTest } from '@noria/core/operations/connectionTest'
import type { ReactElement } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { ErrorNotice, Notice } from '../../components/feedback/Notice'
import { InfoIcon, SuccessIcon } from '../../components/icons'
import { pluralizeCount } from '../../lib/format'

type Props = { test: ConnectionTest; onUseRegion: (region: string) => void }

export function TestResult({ test, onUseRegion }: Props): ReactElement {
  if (test.kind === 'openedBucket')
    return <Notice icon={SuccessIcon} tone="ok" message={`Opened ${test.bucket}`} />
  if (test.kind === 'listedBuckets') {
    const hint =
      test.bucketCount === 0
        ? 'If this key is limited to one bucket, choose “Name a bucket”.'
        : undefined
    return (
      <Notice
        icon={SuccessIcon}
        tone="ok"
        message={`Found ${pluralizeCount(test.bucketCount, 'bucket')}`}
        hint={hint}
      />
    )
  }
  if (test.needsBucket) {
    return (
      <Notice
        icon={InfoIcon}
        tone="warning"
        message="This key may not list buckets"
        hint="Enter the name of a bucket that it can use, then test again."
      />
    )
  }
  const { region } = test.error
  return (
    <ErrorNotice error={test.error}>
      {region !== undefined && (
        <PillButton label={`Use ${region}`} onPress={() => onUseRegion(region)} />
      )}
    </ErrorNotice>
  )
}
