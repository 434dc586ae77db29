import { zodResolver } from '@hookform/resolvers/zod'
import type { SourceFile } from '@noria/core/adapters/fileSystem'
import { planUploads, uploadDestinationSchema } from '@noria/core/operations/batches'
import type { TransferRequest } from '@noria/core/operations/transferQueue'
import { resolveProvider } from '@noria/core/s3/providerLookup'
import { type ReactElement, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useConfirmAcl } from '../../components/acl/aclChoices'
import { AclRow } from '../../components/acl/AclRow'
import { Text } from '../../components/controls/Text'
import { Section } from '../../components/form/Section'
import { TextField } from '../../components/form/TextField'
import { SubmitButtons } from '../../components/sheets/SubmitButtons'
import { useService } from '../../hooks/useService'
import { formatNames } from '../../lib/format'
import type { DirectoryLocation } from './useListing'
import { useResolveConflicts } from './useResolveConflicts'

type Props = DirectoryLocation & {
  files: SourceFile[]
  onClose: (requests?: TransferRequest[]) => void
}

export function UploadSheet({ endpoint, bucket, prefix, files, onClose }: Props): ReactElement {
  const service = useService()
  const confirmAcl = useConfirmAcl()
  const resolveConflicts = useResolveConflicts()
  const [acl, setAcl] = useState(endpoint.defaultAcl)
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { prefix },
    resolver: zodResolver(uploadDestinationSchema),
  })

  async function submitUploads(destination: { prefix: string }): Promise<void> {
    if (!(await confirmAcl('file', acl, 'Make this upload public?'))) return
    const location = { endpointId: endpoint.id, bucket }
    // Only typed text is cleaned. The open directory's prefix came from the server, and is exact.
    const keyPrefix = getValues('prefix') === prefix ? prefix : destination.prefix
    const uploads = await resolveConflicts(await planUploads(service, location, keyPrefix, files))
    if (uploads)
      onClose(
        uploads.map(({ file, key }) => ({ ...location, direction: 'upload', key, file, acl })),
      )
  }

  return (
    <>
      <Text tone="muted" numberOfLines={2}>
        {formatNames(files.map(({ name }) => name))}
      </Text>
      <Section footer="The prefix is the folder to upload into. A new one appears with its first file.">
        <TextField
          control={control}
          name="prefix"
          label="Key prefix"
          placeholder="Top of the bucket"
          returnKeyType="done"
        />
        <AclRow
          label="ACL"
          scope="file"
          provider={resolveProvider(endpoint)}
          value={acl}
          onConfirm={setAcl}
        />
      </Section>
      <SubmitButtons label="Upload" onSubmit={handleSubmit(submitUploads)} onCancel={onClose} />
    </>
  )
}
