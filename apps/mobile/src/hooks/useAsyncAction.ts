import { formatError, type NoriaError, toNoriaError } from '@noria/core/lib/error'
import { useEffect, useRef, useState } from 'react'
import { useShowToast } from '../components/feedback/ToastHost'

export type AsyncAction<Args extends unknown[]> = {
  /** Never rejects, and does nothing while an earlier call is still running. */
  run: (...args: Args) => Promise<void>
  isRunning: boolean
  error: NoriaError | undefined
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const showToast = useShowToast()
  const [isRunning, setIsRunning] = useState(false)
  const [error, setError] = useState<NoriaError>()
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLocked = useRef(false)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
    }
  }, [])

  async function run(...args: Args): Promise<void> {
    if (isLocked.current) return
    isLocked.current = true
    setIsRunning(true)
    setError(undefined)
    try {
      await action(...args)
    } catch (cause) {
      if (isMounted.current) setError(toNoriaError(cause))
      else showToast(formatError(toNoriaError(cause)), 'danger')
    } finally {
      isLocked.current = false
      setIsRunning(false)
    }
  }

  return { run, isRunning, error }
}
