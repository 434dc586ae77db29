import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useDialogs } from '../../components/sheets/useDialogs'

/** Asks before the screen is left with unsaved edits. Returns a function that leaves without asking. */
export function useLeaveGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation()
  const { askToConfirm } = useDialogs()
  const canLeave = useRef(false)

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    canLeave.current ||= await askToConfirm({
      title: 'Discard changes?',
      message: 'Your edits to this endpoint are not saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    })
    if (canLeave.current) navigation.dispatch(data.action)
  })

  return () => {
    canLeave.current = true
    if (navigation.isFocused()) navigation.goBack()
  }
}
