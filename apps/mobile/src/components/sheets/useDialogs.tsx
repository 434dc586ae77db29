import { Text } from '../controls/Text'
import { useShowToast } from '../feedback/ToastHost'
import type { Choice } from '../form/ChoicePicker'
import { ActionRow, type ActionRowProps, RadioRow } from '../form/rows'
import { Section } from '../form/Section'
import { useOpenSheet } from './sheetContext'
import { SubmitButtons } from './SubmitButtons'

type Confirmation = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** Runs while the sheet is open. If it fails, the sheet stays and shows the error. */
  action?: () => Promise<unknown>
  successMessage?: string
}

type Dialogs = {
  /** Resolves with true once the user has confirmed and any `action` has succeeded. */
  askToConfirm(confirmation: Confirmation): Promise<boolean>
  askToChoose<Value extends string>(
    title: string,
    choices: Choice<Value>[],
    currentValue: Value,
  ): Promise<Value | undefined>
  /** Resolves once the chosen item's `onPress` has finished. */
  showMenu(title: string, items: ActionRowProps[]): Promise<void>
}

export function useDialogs(): Dialogs {
  const openSheet = useOpenSheet()
  const showToast = useShowToast()
  return {
    async askToConfirm({ title, message, confirmLabel, cancelLabel, action, successMessage }) {
      const isConfirmed = await openSheet<boolean>({
        title,
        render: (close) => (
          <>
            <Text tone="muted">{message}</Text>
            <SubmitButtons
              label={confirmLabel}
              cancelLabel={cancelLabel}
              variant="destructive"
              onCancel={close}
              onSubmit={async () => {
                await action?.()
                if (successMessage) showToast(successMessage)
                close(true)
              }}
            />
          </>
        ),
      })
      return isConfirmed ?? false
    },

    askToChoose: (title, choices, currentValue) =>
      openSheet<typeof currentValue>({
        title,
        render: (close) => (
          <Section>
            {choices.map(({ value, label, description }) => (
              <RadioRow
                key={value}
                label={label}
                detail={description}
                isSelected={value === currentValue}
                onPress={() => close(value)}
              />
            ))}
          </Section>
        ),
      }),

    async showMenu(title, items) {
      const chosenItem = await openSheet<ActionRowProps>({
        title,
        render: (close) => (
          <Section>
            {items.map((item) => (
              <ActionRow key={item.label} {...item} onPress={() => close(item)} />
            ))}
          </Section>
        ),
      })
      await chosenItem?.onPress()
    },
  }
}
