import { getRegionalUrl } from '@noria/core/s3/providerLookup'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PillButton } from '../../components/controls/PillButton'
import { ErrorNotice } from '../../components/feedback/Notice'
import { GUTTER } from '../../styles/metrics'
import { createStylesHook } from '../../styles/theme'
import { TestStatusLabel } from '../endpoints/TestStatusLabel'
import { TestResult } from './TestResult'
import type { EditorTest } from './useConnectionTest'
import { type EditorForm, setFormValues } from './useEndpointForm'

/** Pinned under the form, so that the result is in view wherever the form is scrolled. */
export function TestPanel({ form, test }: { form: EditorForm; test: EditorTest }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { result } = test

  function retestInRegion(url: string, region: string): void {
    setFormValues(form, { region, url: getRegionalUrl(url, region) })
    void test.run()
  }

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      <ErrorNotice error={test.error} />
      {result && (
        <ScrollView alwaysBounceVertical={false}>
          <TestResult
            test={result}
            onUseRegion={(region) => retestInRegion(result.draft.url, region)}
          />
        </ScrollView>
      )}
      <View style={styles.controls}>
        <TestStatusLabel lastTest={test.status.lastTest} />
        <PillButton
          label="Test Connection"
          variant="secondary"
          isBusy={test.isRunning}
          onPress={test.run}
        />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    maxHeight: '45%',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
}))
