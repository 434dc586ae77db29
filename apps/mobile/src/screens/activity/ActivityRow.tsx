import { CATALOGUE } from '@noria/core/operations/catalogue'
import type { ActivityEntry } from '@noria/core/records/activity'
import { memo, type ReactElement } from 'react'
import { Text } from '../../components/controls/Text'
import { AlertIcon, CheckIcon } from '../../components/icons'
import { ListRow } from '../../components/layout/ListRow'
import { useOpenSheet } from '../../components/sheets/sheetContext'
import { formatDate, formatDuration, joinDetails, joinLabel } from '../../lib/format'
import { ActivityDetails, SOURCE_LABELS } from './ActivityDetails'

export const ActivityRow = memo(function ActivityRow({
  entry,
}: {
  entry: ActivityEntry
}): ReactElement {
  const openSheet = useOpenSheet()
  const { title } = CATALOGUE[entry.action]
  const isSuccess = entry.result === 'success'
  const timeText = formatDate(entry.at, 'HH:mm')
  const context = joinDetails(
    SOURCE_LABELS[entry.source],
    formatDuration(entry.durationMs),
    entry.endpointName,
  )
  return (
    <ListRow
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
    </ListRow>
  )
})
