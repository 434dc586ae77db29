import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '../../styles/colors'
import { useColors } from '../../styles/theme'
import type { Icon } from '../icons'

export function IconTile({ icon: TileIcon, tone }: { icon: Icon; tone: Tone }): ReactElement {
  const colors = useColors()
  const color = colors[tone]
  const backgroundColor = tone === 'onAccent' ? colors.accent : `${color}1f`
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <TileIcon size={18} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { width: 32, height: 32, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
})
