import { type ReactElement, useRef } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { MIN_TOUCH_SIZE } from '../../styles/metrics'

const DOUBLE_TAP_MS = 350

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => unknown
  /** Counts every tap, as a stepper must. Otherwise a double tap counts once. */
  isRepeatable?: boolean
  /** What a screen reader says. */
  label: string
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a name, a 44 pt target and a pressed state. */
export function Touchable({
  label,
  onPress,
  isRepeatable,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const lastPressAt = useRef(0)

  function handlePress(): void {
    const now = Date.now()
    if (!isRepeatable && Math.abs(now - lastPressAt.current) < DOUBLE_TAP_MS) return
    lastPressAt.current = now
    onPress()
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})
