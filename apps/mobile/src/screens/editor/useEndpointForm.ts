import { zodResolver } from '@hookform/resolvers/zod'
import type { EndpointDraft } from '@noria/core/records/endpoint'
import { createEndpointFormSchema, type EndpointForm } from '@noria/core/records/endpointForm'
import type { EndpointWithSecret } from '@noria/core/records/endpointStore'
import { DEFAULT_REGION, GENERIC_PROVIDER } from '@noria/core/s3/providers'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useEndpoints } from '../../hooks/useRecords'

export type EditorForm = UseFormReturn<EndpointForm, unknown, EndpointDraft>

const BLANK_FORM: EndpointForm = {
  providerId: GENERIC_PROVIDER.id,
  name: '',
  url: '',
  region: DEFAULT_REGION,
  accessKeyId: '',
  secretKey: '',
  addressing: GENERIC_PROVIDER.addressing,
  defaultAcl: 'private',
  buckets: [],
}

export function useEndpointForm(saved: EndpointWithSecret | undefined): EditorForm {
  const { data: endpoints = [] } = useEndpoints()
  const takenNames = endpoints.filter(({ id }) => id !== saved?.id).map(({ name }) => name)
  return useForm({
    defaultValues: saved ?? BLANK_FORM,
    resolver: zodResolver(createEndpointFormSchema(takenNames)),
  })
}

export function setFormValues(form: EditorForm, values: Partial<EndpointForm>): void {
  for (const name of Object.keys(values) as (keyof EndpointForm)[]) {
    form.setValue(name, values[name], {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    })
  }
}
