import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { PillButton, type PillButtonProps } from '../controls/PillButton'
import { ErrorNotice } from '../feedback/Notice'

type Props = Pick<PillButtonProps, 'label' | 'variant'> & {
  cancelLabel?: string
  onSubmit: () => unknown
  onCancel: () => void
}

export function ButtonStack({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.buttons}>{children}</View>
}

/** The foot of a sheet. It runs `onSubmit` once at a time, and shows its error in the sheet. */
export function SubmitButtons({
  cancelLabel = 'Cancel',
  onSubmit,
  onCancel,
  ...button
}: Props): ReactElement {
  const submit = useAsyncAction(onSubmit)
  return (
    <ButtonStack>
      <ErrorNotice error={submit.error} />
      <PillButton {...button} isBusy={submit.isRunning} onPress={submit.run} />
      {/* A request that has been sent cannot be taken back, so "Cancel" would be untrue. */}
      <PillButton
        label={submit.isRunning || submit.error ? 'Close' : cancelLabel}
        variant="secondary"
        onPress={onCancel}
      />
    </ButtonStack>
  )
}

const styles = StyleSheet.create({ buttons: { gap: 8 } })
