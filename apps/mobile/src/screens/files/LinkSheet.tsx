import type { LinkKind } from '@noria/core/operations/catalogue'
import { LINK_DURATIONS_SEC } from '@noria/core/operations/linkOperations'
import { type ReactElement, useState } from 'react'
import { PillButton } from '../../components/controls/PillButton'
import { ErrorNotice } from '../../components/feedback/Notice'
import { RadioRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { ButtonStack } from '../../components/sheets/SubmitButtons'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCopyText } from '../../hooks/useCopyText'
import { useDevice, useService } from '../../hooks/useService'

const LINK_OPTIONS = [
  { label: 'Signed for 1 hour', kind: 'signed', expiresSec: LINK_DURATIONS_SEC.hour },
  { label: 'Signed for 1 day', kind: 'signed', expiresSec: LINK_DURATIONS_SEC.day },
  { label: 'Signed for 7 days', kind: 'signed', expiresSec: LINK_DURATIONS_SEC.week },
  { label: 'Public', kind: 'public' },
] as const

const KIND_DESCRIPTIONS: Record<LinkKind, string> = {
  signed: 'Anyone with the link can download the file until it expires.',
  public: 'It never expires, but opens only if the file or its bucket is public.',
}

type Props = { endpointId: string; bucket: string; objectKey: string; onClose: () => void }

export function LinkSheet({ endpointId, bucket, objectKey, onClose }: Props): ReactElement {
  const { runOperation } = useService()
  const device = useDevice()
  const copyText = useCopyText()
  const [selected, setSelected] = useState<(typeof LINK_OPTIONS)[number]>(LINK_OPTIONS[0])
  const deliverLink = useAsyncAction(async (deliver: (url: string) => Promise<void>) => {
    await deliver(
      await runOperation('getFileLink', { bucket, key: objectKey, ...selected }, { endpointId }),
    )
    onClose()
  })

  return (
    <>
      <Section footer={KIND_DESCRIPTIONS[selected.kind]}>
        {LINK_OPTIONS.map((option) => (
          <RadioRow
            key={option.label}
            label={option.label}
            isSelected={option === selected}
            onPress={() => setSelected(option)}
          />
        ))}
      </Section>
      <ButtonStack>
        <ErrorNotice error={deliverLink.error} />
        <PillButton
          label="Copy link"
          isBusy={deliverLink.isRunning}
          onPress={() => deliverLink.run((url) => copyText(url, 'Link'))}
        />
        <PillButton
          label="Share link"
          variant="secondary"
          isDisabled={deliverLink.isRunning}
          onPress={() => deliverLink.run(device.shareLink)}
        />
      </ButtonStack>
    </>
  )
}
