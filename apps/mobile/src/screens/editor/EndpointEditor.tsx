import type { EndpointDraft } from '@noria/core/records/endpoint'
import type { EndpointWithSecret } from '@noria/core/records/endpointStore'
import { getProviderById } from '@noria/core/s3/providerLookup'
import { type ReactElement, useRef } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { PillButton } from '../../components/controls/PillButton'
import { ErrorNotice } from '../../components/feedback/Notice'
import { useShowToast } from '../../components/feedback/ToastHost'
import { ActionRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { DeleteIcon } from '../../components/icons'
import { Screen } from '../../components/layout/Screen'
import { ScrollContent } from '../../components/layout/ScrollContent'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useService } from '../../hooks/useService'
import { useDeleteEndpoint } from '../endpoints/useDeleteEndpoint'
import { ConnectionFields } from './ConnectionFields'
import { OptionFields } from './OptionFields'
import { TestPanel } from './TestPanel'
import { useConnectionTest } from './useConnectionTest'
import { useEndpointForm } from './useEndpointForm'
import { useLeaveGuard } from './useLeaveGuard'

export function EndpointEditor({ saved }: { saved?: EndpointWithSecret }): ReactElement {
  const { endpoints } = useService()
  const showToast = useShowToast()
  const deleteEndpoint = useDeleteEndpoint()
  const form = useEndpointForm(saved)
  const provider = getProviderById(useWatch({ control: form.control, name: 'providerId' }))
  const namedBuckets = useFieldArray({ control: form.control, name: 'buckets' })
  const test = useConnectionTest(form, saved, () => namedBuckets.append({ name: '' }))
  const leaveEditor = useLeaveGuard(form.formState.isDirty)
  // The screen can still be tapped while it slides away.
  const hasSaved = useRef(false)

  async function saveDraft(draft: EndpointDraft): Promise<void> {
    if (hasSaved.current) return
    await endpoints.saveEndpoint(draft, { endpointId: saved?.id, testStatus: test.result?.status })
    hasSaved.current = true
    showToast('Endpoint saved')
    leaveEditor()
  }

  async function confirmDelete(endpoint: EndpointWithSecret): Promise<void> {
    if (await deleteEndpoint(endpoint)) leaveEditor()
  }

  const save = useAsyncAction(() => form.handleSubmit(saveDraft)())
  return (
    <Screen
      title={saved ? 'Edit endpoint' : 'New endpoint'}
      hasBackButton
      actions={<PillButton label="Save" isDisabled={save.isRunning} onPress={save.run} />}
    >
      <ErrorNotice error={save.error} hasMargins />
      <ScrollContent>
        <ConnectionFields form={form} provider={provider} />
        <OptionFields form={form} provider={provider} namedBuckets={namedBuckets} />
        {saved && (
          <Section>
            <ActionRow
              label="Delete"
              icon={DeleteIcon}
              tone="danger"
              onPress={() => confirmDelete(saved)}
            />
          </Section>
        )}
      </ScrollContent>
      <TestPanel form={form} test={test} />
    </Screen>
  )
}
