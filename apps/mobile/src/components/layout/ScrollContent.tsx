import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { GUTTER } from '../../styles/metrics'
import { useDockClearance } from './PillBar'

/** Leaves room for a field's error message between it and the keyboard. */
const KEYBOARD_OFFSET = 56

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useDockClearance()
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      tabIndex={0}
    >
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({ content: { gap: 20, paddingHorizontal: GUTTER, paddingTop: 4 } })
