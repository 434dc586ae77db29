import type { TestStatus } from '@noria/core/records/endpoint'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/controls/Text'
import { AlertIcon, SuccessIcon, UntestedIcon } from '../../components/icons'
import { formatDayAndTime } from '../../lib/format'
import { useColors } from '../../styles/theme'

const STATUS_STYLES = {
  ok: { icon: SuccessIcon, tone: 'ok' },
  failed: { icon: AlertIcon, tone: 'danger' },
  untested: { icon: UntestedIcon, tone: 'muted' },
} as const

export function TestStatusLabel({ lastTest, lastTestAt }: TestStatus): ReactElement {
  const colors = useColors()
  const { icon: StatusIcon, tone } = STATUS_STYLES[lastTest]
  return (
    <View style={styles.status}>
      <StatusIcon size={15} color={colors[tone]} />
      <Text variant="label" tone={tone}>
        {lastTest}
      </Text>
      {lastTestAt !== undefined && (
        <Text variant="caption" tone="muted">{`· ${formatDayAndTime(lastTestAt)}`}</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
  },
})
