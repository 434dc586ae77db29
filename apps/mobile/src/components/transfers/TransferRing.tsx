import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '../../styles/theme'

const RADIUS = 12
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
/** A full circle, drawn clockwise from the top. */
const RING_PATH = 'M16 4a12 12 0 0 1 0 24a12 12 0 0 1 0-24'

export function TransferRing({ ratio }: { ratio: number }): ReactElement {
  const colors = useColors()
  return (
    <View
      role="progressbar"
      aria-label="Transfer progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
    >
      <Svg width={32} height={32} fill="none" strokeWidth={3.5}>
        <Circle cx={16} cy={16} r={RADIUS} stroke={colors.hairline} />
        <Path
          d={RING_PATH}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  )
}
