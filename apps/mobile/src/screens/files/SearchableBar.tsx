import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'
import { TextInput, View } from 'react-native'
import { RoundButton } from '../../components/controls/RoundButton'
import { VERBATIM_INPUT_PROPS } from '../../components/form/TextField'
import { CloseIcon, SearchIcon } from '../../components/icons'
import { useOffline } from '../../hooks/useOffline'
import { GUTTER, MIN_TOUCH_SIZE } from '../../styles/metrics'
import { createStylesHook, useColors } from '../../styles/theme'
import { TEXT_STYLES } from '../../styles/typography'

const DEBOUNCE_MS = 300

/** Shows `children` beside a search button, which replaces them with a search field. */
export function SearchableBar({
  onSearch,
  children,
}: PropsWithChildren<{ onSearch: (text: string) => void }>): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const isOffline = useOffline()
  const [text, setText] = useState<string>()

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text?.trim() ?? ''), text ? DEBOUNCE_MS : 0)
    return () => clearTimeout(timer)
  }, [text, onSearch])

  if (text === undefined) {
    return (
      <View style={styles.bar}>
        {children}
        <RoundButton
          key="open"
          label="Search"
          icon={SearchIcon}
          variant="plain"
          isDisabled={isOffline}
          onPress={() => setText('')}
        />
      </View>
    )
  }
  return (
    <View style={styles.bar}>
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        autoFocus
        aria-label="Search this folder"
        placeholder="Name starts with…"
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <RoundButton
        key="close"
        label="Close search"
        icon={CloseIcon}
        variant="plain"
        onPress={() => setText(undefined)}
      />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: GUTTER },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 15,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}))
