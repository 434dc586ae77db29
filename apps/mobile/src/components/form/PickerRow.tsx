import { type ReactElement, useState } from 'react'
import { ChooseIcon } from '../icons'
import { useOpenSheet } from '../sheets/sheetContext'
import { SubmitButtons } from '../sheets/SubmitButtons'
import { type Choice, ChoicePicker } from './ChoicePicker'
import { ActionRow } from './rows'

type Props<Value extends string> = {
  label: string
  choices: Choice<Value>[]
  value: Value
  onConfirm: (value: Value) => unknown
}

function PickerSheet<Value extends string>({
  label,
  choices,
  value,
  onConfirm,
  onClose,
}: Props<Value> & { onClose: () => void }): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value)

  async function confirmValue(): Promise<void> {
    await onConfirm(selectedValue)
    onClose()
  }

  return (
    <>
      <ChoicePicker
        label={label}
        choices={choices}
        value={selectedValue}
        onChange={setSelectedValue}
      />
      <SubmitButtons label="Confirm" onSubmit={confirmValue} onCancel={onClose} />
    </>
  )
}

/** Opens the picker in a sheet. The wheel reports every row it passes, so only Confirm applies one. */
export function PickerRow<Value extends string>(props: Props<Value>): ReactElement {
  const { label, choices, value } = props
  const openSheet = useOpenSheet()
  return (
    <ActionRow
      label={label}
      value={choices.find((choice) => choice.value === value)?.label ?? value}
      trailingIcon={ChooseIcon}
      onPress={() =>
        openSheet({ title: label, render: (close) => <PickerSheet {...props} onClose={close} /> })
      }
    />
  )
}
