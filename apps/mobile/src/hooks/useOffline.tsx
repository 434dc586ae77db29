import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react'
import { useDevice } from './useService'

const OfflineContext = createContext(false)

export function OfflineProvider({ children }: PropsWithChildren): ReactElement {
  const { network } = useDevice()
  const [isOffline, setIsOffline] = useState(false)
  useEffect(() => network.addListener(setIsOffline), [network])
  return <OfflineContext value={isOffline}>{children}</OfflineContext>
}

export function useOffline(): boolean {
  return use(OfflineContext)
}
