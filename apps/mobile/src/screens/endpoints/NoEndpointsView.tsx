import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { LoadingView, StatusView } from '../../components/feedback/StatusView'
import { UnreadableRecordView } from '../../components/feedback/UnreadableRecordView'
import { useEndpoints } from '../../hooks/useRecords'

/** Explains why there is no endpoint to show: they are loading, unreadable, or not yet added. */
export function NoEndpointsView({ title }: { title: string }): ReactElement {
  const navigation = useNavigation()
  const { data: endpoints, error } = useEndpoints()
  if (error) return <UnreadableRecordView name="endpoints" error={error} />
  if (!endpoints) return <LoadingView />
  return (
    <StatusView
      drawing="wheel"
      title={title}
      message="Connect any S3-compatible storage to browse it here and use it in Shortcuts."
    >
      <PillButton label="Add endpoint" onPress={() => navigation.navigate('Editor', {})} />
    </StatusView>
  )
}
