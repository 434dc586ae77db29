import type { ReactElement } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { getTint } from '../../styles/colors'
import { useColors } from '../../styles/theme'
import { type DrawingName, DRAWINGS } from './paths'

export function Drawing({ name, size }: { name: DrawingName; size: number }): ReactElement {
  const colors = useColors()
  const color = name === 'failure' ? colors.muted : colors.accent
  const { lines, solid, faintLines } = DRAWINGS[name]
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={getTint(color)} />
      <G fill="none" stroke={color} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={faintLines} opacity={0.45} />
        <Path d={lines} />
        <Path d={solid} fill={color} />
      </G>
    </Svg>
  )
}
