import { isActiveTransfer } from '@noria/core/operations/transferQueue'
import type { ReactElement } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { StatusView } from '../../components/feedback/StatusView'
import { List } from '../../components/layout/List'
import { Screen } from '../../components/layout/Screen'
import { summarizeTransfers } from '../../components/transfers/transferText'
import { useService } from '../../hooks/useService'
import { useTransfers } from '../../hooks/useTransfers'
import { TransferRow } from './TransferRow'

export function TransfersScreen(): ReactElement {
  const { transfers: queue } = useService()
  const transfers = useTransfers()
  const failedTransfers = transfers.filter(({ status }) => status === 'failed')
  const otherTransfers = transfers.filter(({ status }) => status !== 'failed')
  return (
    <Screen
      title="Transfers"
      subtitle={transfers.length > 0 ? summarizeTransfers(transfers) : undefined}
      hasBackButton
      actions={
        !transfers.every(isActiveTransfer) && (
          <PillButton
            label="Clear"
            variant="secondary"
            onPress={() => queue.removeTransfers(() => true)}
          />
        )
      }
    >
      <List
        data={[...failedTransfers, ...otherTransfers]}
        keyExtractor={(transfer) => transfer.id}
        renderItem={({ item }) => <TransferRow transfer={item} />}
        ListEmptyComponent={
          <StatusView
            drawing="ripples"
            title="Nothing is transferring"
            message="Finished transfers are listed in Activity."
          />
        }
      />
    </Screen>
  )
}
