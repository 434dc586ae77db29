import { type ActivityEntry, MAX_ACTIVITY_ENTRIES } from '@noria/core/records/activity'
import { isSameDay } from 'date-fns/isSameDay'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PillButton } from '../../components/controls/PillButton'
import { Text } from '../../components/controls/Text'
import { LoadingView, StatusView } from '../../components/feedback/StatusView'
import { UnreadableRecordView } from '../../components/feedback/UnreadableRecordView'
import { List } from '../../components/layout/List'
import { Screen } from '../../components/layout/Screen'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useActivity } from '../../hooks/useRecords'
import { useService } from '../../hooks/useService'
import { formatDay } from '../../lib/format'
import { ActivityEntryRow } from './ActivityEntryRow'

type ActivityItem = { entry: ActivityEntry; startsDay: boolean }

function markDayStarts(entries: ActivityEntry[]): ActivityItem[] {
  return entries.map((entry, index) => {
    const previous = entries[index - 1]
    return { entry, startsDay: !previous || !isSameDay(previous.at, entry.at) }
  })
}

function renderItem({ item: { entry, startsDay } }: { item: ActivityItem }): ReactElement {
  return (
    <>
      {startsDay && (
        <Text role="heading" variant="label" tone="muted" style={styles.day}>
          {formatDay(entry.at)}
        </Text>
      )}
      <ActivityEntryRow entry={entry} />
    </>
  )
}

export function ActivityScreen(): ReactElement {
  const { activity } = useService()
  const { askToConfirm } = useDialogs()
  const { data: entries, error, mutate } = useActivity()

  function confirmClear(): Promise<boolean> {
    return askToConfirm({
      title: 'Clear all activity?',
      message: 'This empties the log on this device. Your files are not touched.',
      confirmLabel: 'Clear All',
      action: activity.clearEntries,
    })
  }

  function renderPlaceholder(): ReactElement {
    if (error) return <UnreadableRecordView name="activity" error={error} />
    if (!entries) return <LoadingView />
    return (
      <StatusView
        drawing="ripples"
        title="No activity yet"
        message="What you do here, and what your shortcuts do, is listed with its result."
      />
    )
  }

  return (
    <Screen
      title="Activity"
      subtitle={`The last ${MAX_ACTIVITY_ENTRIES} operations`}
      actions={
        Boolean(entries?.length) && (
          <PillButton label="Clear All" variant="secondary" onPress={confirmClear} />
        )
      }
    >
      <List
        data={markDayStarts(entries ?? [])}
        keyExtractor={({ entry }) => entry.id}
        renderItem={renderItem}
        ListEmptyComponent={renderPlaceholder()}
        onRefresh={mutate}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: 18, paddingTop: 12, paddingBottom: 2 },
})
