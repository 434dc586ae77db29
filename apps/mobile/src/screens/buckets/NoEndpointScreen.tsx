import type { ReactElement } from 'react'
import { OfflineBanner } from '../../components/feedback/Notice'
import { Screen } from '../../components/layout/Screen'
import { ScrollContent } from '../../components/layout/ScrollContent'
import { NoEndpointsView } from '../endpoints/NoEndpointsView'

export function NoEndpointScreen(): ReactElement {
  return (
    <Screen title="Browser" subtitle="Your buckets and files">
      <OfflineBanner />
      <ScrollContent>
        <NoEndpointsView title="Nothing to browse yet" />
      </ScrollContent>
    </Screen>
  )
}
