import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '../../styles/colors'
import { GUTTER } from '../../styles/metrics'
import { createStylesHook } from '../../styles/theme'
import { Text } from '../controls/Text'
import { Touchable, type TouchableProps } from '../controls/Touchable'
import type { Icon } from '../icons'
import { IconTile } from './IconTile'

type Props = Partial<Omit<TouchableProps, 'children'>> & {
  icon: Icon
  iconTone: Tone
  title: string
  detail?: string
  timeText?: string
  /** Shown under the detail line. */
  children?: ReactNode
  /** A control of its own, outside the row's touch target. */
  trailing?: ReactNode
}

export function ItemRow({
  icon,
  iconTone,
  title,
  detail,
  children,
  trailing,
  timeText,
  onPress,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles()
  const content = (
    <>
      <IconTile icon={icon} tone={iconTone} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {timeText !== undefined && (
        <Text variant="caption" tone="muted" style={styles.time}>
          {timeText}
        </Text>
      )}
    </>
  )
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={detail ? `${title}, ${detail}` : title}
          style={styles.main}
          onPress={onPress}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
      <View style={styles.divider} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingLeft: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  time: { alignSelf: 'flex-start', marginTop: 2 },
  divider: {
    position: 'absolute',
    left: 60,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
}))
