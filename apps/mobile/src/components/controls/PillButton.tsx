import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import type { Tone } from '../../styles/colors'
import { useColors } from '../../styles/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

const BACKGROUNDS = { primary: 'accent', secondary: 'fill', destructive: 'danger' } as const

export type PillButtonProps = {
  label: string
  onPress: () => unknown
  variant?: keyof typeof BACKGROUNDS
  isBusy?: boolean
  isDisabled?: boolean
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  isBusy,
  isDisabled,
}: PillButtonProps): ReactElement {
  const colors = useColors()
  const tone: Tone = variant === 'secondary' ? 'text' : 'onAccent'
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[BACKGROUNDS[variant]] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: 999,
  },
  label: { flexShrink: 1, textAlign: 'center' },
})
