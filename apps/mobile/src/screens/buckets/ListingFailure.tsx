import type { NoriaError } from '@noria/core/lib/error'
import type { Endpoint } from '@noria/core/records/endpoint'
import { getOrCreateRegionalCopy } from '@noria/core/records/regionalCopy'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { ErrorNotice } from '../../components/feedback/Notice'
import { FailureView, StatusView } from '../../components/feedback/StatusView'
import { useShowToast } from '../../components/feedback/ToastHost'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useOffline } from '../../hooks/useOffline'
import { useService } from '../../hooks/useService'

type Props = { endpoint: Endpoint; error: NoriaError; onRetry: () => unknown }

/** Replaces a list that could not be loaded. */
export function ListingFailure({ endpoint, error, onRetry }: Props): ReactElement {
  const { endpoints, settings } = useService()
  const navigation = useNavigation()
  const showToast = useShowToast()
  const isOffline = useOffline()
  const switchRegion = useAsyncAction(async (region: string) => {
    const copy = await getOrCreateRegionalCopy(endpoints, endpoint.id, region)
    await settings.updateSettings({ browserEndpointId: copy.id })
    showToast(`Now browsing ${copy.name}`)
  })

  if (isOffline)
    return (
      <StatusView
        drawing="failure"
        title="You are offline"
        message="Connect to a network, then try again."
      />
    )
  const { region } = error
  return (
    <FailureView error={error} onRetry={onRetry}>
      {region === undefined ? (
        <PillButton
          label="Edit endpoint"
          variant="secondary"
          onPress={() => navigation.navigate('Editor', { endpointId: endpoint.id })}
        />
      ) : (
        <PillButton
          label={`Copy endpoint for ${region}`}
          variant="secondary"
          onPress={() => switchRegion.run(region)}
        />
      )}
      <ErrorNotice error={switchRegion.error} />
    </FailureView>
  )
}
