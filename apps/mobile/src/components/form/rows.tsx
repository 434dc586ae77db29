import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCopyText } from '../../hooks/useCopyText'
import type { Tone } from '../../styles/colors'
import { GUTTER } from '../../styles/metrics'
import { useColors } from '../../styles/theme'
import { Text } from '../controls/Text'
import { Touchable } from '../controls/Touchable'
import { CheckIcon, CopyIcon, type Icon } from '../icons'

export type ActionRowProps = {
  label: string
  onPress: () => unknown
  value?: string
  icon?: Icon
  trailingIcon?: Icon
  tone?: Tone
  isDisabled?: boolean
}

export function ActionRow(props: ActionRowProps): ReactElement {
  const { label, value, icon: LeadingIcon, trailingIcon: TrailingIcon, tone = 'text' } = props
  const colors = useColors()
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={styles.row}
    >
      {LeadingIcon && <LeadingIcon size={20} color={colors[tone === 'text' ? 'accent' : tone]} />}
      <View style={styles.wrappingLine}>
        <Text tone={tone} style={styles.shrinking}>
          {label}
        </Text>
        {value !== undefined && (
          <Text tone="muted" style={styles.shrinking}>
            {value}
          </Text>
        )}
      </View>
      {TrailingIcon && <TrailingIcon size={16} color={colors.muted} />}
    </Touchable>
  )
}

type RadioRowProps = { label: string; detail?: string; isSelected: boolean; onPress: () => void }

export function RadioRow({ label, detail, isSelected, onPress }: RadioRowProps): ReactElement {
  const colors = useColors()
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.stack}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {isSelected && <CheckIcon size={20} color={colors.accent} />}
    </Touchable>
  )
}

/** A label with a control at its right. */
export function ControlRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={[styles.row, styles.controlRow]}>
      <View style={styles.wrappingLine}>
        <Text style={styles.shrinking}>{label}</Text>
        {children}
      </View>
    </View>
  )
}

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <ControlRow label={label}>
      <Text tone="muted" style={styles.shrinking}>
        {value}
      </Text>
    </ControlRow>
  )
}

export function TextRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.stack}>{children}</View>
    </View>
  )
}

export function CopyRow({
  label,
  value,
  isCode,
}: {
  label: string
  value: string
  isCode?: boolean
}): ReactElement {
  const colors = useColors()
  const copyText = useCopyText()
  return (
    <Touchable
      label={`Copy ${label}, ${value}`}
      onPress={() => copyText(value, label)}
      style={styles.row}
    >
      <View style={styles.stack}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant={isCode ? 'code' : 'body'}>{value}</Text>
      </View>
      <CopyIcon size={16} color={colors.muted} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  controlRow: { paddingVertical: 4 },
  wrappingLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinking: { flexShrink: 1 },
  stack: { flex: 1, gap: 2 },
})
