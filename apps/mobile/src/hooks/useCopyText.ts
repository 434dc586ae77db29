import { useShowToast } from '../components/feedback/ToastHost'
import { useDevice } from './useService'

/** `label` names what was copied in the toast. */
export function useCopyText(): (text: string, label: string) => Promise<void> {
  const device = useDevice()
  const showToast = useShowToast()
  return (text, label) =>
    device.copyText(text).then(
      () => showToast(`${label} copied`),
      () => showToast('Could not copy', 'danger'),
    )
}
