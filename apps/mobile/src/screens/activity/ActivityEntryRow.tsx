import { CATALOGUE } from '@noria/core/operations/catalogue'
import type { ActivityEntry } from '@noria/core/records/activity'
import { memo, type ReactElement } from 'react'
import { Text } from '../../components/controls/Text'
import { AlertIcon, CheckIcon } from '../../components/icons'
import { ItemRow } from '../../components/layout/ItemRow'
import { useOpenSheet } from '../../components/sheets/sheetContext'
import { formatDate, formatDuration, joinDetails, joinLabel } from '../../lib/format'
import { ActivityDetails, SOURCE_NAMES } from './ActivityDetails'

export const ActivityEntryRow = memo(function ActivityEntryRow({
  entry,
}: {
  entry: ActivityEntry
}): ReactElement {
  const openSheet = useOpenSheet()
  const { title } = CATALOGUE[entry.action]
  const isSuccess = entry.result === 'success'
  const timeText = formatDate(entry.at, 'HH:mm')
  const context = joinDetails(
    SOURCE_NAMES[entry.source],
    formatDuration(entry.durationMs),
    entry.endpointName,
  )
  return (
    <ItemRow
      label={joinLabel(title, entry.target, entry.errorMessage, context, timeText, entry.result)}
      icon={isSuccess ? CheckIcon : AlertIcon}
      iconTone={isSuccess ? 'ok' : 'danger'}
      title={title}
      timeText={timeText}
      onPress={() => openSheet({ title, render: () => <ActivityDetails entry={entry} /> })}
    >
      {entry.target !== '' && (
        <Text variant="codeCaption" numberOfLines={1} ellipsizeMode="middle">
          {entry.target}
        </Text>
      )}
      {!isSuccess && (
        <Text variant="label" tone="danger" numberOfLines={1}>
          {entry.errorMessage}
        </Text>
      )}
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {context}
      </Text>
    </ItemRow>
  )
})
