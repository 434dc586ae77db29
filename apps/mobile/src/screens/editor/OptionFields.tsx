import type { EndpointForm } from '@noria/core/records/endpointForm'
import { type Acl, aclSchema } from '@noria/core/s3/acl'
import type { Provider } from '@noria/core/s3/providers'
import type { ReactElement } from 'react'
import { type UseFieldArrayReturn, useWatch } from 'react-hook-form'
import { useConfirmAcl } from '../../components/acl/aclChoices'
import { AclRow } from '../../components/acl/AclRow'
import { RoundButton } from '../../components/controls/RoundButton'
import { PickerRow } from '../../components/form/PickerRow'
import { ActionRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { TextField } from '../../components/form/TextField'
import { CloseIcon, PlusIcon } from '../../components/icons'
import { type EditorForm, setFormValues } from './useEndpointForm'

const ADDRESSING_CHOICES = [
  {
    value: 'path',
    label: 'Path',
    description: 'The bucket follows the host: host/bucket. Most self-hosted servers use this.',
  },
  {
    value: 'virtual',
    label: 'Virtual-hosted',
    description: 'The bucket is part of the host: bucket.host. Most cloud providers use this.',
  },
]

type Props = {
  form: EditorForm
  provider: Provider
  namedBuckets: UseFieldArrayReturn<EndpointForm, 'buckets'>
}

export function OptionFields({ form, provider, namedBuckets }: Props): ReactElement {
  const { control } = form
  const confirmAcl = useConfirmAcl()
  const [addressing = provider.addressing, defaultAcl] = useWatch({
    control,
    name: ['addressing', 'defaultAcl'],
  })

  async function setDefaultAcl(acl: Acl): Promise<void> {
    if (await confirmAcl('file', acl, 'Make new uploads public?'))
      setFormValues(form, { defaultAcl: acl })
  }

  return (
    <>
      <Section header="Options">
        <PickerRow
          label="Addressing style"
          choices={ADDRESSING_CHOICES}
          value={addressing}
          onConfirm={(value) => setFormValues(form, { addressing: value })}
        />
        <AclRow
          label="Default ACL"
          scope="file"
          provider={provider}
          value={aclSchema.parse(defaultAcl)}
          onConfirm={setDefaultAcl}
        />
      </Section>
      {namedBuckets.fields.map((field, index) => (
        <Section key={field.id}>
          <TextField
            control={control}
            name={`buckets.${index}.name`}
            label="Bucket name"
            placeholder="Required"
            trailing={
              <RoundButton
                label="Remove bucket name"
                icon={CloseIcon}
                variant="plain"
                onPress={() => namedBuckets.remove(index)}
              />
            }
          />
          <TextField
            control={control}
            name={`buckets.${index}.publicUrl`}
            label="Public base URL"
            placeholder="Optional"
            inputMode="url"
          />
        </Section>
      ))}
      <Section footer="For a key that cannot list buckets, or a bucket with its own domain for public links.">
        <ActionRow
          label="Name a bucket"
          icon={PlusIcon}
          tone="accent"
          onPress={() => namedBuckets.append({ name: '' })}
        />
      </Section>
    </>
  )
}
