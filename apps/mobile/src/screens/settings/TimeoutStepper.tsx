import { MAX_TIMEOUT_SEC, MIN_TIMEOUT_SEC } from '@noria/core/records/settings'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RoundButton } from '../../components/controls/RoundButton'
import { Text } from '../../components/controls/Text'
import { MinusIcon, PlusIcon } from '../../components/icons'

const STEPS_SEC = [MIN_TIMEOUT_SEC, 10, 15, 20, 30, 45, 60, 90, MAX_TIMEOUT_SEC]

type Props = { timeoutSec: number; onChange: (timeoutSec: number) => void }

export function TimeoutStepper({ timeoutSec, onChange }: Props): ReactElement {
  const shorterSec = STEPS_SEC.filter((step) => step < timeoutSec).pop() ?? timeoutSec
  const longerSec = STEPS_SEC.find((step) => step > timeoutSec) ?? timeoutSec
  return (
    <View style={styles.stepper}>
      <RoundButton
        label="Shorter timeout"
        icon={MinusIcon}

        isDisabled={shorterSec === timeoutSec}
        onPress={() => onChange(shorterSec)}
      />
      <Text variant="strong" aria-live="polite" style={styles.value}>{`${timeoutSec} s`}</Text>
      <RoundButton
        label="Longer timeout"
        icon={PlusIcon}

        isDisabled={longerSec === timeoutSec}
        onPress={() => onChange(longerSec)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -6, marginVertical: 2 },
  value: { minWidth: 56, paddingHorizontal: 6, textAlign: 'center' },
})
