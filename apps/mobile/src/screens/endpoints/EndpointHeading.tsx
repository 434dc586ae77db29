import { type Endpoint, getEndpointHost } from '@noria/core/records/endpoint'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/controls/Text'
import { type Icon, ServerIcon } from '../../components/icons'
import { IconTile } from '../../components/layout/IconTile'
import { useColors } from '../../styles/theme'

export function EndpointHeading({
  endpoint,
  trailingIcon: TrailingIcon,
}: {
  endpoint: Endpoint
  trailingIcon: Icon
}): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.heading}>
      <IconTile icon={ServerIcon} tone="accent" />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {endpoint.name}
        </Text>
        <Text variant="codeCaption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {getEndpointHost(endpoint)}
        </Text>
      </View>
      <TrailingIcon size={16} color={colors.muted} />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
})
