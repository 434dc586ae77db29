import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useBrowserEndpoint } from '../hooks/useRecords'
import { BucketsScreen } from '../screens/buckets/BucketsScreen'
import { NoEndpointScreen } from '../screens/buckets/NoEndpointScreen'
import { FileDetailsScreen } from '../screens/fileDetails/FileDetailsScreen'
import { FilesScreen } from '../screens/files/FilesScreen'
import type { BrowserRoutes } from './routes'

const Stack = createNativeStackNavigator<BrowserRoutes>()

export function BrowserNavigator(): ReactElement {
  const endpoint = useBrowserEndpoint()
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Buckets">
        {() =>
          endpoint ? <BucketsScreen key={endpoint.id} endpoint={endpoint} /> : <NoEndpointScreen />
        }
      </Stack.Screen>
      {endpoint && (
        // A change of `navigationKey` closes the screens of the previous endpoint.
        <Stack.Group navigationKey={endpoint.id}>
          <Stack.Screen name="Files" getId={({ params }) => `${params.bucket}/${params.prefix}`}>
            {({ route }) => <FilesScreen endpoint={endpoint} {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="FileDetails">
            {({ route }) => <FileDetailsScreen endpoint={endpoint} {...route.params} />}
          </Stack.Screen>
        </Stack.Group>
      )}
    </Stack.Navigator>
  )
}
