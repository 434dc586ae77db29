import { zodResolver } from '@hookform/resolvers/zod'
import { newBucketInputSchema } from '@noria/core/operations/bucketOperations'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { Acl } from '@noria/core/s3/acl'
import { resolveProvider } from '@noria/core/s3/providerLookup'
import { type ReactElement, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useConfirmAcl } from '../../components/acl/aclChoices'
import { AclRow } from '../../components/acl/AclRow'
import { useShowToast } from '../../components/feedback/ToastHost'
import { Section } from '../../components/form/Section'
import { TextField } from '../../components/form/TextField'
import { SubmitButtons } from '../../components/sheets/SubmitButtons'
import { useService } from '../../hooks/useService'

export function NewBucketSheet({
  endpoint,
  onClose,
}: {
  endpoint: Endpoint
  onClose: () => void
}): ReactElement {
  const { runOperation } = useService()
  const showToast = useShowToast()
  const confirmAcl = useConfirmAcl()
  const [acl, setAcl] = useState<Acl>('private')
  const { control, handleSubmit } = useForm({
    defaultValues: { bucket: '' },
    resolver: zodResolver(newBucketInputSchema),
  })

  async function createBucket({ bucket }: { bucket: string }): Promise<void> {
    if (!(await confirmAcl('bucket', acl, 'Make this bucket public?'))) return
    await runOperation('createBucket', { bucket, acl }, { endpointId: endpoint.id })
    showToast('Bucket created')
    onClose()
  }

  return (
    <>
      <Section footer="3 to 63 lowercase letters, digits, dots and hyphens.">
        <TextField
          control={control}
          name="bucket"
          label="Bucket name"
          placeholder="trip-photos"
          returnKeyType="done"
        />
        <AclRow
          label="ACL"
          scope="bucket"
          provider={resolveProvider(endpoint)}
          value={acl}
          onConfirm={setAcl}
        />
      </Section>
      <SubmitButtons label="Create" onSubmit={handleSubmit(createBucket)} onCancel={onClose} />
    </>
  )
}
