import { type Endpoint, getEndpointHost } from '@noria/core/records/endpoint'
import type { ReactElement } from 'react'
import { Touchable } from '../../components/controls/Touchable'
import { ErrorNotice } from '../../components/feedback/Notice'
import { ChooseIcon } from '../../components/icons'
import { useDialogs } from '../../components/sheets/useDialogs'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useEndpoints } from '../../hooks/useRecords'
import { useService } from '../../hooks/useService'
import { GUTTER, PANEL_RADIUS } from '../../styles/metrics'
import { createStylesHook } from '../../styles/theme'
import { EndpointHeading } from '../endpoints/EndpointHeading'

export function EndpointSwitcher({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const styles = useStyles()
  const { settings } = useService()
  const { data: endpoints = [] } = useEndpoints()
  const { askToChoose } = useDialogs()
  const switchEndpoint = useAsyncAction(async () => {
    const choices = endpoints.map((item) => ({
      value: item.id,
      label: item.name,
      description: getEndpointHost(item),
    }))
    const browserEndpointId = await askToChoose('Choose an endpoint', choices, endpoint.id)
    if (browserEndpointId) await settings.updateSettings({ browserEndpointId })
  })

  return (
    <>
      <Touchable
        label={`Choose an endpoint, ${endpoint.name}, ${getEndpointHost(endpoint)}`}
        onPress={switchEndpoint.run}
        style={styles.switcher}
      >
        <EndpointHeading endpoint={endpoint} trailingIcon={ChooseIcon} />
      </Touchable>
      <ErrorNotice error={switchEndpoint.error} hasMargins />
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  switcher: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    borderRadius: PANEL_RADIUS,
    backgroundColor: colors.panel,
  },
}))
