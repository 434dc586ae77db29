import type { ErrorText } from '@noria/core/lib/errorMessages'
import { type PropsWithChildren, type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useOffline } from '../../hooks/useOffline'
import { getTint, type Tone } from '../../styles/colors'
import { GUTTER, PANEL_RADIUS } from '../../styles/metrics'
import { useColors } from '../../styles/theme'
import { Text } from '../controls/Text'
import { AlertIcon, type Icon, OfflineIcon } from '../icons'

type Placement = PropsWithChildren<{ hasMargins?: boolean }>

export function Notice({
  icon: NoticeIcon,
  tone,
  message,
  hint,
  hasMargins,
  children,
}: Placement & ErrorText & { icon: Icon; tone: Tone }): ReactElement {
  const color = useColors()[tone]
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])
  return (
    <View
      style={[styles.notice, hasMargins && styles.margins, { backgroundColor: getTint(color) }]}
    >
      <View role="alert" style={styles.summary}>
        <NoticeIcon size={20} color={color} />
        <View style={styles.texts}>
          <Text variant="strong" tone={tone}>
            {message}
          </Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  )
}

export function ErrorNotice({
  error,
  ...placement
}: Placement & { error: ErrorText | undefined }): ReactElement | null {
  if (!error) return null
  return (
    <Notice
      icon={AlertIcon}
      tone="danger"
      message={error.message}
      hint={error.hint}
      {...placement}
    />
  )
}

export function OfflineBanner(): ReactElement | null {
  return useOffline() ? (
    <Notice icon={OfflineIcon} tone="warning" message="No connection" hasMargins />
  ) : null
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 12, borderRadius: PANEL_RADIUS },
  margins: { marginHorizontal: GUTTER, marginBottom: 8 },
  summary: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
})
