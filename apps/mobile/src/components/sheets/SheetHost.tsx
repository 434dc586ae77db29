import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { SheetContainer } from './SheetContainer'
import { OpenSheetContext, type SheetRequest } from './sheetContext'

type MountedSheet = {
  id: number
  title: string
  isForm?: boolean
  isClosing: boolean
  content: ReactNode
  onDismiss: () => void
}

/** Shows a stack of bottom sheets over `children`. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheets, setSheets] = useState<MountedSheet[]>([])
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const openTitles = useRef(new Set<string>())
  const nextId = useRef(0)

  const openSheet = useCallback(<Result,>({ title, isForm, render }: SheetRequest<Result>) => {
    return new Promise<Result | undefined>((resolve) => {
      // The second tap of a double tap asks for a sheet that is already open.
      if (openTitles.current.has(title)) return resolve(undefined)
      openTitles.current.add(title)
      const id = nextId.current++
      let isClosed = false

      function close(result?: Result): void {
        if (isClosed) return
        isClosed = true
        openTitles.current.delete(title)
        Keyboard.dismiss()
        setSheets((current) =>
          current.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
        )
        resolve(result)
      }

      Keyboard.dismiss()
      const sheet = {
        id,
        title,
        isForm,
        isClosing: false,
        content: render(close),
        onDismiss: () => close(),
      }
      setSheets((current) => [...current, sheet])
    })
  }, [])

  const removeSheet = useCallback(
    (id: number) => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
    [],
  )
  const topSheetId = sheets.filter((sheet) => !sheet.isClosing).pop()?.id

  return (
    <OpenSheetContext value={openSheet}>
      <View
        style={styles.background}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        importantForAccessibility={sheets.length > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {sheets.map(({ content, ...sheet }) => (
        <SheetContainer
          key={sheet.id}
          {...sheet}
          frame={frame}
          isTopmost={sheet.id === topSheetId}
          onClosed={removeSheet}
        >
          {content}
        </SheetContainer>
      ))}
    </OpenSheetContext>
  )
}

const styles = StyleSheet.create({ background: { flex: 1 } })
