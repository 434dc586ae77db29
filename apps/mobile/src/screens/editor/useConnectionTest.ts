import { type ConnectionTest, testConnection } from '@noria/core/operations/connectionTest'
import {
  type EndpointDraft,
  hasSameConnection,
  type TestStatus,
} from '@noria/core/records/endpoint'
import { createEndpointFormSchema } from '@noria/core/records/endpointForm'
import type { EndpointWithSecret } from '@noria/core/records/endpointStore'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction'
import { useService } from '../../hooks/useService'
import type { EditorForm } from './useEndpointForm'

const formSchema = createEndpointFormSchema([])

/** `result` and `status` describe the values now in the form, not ones that were tested earlier. */
export type EditorTest = AsyncAction<[]> & {
  result: ConnectionTest | undefined
  status: TestStatus
}

export function useConnectionTest(
  form: EditorForm,
  saved: EndpointWithSecret | undefined,
  onNeedsBucket: () => void,
): EditorTest {
  const service = useService()
  const [lastResult, setLastResult] = useState<ConnectionTest>()
  const values = useWatch({ control: form.control })

  async function testDraft(draft: EndpointDraft): Promise<void> {
    Keyboard.dismiss()
    setLastResult(undefined)
    const test = await testConnection(service, draft, saved?.id)
    setLastResult(test)
    if (test.kind === 'failed' && test.needsBucket) onNeedsBucket()
  }

  const action = useAsyncAction(() => form.handleSubmit(testDraft)())
  // A half-typed name or bucket has no bearing on the connection.
  const current = formSchema.safeParse({ ...values, name: 'Unnamed', buckets: [] }).data
  const result =
    current && lastResult && hasSameConnection(current, lastResult.draft) ? lastResult : undefined
  const savedStatus = current && saved && hasSameConnection(current, saved) ? saved : undefined
  return { ...action, result, status: result?.status ?? savedStatus ?? { lastTest: 'untested' } }
}
