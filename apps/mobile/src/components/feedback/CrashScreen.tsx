import type { ReactElement } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useColors } from '../../styles/theme'
import { PillButton } from '../controls/PillButton'
import { StatusView } from './StatusView'

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollView style={{ backgroundColor: useColors().canvas }}>
      <SafeAreaView>
        <StatusView
          drawing="failure"
          title="This screen stopped working"
          message="Your endpoints are safe, and transfers carry on."
        >
          <PillButton label="Reload Noria" onPress={resetErrorBoundary} />
        </StatusView>
      </SafeAreaView>
    </ScrollView>
  )
}
