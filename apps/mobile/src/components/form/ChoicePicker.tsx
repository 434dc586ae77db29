import { Picker } from '@react-native-picker/picker'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { PANEL_RADIUS } from '../../styles/metrics'
import { createStylesHook, useColors } from '../../styles/theme'
import { TEXT_STYLES } from '../../styles/typography'
import { Text } from '../controls/Text'

export type Choice<Value extends string> = { value: Value; label: string; description?: string }

type Props<Value extends string> = {
  label: string
  choices: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** The system picker, with a sentence that explains the selected choice. */
export function ChoicePicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={styles.container}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(selected) => onChange(selected)}
        dropdownIconColor={colors.muted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {choices.map((choice) => (
          <Picker.Item
            key={choice.value}
            label={choice.label}
            value={choice.value}
            color={colors.text}
          />
        ))}
      </Picker>
      <Text tone="muted" aria-live="polite" style={styles.description}>
        {choices.find((choice) => choice.value === value)?.description}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 12 },
  picker: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 0,
    borderRadius: PANEL_RADIUS,
    backgroundColor: colors.fill,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
  },
  item: { color: colors.text, fontSize: 20 },
  // Two lines are reserved, so that the sheet does not jump as the wheel turns.
  description: { minHeight: 42 },
}))
