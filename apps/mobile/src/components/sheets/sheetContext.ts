import { createContext, type ReactNode, use } from 'react'

export type SheetRequest<Result> = {
  title: string
  /** A form closes only through its own buttons, so that a stray tap loses nothing. */
  isForm?: boolean
  render: (close: (result?: Result) => void) => ReactNode
}

/** Resolves with what the sheet passed to `close`, or with undefined if it was dismissed. */
export type OpenSheet = <Result = never>(
  request: SheetRequest<Result>,
) => Promise<Result | undefined>

export const OpenSheetContext = createContext<OpenSheet>(() => {
  throw new Error('OpenSheetContext has no provider')
})

export const IsInSheetContext = createContext(false)

export function useOpenSheet(): OpenSheet {
  return use(OpenSheetContext)
}
