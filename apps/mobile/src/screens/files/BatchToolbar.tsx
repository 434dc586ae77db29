import type { ObjectItem } from '@noria/core/s3/objectStore'
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { RoundButton } from '../../components/controls/RoundButton'
import { Text } from '../../components/controls/Text'
import { CloseIcon, DeleteIcon, DownloadIcon, SelectIcon } from '../../components/icons'
import { Dock, PillBar } from '../../components/layout/PillBar'
import { useAndroidBack } from '../../hooks/useAndroidBack'
import { useOffline } from '../../hooks/useOffline'
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics'
import type { FileActions } from './useFileActions'
import type { Selection } from './useSelection'

type Props = { objects: ObjectItem[]; selection: Selection; actions: FileActions }

/** Replaces the tab bar in selection mode. */
export function BatchToolbar({ objects, selection, actions }: Props): ReactElement {
  const { selectedObjects, selectKeys, endSelection } = selection
  const navigation = useNavigation()
  const isDisabled = useOffline() || selectedObjects.length === 0
  const isAllSelected = selectedObjects.length === objects.length
  useAndroidBack(true, endSelection)
  useFocusEffect(
    useCallback(() => {
      const tabs = navigation.getParent()
      tabs?.setOptions({ tabBarStyle: { display: 'none' } })
      return () => tabs?.setOptions({ tabBarStyle: undefined })
    }, [navigation]),
  )

  function downloadSelection(): void {
    actions.downloadFiles(selectedObjects)
    endSelection()
  }

  async function deleteSelection(): Promise<void> {
    if (await actions.deleteFiles(selectedObjects.map(({ key }) => key))) endSelection()
  }

  return (
    <Dock>
      <PillBar role="toolbar" aria-label="Selection" style={styles.bar}>
        <RoundButton
          label="Stop selecting"
          icon={CloseIcon}
          variant="plain"
          onPress={endSelection}
        />
        <Text
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.count}
        >{`${selectedObjects.length} selected`}</Text>
        <RoundButton
          label={isAllSelected ? 'Select none' : 'Select all'}
          icon={SelectIcon}
          onPress={() => selectKeys(isAllSelected ? [] : objects.map(({ key }) => key))}
        />
        <RoundButton
          label="Download selected"
          icon={DownloadIcon}
          isDisabled={isDisabled}
          onPress={downloadSelection}
        />
        <RoundButton
          label="Delete selected"
          icon={DeleteIcon}
          variant="destructive"
          isDisabled={isDisabled}
          onPress={deleteSelection}
        />
      </PillBar>
    </Dock>
  )
}

const styles = StyleSheet.create({ bar: { gap: 4, paddingHorizontal: 6 }, count: { flex: 1 } })
