import { StackActions, useNavigation } from '@react-navigation/native'
import { Fragment, type ReactElement, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Text } from '../../components/controls/Text'
import { Touchable } from '../../components/controls/Touchable'
import { ChevronIcon } from '../../components/icons'
import { useColors } from '../../styles/theme'
import type { DirectoryLocation } from './useListing'

/** Each segment is one screen of the Browser's stack, so choosing one pops back to it. */
export function PathBar({ endpoint, bucket, prefix }: DirectoryLocation): ReactElement {
  const colors = useColors()
  const navigation = useNavigation()
  const scrollView = useRef<ScrollView>(null)
  const ancestors = [endpoint.name, bucket, ...prefix.split('/').slice(0, -1)].map(
    (name) => name || '/',
  )
  const currentName = ancestors.pop()

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.segments}
    >
      {ancestors.map((name, depth) => (
        <Fragment key={depth}>
          <Touchable
            label={`Go to ${name}`}
            onPress={() =>
              navigation.isFocused() &&
              navigation.dispatch(StackActions.pop(ancestors.length - depth))
            }
            style={styles.segment}
          >
            <Text variant="label" tone="accent">
              {name}
            </Text>
          </Touchable>
          <ChevronIcon size={14} color={colors.muted} />
        </Fragment>
      ))}
      <Text variant="label" tone="muted">
        {currentName}
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  segments: { alignItems: 'center', gap: 4, paddingLeft: 2 },
  segment: { justifyContent: 'center', alignItems: 'center' },
})
