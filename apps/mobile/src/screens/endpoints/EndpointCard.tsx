import { type Endpoint, getEndpointHost } from '@noria/core/records/endpoint'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Text } from '../../components/controls/Text'
import { Touchable } from '../../components/controls/Touchable'
import { ChevronIcon, DeleteIcon } from '../../components/icons'
import { formatDayAndTime, joinLabel } from '../../lib/format'
import { GUTTER, PANEL_RADIUS } from '../../styles/metrics'
import { createStylesHook, useColors } from '../../styles/theme'
import { EndpointHeading } from './EndpointHeading'
import { TestStatusLabel } from './TestStatusLabel'
import { useDeleteEndpoint } from './useDeleteEndpoint'

export function EndpointCard({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const { id, name, region, lastTest, lastTestAt } = endpoint
  const styles = useStyles()
  const colors = useColors()
  const navigation = useNavigation()
  const deleteEndpoint = useDeleteEndpoint()
  const swipeable = useRef<SwipeableMethods>(null)
  // Lifting the finger after a swipe can also count as a press on the card.
  const isSwiped = useRef(false)

  function openEditor(): void {
    if (!isSwiped.current) navigation.navigate('Editor', { endpointId: id })
  }

  function confirmDelete(): void {
    swipeable.current?.close()
    void deleteEndpoint(endpoint)
  }

  function renderDeleteAction(): ReactElement {
    return (
      <Touchable label={`Delete ${name}`} onPress={confirmDelete} style={styles.deleteAction}>
        <DeleteIcon size={20} color={colors.onAccent} />
        <Text variant="label" tone="onAccent">
          Delete
        </Text>
      </Touchable>
    )
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.surface}
    >
      <Touchable
        label={joinLabel(
          name,
          getEndpointHost(endpoint),
          region,
          lastTest,
          lastTestAt && formatDayAndTime(lastTestAt),
        )}
        onPress={openEditor}
      >
        <EndpointHeading endpoint={endpoint} trailingIcon={ChevronIcon} />
        <View style={styles.footer}>
          <Text variant="codeCaption" tone="muted" style={styles.region}>
            {region}
          </Text>
          <TestStatusLabel lastTest={lastTest} lastTestAt={lastTestAt} />
        </View>
      </Touchable>
    </Swipeable>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { marginHorizontal: GUTTER, marginBottom: 10, borderRadius: PANEL_RADIUS },
  surface: { backgroundColor: colors.panel },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  region: { flexGrow: 1 },
  deleteAction: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.danger,
  },
}))
