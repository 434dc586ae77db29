import { ERROR_MESSAGES } from '@noria/core/lib/errorMessages'
import { type AclTarget, getSupportedAcls } from '@noria/core/operations/creationAcl'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { Acl } from '@noria/core/s3/acl'
import { resolveProvider } from '@noria/core/s3/providerLookup'
import { type ReactElement, useState } from 'react'
import { formatCurrentAcl, useCurrentAcl } from '../../hooks/useCurrentAcl'
import { useService } from '../../hooks/useService'
import { PillButton } from '../controls/PillButton'
import { Text } from '../controls/Text'
import { Notice } from '../feedback/Notice'
import { useShowToast } from '../feedback/ToastHost'
import { ChoicePicker } from '../form/ChoicePicker'
import { InfoIcon } from '../icons'
import { useOpenSheet } from '../sheets/sheetContext'
import { SubmitButtons } from '../sheets/SubmitButtons'
import { buildAclChoices, useConfirmAcl } from './aclChoices'

type Props = { endpoint: Endpoint; target: AclTarget; onClose: () => void }

function ChangeAclSheet({ endpoint, target, onClose }: Props): ReactElement {
  const { runOperation } = useService()
  const showToast = useShowToast()
  const confirmAcl = useConfirmAcl()
  const currentAcl = useCurrentAcl(endpoint.id, target)
  const [chosenAcl, setChosenAcl] = useState<Acl>()

  const { bucket, key } = target
  const scope = key === undefined ? 'bucket' : 'file'
  const provider = resolveProvider(endpoint)
  const supportedAcls = getSupportedAcls(provider, target)
  const acl =
    chosenAcl ?? supportedAcls.find((candidate) => candidate === currentAcl.data) ?? 'private'

  async function applyAcl(): Promise<void> {
    if (!(await confirmAcl(scope, acl, `Make this ${scope} public?`))) return
    const options = { endpointId: endpoint.id }
    if (key === undefined) await runOperation('setBucketAcl', { bucket, acl }, options)
    else await runOperation('setFileAcl', { bucket, key, acl }, options)
    showToast(`ACL set to ${acl}`)
    onClose()
  }

  if (supportedAcls.length === 0) {
    return (
      <>
        <Notice
          icon={InfoIcon}
          tone="warning"
          message={ERROR_MESSAGES.acl_unsupported.message}
          hint={`${provider.name} has no ${scope} ACLs. Change access with its own tools, or share a signed link.`}
        />
        <PillButton label="Close" variant="secondary" onPress={onClose} />
      </>
    )
  }
  return (
    <>
      <Text tone="muted">
        <Text variant="code">{key ?? bucket}</Text>
        {`\nCurrent ACL: ${formatCurrentAcl(currentAcl)}`}
      </Text>
      <ChoicePicker
        label="ACL"
        choices={buildAclChoices(scope, supportedAcls)}
        value={acl}
        onChange={setChosenAcl}
      />
      <SubmitButtons label="Confirm" onSubmit={applyAcl} onCancel={onClose} />
    </>
  )
}

export function useChangeAcl(endpoint: Endpoint): (target: AclTarget) => Promise<void> {
  const openSheet = useOpenSheet()
  return (target) =>
    openSheet({
      title: 'Change ACL',
      render: (close) => <ChangeAclSheet endpoint={endpoint} target={target} onClose={close} />,
    })
}
