import { type ReactElement, type ReactNode, useState } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'
import { TextInput, type TextInputProps, View } from 'react-native'
import { GUTTER, MIN_TOUCH_SIZE } from '../../styles/metrics'
import { createStylesHook, useColors } from '../../styles/theme'
import { TEXT_STYLES } from '../../styles/typography'
import { Text } from '../controls/Text'

export const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
}

type Props<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  /** Ordinary words, which get capitals and autocorrect. Other fields are typed verbatim. */
  isFreeText?: boolean
  trailing?: ReactNode
}

export function TextField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { control, name, label, isFreeText, trailing, onChangeText, ...inputProps } = props
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })

  return (
    <View style={styles.field}>
      <View style={styles.main}>
        <Text variant="label" tone={isFocused ? 'accent' : 'muted'} aria-hidden>
          {label}
        </Text>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={(text) => {
            onChangeText?.(text)
            onChange(text)
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false)
            onBlur()
          }}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[styles.input, (isFreeText || !value) && styles.freeTextInput]}
          {...(isFreeText ? {} : VERBATIM_INPUT_PROPS)}
          {...inputProps}
        />
        {error && (
          <Text role="alert" variant="caption" tone="danger" style={styles.error}>
            {error.message}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  main: { flex: 1, paddingTop: 10, paddingRight: 12 },
  // The label's color shows focus, so the input needs no outline.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -10,
    padding: 0,
    color: colors.text,
    fontFamily: TEXT_STYLES.code.fontFamily,
    fontVariant: TEXT_STYLES.code.fontVariant,
    fontSize: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  freeTextInput: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 15 },
  error: { marginTop: -6, paddingBottom: 10 },
}))
