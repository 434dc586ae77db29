import type { ReactElement } from 'react'
import { Pressable, StyleSheet, Switch, View } from 'react-native'
import { ControlRow } from '../../components/form/rows'
import { GUTTER } from '../../styles/metrics'
import { useColors } from '../../styles/theme'

type Props = { label: string; value: boolean; onChange: (value: boolean) => void }

/** The system switch is under 44 pt tall, so a tap on the rest of the row also toggles it. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={styles.label}>
        <ControlRow label={label} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.muted }}
        thumbColor="#ffffff"
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  label: { flex: 1 },
})
