import type { NoriaError } from '@noria/core/lib/error'
import type { PropsWithChildren, ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useColors } from '../../styles/theme'
import { PillButton } from '../controls/PillButton'
import { Text } from '../controls/Text'
import { Drawing } from '../drawings/Drawing'
import type { DrawingName } from '../drawings/paths'

type Props = PropsWithChildren<{ drawing: DrawingName; title: string; message?: string }>

/** Fills a screen that has nothing to list. `children` are its buttons. */
export function StatusView({ drawing, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.view}>
      <Drawing name={drawing} size={148} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

type FailureProps = PropsWithChildren<{ error: NoriaError; onRetry: () => unknown }>

export function FailureView({ error, onRetry, children }: FailureProps): ReactElement {
  const retry = useAsyncAction(onRetry)
  return (
    <StatusView drawing="failure" title={error.message} message={error.hint}>
      <PillButton label="Retry" isBusy={retry.isRunning} onPress={retry.run} />
      {children}
    </StatusView>
  )
}

export function LoadingView(): ReactElement {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().accent} style={styles.spinner} />
  )
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', paddingHorizontal: 28, paddingTop: '18%' },
  title: { marginTop: 20, textAlign: 'center' },
  message: { maxWidth: 320, marginTop: 6, textAlign: 'center' },
  buttons: { maxWidth: '100%', gap: 8, marginTop: 20 },
  spinner: { paddingVertical: 56 },
})
