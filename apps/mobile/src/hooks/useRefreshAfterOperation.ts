import type { OperationEvent } from '@noria/core/operations/reporting'
import { useEffect, useEffectEvent } from 'react'
import { useService } from './useService'

const DEBOUNCE_MS = 250

/** Calls `refresh` once after each burst of relevant operations, from the app or from shortcuts. */
export function useRefreshAfterOperation(
  isRelevant: (event: OperationEvent) => boolean,
  refresh: () => unknown,
): void {
  const service = useService()
  const isEventRelevant = useEffectEvent(isRelevant)
  const runRefresh = useEffectEvent(refresh)

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = service.addOperationListener((event) => {
      if (!isEventRelevant(event)) return
      clearTimeout(timer)
      timer = setTimeout(() => runRefresh(), DEBOUNCE_MS)
    })
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [service])
}
