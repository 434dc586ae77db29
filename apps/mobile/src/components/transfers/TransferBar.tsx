import { isActiveTransfer, isRetryableTransfer } from '@noria/core/operations/transferQueue'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useService } from '../../hooks/useService'
import { useTransferActions, useTransfers } from '../../hooks/useTransfers'
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics'
import { useColors } from '../../styles/theme'
import { RoundButton } from '../controls/RoundButton'
import { Text } from '../controls/Text'
import { Touchable } from '../controls/Touchable'
import { AlertIcon, CloseIcon, RetryIcon, SuccessIcon } from '../icons'
import { PillBar } from '../layout/PillBar'
import { TransferRing } from './TransferRing'
import { describeQueue, getProgressRatio } from './transferText'

/** Sits above the tab bar while there are transfers, and opens their list. */
export function TransferBar(): ReactElement | null {
  const colors = useColors()
  const navigation = useNavigation()
  const { transfers: queue } = useService()
  const { retryTransfers } = useTransferActions()
  const transfers = useTransfers()
  if (transfers.length === 0) return null

  const { title, detail } = describeQueue(transfers)
  const summary = (
    <Touchable
      label={`Transfers, ${title}, ${detail}`}
      onPress={() => navigation.navigate('Transfers')}
      style={styles.summary}
    >
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="tab" tone="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {detail}
      </Text>
    </Touchable>
  )

  if (transfers.some(isActiveTransfer)) {
    const ratioSum = transfers.reduce((sum, transfer) => sum + getProgressRatio(transfer), 0)
    return (
      <PillBar style={styles.bar}>
        <TransferRing ratio={ratioSum / transfers.length} />
        {summary}
        <Touchable
          label="Cancel transfers"
          onPress={() => transfers.forEach(({ id }) => queue.cancelTransfer(id))}
          style={styles.cancel}
        >
          <Text variant="strong" tone="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Cancel
          </Text>
        </Touchable>
      </PillBar>
    )
  }

  const canRetry = transfers.some(isRetryableTransfer)
  return (
    <PillBar style={styles.bar}>
      {canRetry ? (
        <AlertIcon size={28} color={colors.danger} />
      ) : (
        <SuccessIcon size={28} color={colors.ok} />
      )}
      {summary}
      {canRetry && (
        <RoundButton
          label="Retry transfers"
          icon={RetryIcon}
          onPress={() => retryTransfers(transfers)}
        />
      )}
      <RoundButton
        label="Clear transfers"
        icon={CloseIcon}
        variant="plain"
        onPress={() => queue.removeTransfers(() => true)}
      />
    </PillBar>
  )
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 12 },
  summary: { flex: 1, justifyContent: 'center', paddingHorizontal: 10 },
  cancel: { justifyContent: 'center', paddingRight: 14 },
})
