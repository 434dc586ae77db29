import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { RoundButton } from '../../components/controls/RoundButton'
import { PlusIcon } from '../../components/icons'
import { List } from '../../components/layout/List'
import { Screen } from '../../components/layout/Screen'
import { useEndpoints } from '../../hooks/useRecords'
import { EndpointCard } from './EndpointCard'
import { NoEndpointsView } from './NoEndpointsView'

export function EndpointsScreen(): ReactElement {
  const navigation = useNavigation()
  const { data: endpoints, mutate } = useEndpoints()
  return (
    <Screen
      title="Endpoints"
      subtitle="Where your files are stored"
      actions={
        <RoundButton
          label="New endpoint"
          icon={PlusIcon}
          variant="primary"
          onPress={() => navigation.navigate('Editor', {})}
        />
      }
    >
      <List
        data={endpoints}
        keyExtractor={(endpoint) => endpoint.id}
        // The key stops a recycled cell from passing its swiped-open state to another endpoint.
        renderItem={({ item }) => <EndpointCard key={item.id} endpoint={item} />}
        ListEmptyComponent={<NoEndpointsView title="No endpoints yet" />}
        onRefresh={mutate}
      />
    </Screen>
  )
}
