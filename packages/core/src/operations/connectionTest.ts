import { type NoriaError, toNoriaError } from '../lib/error'
import { type EndpointDraft, hasSameConnection, type TestStatus } from '../records/endpoint'
import type { Service } from '../service'
import { listAccessibleBuckets } from './accessibleBuckets'

type TestOutcome =
  | { kind: 'listedBuckets'; bucketCount: number }
  | { kind: 'openedBucket'; bucket: string }
  /** `needsBucket` means that the key may not list buckets, and the endpoint names none. */
  | { kind: 'failed'; error: NoriaError; needsBucket: boolean }

export type ConnectionTest = TestOutcome & { draft: EndpointDraft; status: TestStatus }

async function probeEndpoint(
  { runOperation }: Service,
  draft: EndpointDraft,
  endpointId: string,
): Promise<TestOutcome> {
  const options = { endpointId, draft }
  const bucket = draft.buckets[0]?.name
  try {
    const buckets = await listAccessibleBuckets(runOperation, draft, options)
    if (buckets.length > 0 || bucket === undefined)
      return { kind: 'listedBuckets', bucketCount: buckets.length }
    await runOperation('listFiles', { bucket, max: 1 }, options)
    return { kind: 'openedBucket', bucket }
  } catch (cause) {
    const error = toNoriaError(cause)
    return {
      kind: 'failed',
      error,
      needsBucket: bucket === undefined && error.code === 'access_denied',
    }
  }
}

/** Tests `draft`. The saved endpoint `endpointId` takes the result only if its values are the same. */
export async function testConnection(
  service: Service,
  draft: EndpointDraft,
  endpointId?: string,
): Promise<ConnectionTest> {
  const outcome = await probeEndpoint(service, draft, endpointId ?? '')
  const status: TestStatus = {
    lastTest: outcome.kind === 'failed' ? 'failed' : 'ok',
    lastTestAt: new Date().toISOString(),
  }
  if (endpointId !== undefined) {
    const saved = await service.endpoints.getEndpointWithSecret(endpointId)
    if (hasSameConnection(saved, draft)) await service.endpoints.setTestStatus(endpointId, status)
  }
  return { ...outcome, draft, status }
}
