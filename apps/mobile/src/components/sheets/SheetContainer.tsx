import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetView } from '@gorhom/bottom-sheet'
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react'
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAndroidBack } from '../../hooks/useAndroidBack'
import { GUTTER } from '../../styles/metrics'
import { createStylesHook } from '../../styles/theme'
import { Text } from '../controls/Text'
import { IsInSheetContext } from './sheetContext'

const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) }
const MAX_SHEET_WIDTH = 560
/** Room for the handle, and for a strip of backdrop that can be tapped. */
const TOP_MARGIN = 84

type Props = PropsWithChildren<{
  id: number
  /** The area that the sheet may cover. */
  frame: { width: number; height: number }
  title: string
  isForm?: boolean
  isTopmost: boolean
  isClosing: boolean
  onDismiss: () => void
  onClosed: (id: number) => void
}>

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />
}

export function SheetContainer({
  id,
  frame,
  title,
  isForm,
  isTopmost,
  isClosing,
  onDismiss,
  onClosed,
  children,
}: Props): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const sheetRef = useRef<BottomSheet>(null)
  const animatedIndex = useSharedValue(-1)
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }))
  // Taps are ignored while the sheet slides in, so a double tap cannot confirm or dismiss it.
  const [hasOpened, setHasOpened] = useState(false)
  useAndroidBack(isTopmost, onDismiss)

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose()
    const timer = setTimeout(
      () => (isClosing ? onClosed(id) : setHasOpened(true)),
      ANIMATION.duration + 60,
    )
    return () => clearTimeout(timer)
  }, [id, isClosing, onClosed])

  const paddingBottom = Math.max(keyboardHeight, insets.bottom)
  const maxHeight = frame.height - insets.top - TOP_MARGIN - paddingBottom
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={isForm ? 'Hide keyboard' : 'Dismiss'}
          onPress={isForm ? Keyboard.dismiss : onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // The picker wheel and the scroll view need vertical drags for themselves.
        enableContentPanningGesture={false}
        enablePanDownToClose={!isForm}
        onClose={onDismiss}
        style={{ marginHorizontal: Math.max(frame.width - MAX_SHEET_WIDTH, 0) / 2 }}
      >
        <BottomSheetView style={{ paddingBottom }}>
          <ScrollView
            style={{ maxHeight }}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
            <IsInSheetContext value={true}>{children}</IsInSheetContext>
          </ScrollView>
        </BottomSheetView>
      </BottomSheet>
      {(!hasOpened || isClosing) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.isDark ? '#000000a6' : '#10181c66',
  },
  background: { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 12,
    borderRadius: 3,
    backgroundColor: colors.hairline,
  },
  content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}))
