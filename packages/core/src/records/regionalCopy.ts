import { getRegionalUrl } from '../s3/providerLookup'
import type { Endpoint } from './endpoint'
import { isSameEndpointName, MAX_ENDPOINT_NAME_LENGTH } from './endpointForm'
import type { EndpointStore } from './endpointStore'

function findUnusedName(endpoints: Endpoint[], baseName: string, region: string): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = ` (${region.slice(0, 20)})${copyNumber > 1 ? ` ${copyNumber}` : ''}`
    const name =
      Array.from(baseName)
        .slice(0, MAX_ENDPOINT_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix
    if (!endpoints.some((endpoint) => isSameEndpointName(endpoint.name, name))) return name
  }
}

/**
 * Returns a copy of the endpoint for `region`, saving one if none exists. The original is left
 * unchanged, because shortcuts for its other buckets depend on it.
 */
export async function getOrCreateRegionalCopy(
  store: EndpointStore,
  endpointId: string,
  region: string,
): Promise<Endpoint> {
  const original = await store.getEndpointWithSecret(endpointId)
  const endpoints = await store.listEndpoints()
  const url = getRegionalUrl(original.url, region)
  const existingCopy = endpoints.find(
    (endpoint) =>
      endpoint.url === url &&
      endpoint.region === region &&
      endpoint.accessKeyId === original.accessKeyId,
  )
  if (existingCopy) return existingCopy
  const name = findUnusedName(endpoints, original.name, region)
  return store.saveEndpoint({ ...original, name, url, region })
}
