import type { NoriaError } from '@noria/core/lib/error'
import type { CurrentAcl } from '@noria/core/operations/aclOperations'
import type { AclTarget } from '@noria/core/operations/creationAcl'
import useSWR, { type SWRResponse } from 'swr'
import { useRefreshAfterOperation } from './useRefreshAfterOperation'
import { useService } from './useService'

const ACL_LABELS: Partial<Record<CurrentAcl, string>> = {
  custom: 'Custom grants',
  denied: 'This key may not read it',
  unsupported: 'Not reported by this provider',
}

export function formatCurrentAcl({ data, error }: SWRResponse<CurrentAcl, NoriaError>): string {
  if (error) return error.message
  return data ? (ACL_LABELS[data] ?? data) : 'Checking…'
}

export function useCurrentAcl(
  endpointId: string,
  { bucket, key }: AclTarget,
): SWRResponse<CurrentAcl, NoriaError> {
  const { runOperation } = useService()
  const response = useSWR(['acl', endpointId, bucket, key], () =>
    runOperation('getCurrentAcl', { bucket, key }, { endpointId }),
  )
  useRefreshAfterOperation(
    (event) =>
      ['setFileAcl', 'uploadFile'].includes(event.action) &&
      event.bucket === bucket &&
      event.key === key,
    () => response.mutate(),
  )
  return response
}
