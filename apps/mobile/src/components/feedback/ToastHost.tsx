import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PILL_BAR_HEIGHT } from '../../styles/metrics'
import { createStylesHook, useColors } from '../../styles/theme'
import { Text } from '../controls/Text'
import { AlertIcon, SuccessIcon } from '../icons'

/** `danger` is only for an error that has no screen or sheet left to stay in. */
type ToastSeverity = 'ok' | 'danger'
type ShowToast = (message: string, tone?: ToastSeverity) => void

const DURATIONS_MS: Record<ToastSeverity, number> = { ok: 2400, danger: 7000 }

const ShowToastContext = createContext<ShowToast>(() => {
  throw new Error('ShowToastContext has no provider')
})

export function useShowToast(): ShowToast {
  return use(ShowToastContext)
}

export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const [toast, setToast] = useState<{ message: string; tone: ToastSeverity }>()
  const showToast = useCallback<ShowToast>(
    (message, tone = 'ok') => setToast({ message, tone }),
    [],
  )

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => setToast(undefined), DURATIONS_MS[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  const ToastIcon = toast?.tone === 'danger' ? AlertIcon : SuccessIcon
  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeIn.duration(150)}
          style={[styles.toast, { marginBottom: insets.bottom }]}
        >
          <ToastIcon size={18} color={colors[toast.tone]} />
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ShowToastContext>
  )
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    // Above both the tab bar and the transfer bar.
    bottom: 2 * PILL_BAR_HEIGHT + 36,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '88%',
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: 20,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
    boxShadow: colors.shadow,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}))
