import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '../../styles/metrics'
import { useColors } from '../../styles/theme'
import type { Icon } from '../icons'
import { Touchable } from './Touchable'

type Props = {
  label: string
  icon: Icon
  onPress: () => unknown
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive'
  isDisabled?: boolean
}

export function RoundButton({
  label,
  icon: ButtonIcon,
  onPress,
  variant = 'secondary',
  isDisabled,
}: Props): ReactElement {
  const colors = useColors()
  const { color, backgroundColor } = {
    primary: { color: colors.onAccent, backgroundColor: colors.accent },
    secondary: { color: colors.text, backgroundColor: colors.fill },
    plain: { color: colors.muted, backgroundColor: undefined },
    destructive: { color: colors.danger, backgroundColor: colors.fill },
  }[variant]
  return (
    <Touchable
      label={label}
      disabled={isDisabled}

      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <ButtonIcon size={20} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
})
