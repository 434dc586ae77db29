import type { ReactElement } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { MIN_TOUCH_SIZE } from '../../styles/metrics'

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => unknown
  /** What a screen reader says. */
  label: string
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a name, a 44 pt target and a pressed state. */
export function Touchable({
  label,
  onPress,

  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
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
