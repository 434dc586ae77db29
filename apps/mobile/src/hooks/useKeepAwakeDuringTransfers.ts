import { isActiveTransfer } from '@noria/core/operations/transferQueue'
import { useEffect, useSyncExternalStore } from 'react'
import { useDevice, useService } from './useService'

/** A locked phone suspends the app, and its transfers with it. */
export function useKeepAwakeDuringTransfers(): void {
  const { transfers } = useService()
  const device = useDevice()
  const isTransferring = useSyncExternalStore(transfers.addListener, () =>
    transfers.getTransfers().some(isActiveTransfer),
  )

  useEffect(() => {
    if (!isTransferring) return
    device.setKeepAwake(true)
    return () => device.setKeepAwake(false)
  }, [device, isTransferring])
}
