import type { EndpointWithSecret } from '@noria/core/records/endpointStore'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { FailureView, LoadingView } from '../../components/feedback/StatusView'
import { Screen } from '../../components/layout/Screen'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useService } from '../../hooks/useService'
import type { AppScreenProps } from '../../stacks/routes'
import { EndpointEditor } from './EndpointEditor'

function SavedEndpointEditor({ endpointId }: { endpointId: string }): ReactElement {
  const { endpoints } = useService()
  // Local state, not SWR, so that the secret does not outlive this screen in a cache.
  const [saved, setSaved] = useState<EndpointWithSecret>()
  const load = useAsyncAction(async () =>
    setSaved(await endpoints.getEndpointWithSecret(endpointId)),
  )
  const loadEndpoint = useEffectEvent(load.run)
  useEffect(() => void loadEndpoint(), [])

  if (saved) return <EndpointEditor saved={saved} />
  return (
    <Screen title="Edit endpoint" hasBackButton>
      {load.error ? <FailureView error={load.error} onRetry={load.run} /> : <LoadingView />}
    </Screen>
  )
}

export function EditorScreen({ route }: AppScreenProps<'Editor'>): ReactElement {
  const { endpointId } = route.params
  return endpointId === undefined ? (
    <EndpointEditor />
  ) : (
    <SavedEndpointEditor endpointId={endpointId} />
  )
}
