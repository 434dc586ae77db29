import type { NoriaError } from '@noria/core/lib/error'
import type { ReactElement } from 'react'
import { useSWRConfig } from 'swr'
import type { RecordName } from '../../hooks/useRecords'
import { useService } from '../../hooks/useService'
import { PillButton } from '../controls/PillButton'
import { useDialogs } from '../sheets/useDialogs'
import { FailureView } from './StatusView'

export function UnreadableRecordView({
  name,
  error,
}: {
  name: RecordName
  error: NoriaError
}): ReactElement {
  const service = useService()
  const { mutate } = useSWRConfig()
  const { askToConfirm } = useDialogs()

  function confirmReset(): Promise<boolean> {
    return askToConfirm({
      title: `Start over with new ${name}?`,
      message: 'Noria keeps a copy of the unreadable data on this device, but stops using it.',
      confirmLabel: 'Start over',
      action: service[name].archiveUnreadable,
    })
  }

  return (
    <FailureView error={error} onRetry={() => mutate(name)}>
      <PillButton label="Start over" variant="secondary" onPress={confirmReset} />
    </FailureView>
  )
}
