import type { NoriaError } from '@noria/core/lib/error'
import { listAccessibleBuckets } from '@noria/core/operations/accessibleBuckets'
import type { OperationRunner } from '@noria/core/operations/runner'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { Bucket } from '@noria/core/s3/objectStore'
import useSWR, { type SWRResponse } from 'swr'
import { useRefreshAfterOperation } from '../../hooks/useRefreshAfterOperation'
import { useService } from '../../hooks/useService'

/** The buckets that the key can list, together with those that the endpoint names. */
async function loadBuckets(runOperation: OperationRunner, endpoint: Endpoint): Promise<Bucket[]> {
  const listed = await listAccessibleBuckets(runOperation, endpoint, { endpointId: endpoint.id })
  const unlisted = endpoint.buckets.filter(
    ({ name }) => !listed.some((bucket) => bucket.name === name),
  )
  return [...listed, ...unlisted].sort((left, right) => (left.name < right.name ? -1 : 1))
}

export function useBuckets(endpoint: Endpoint): SWRResponse<Bucket[], NoriaError> {
  const { runOperation } = useService()
  const response = useSWR(['buckets', endpoint.id, endpoint.updatedAt], () =>
    loadBuckets(runOperation, endpoint),
  )
  useRefreshAfterOperation(
    ({ endpointId, action }) =>
      endpointId === endpoint.id && ['createBucket', 'deleteBucket'].includes(action),
    () => response.mutate(),
  )
  return response
}
