import { parseObjectPage } from '../listingParser'
import type { ObjectStore } from '../objectStore'
import type { Transport } from '../transport'

export function createListingCalls(transport: Transport): Pick<ObjectStore, 'listObjects'> {
  return {
    async listObjects({ bucket, prefix, delimiter, maxKeys, continuationToken, signal }) {
      const query = {
        'list-type': '2',
        'encoding-type': 'url',
        'max-keys': String(maxKeys),
        'continuation-token': continuationToken,
        prefix: prefix || undefined,
        delimiter,
      }
      const response = await transport.sendText({ method: 'GET', bucket, query, signal })
      return parseObjectPage(response.body)
    },
  }
}
