import { parseBucketPage } from '../listingParser'
import type { Bucket, ObjectStore } from '../objectStore'
import { recordContinuationToken } from '../pagination'
import type { Provider } from '../providers'
import { assertDeleted, assertEmptyResponse } from '../responseChecks'
import type { Transport } from '../transport'
import { escapeXmlText, XML_HEADERS, XML_NAMESPACE } from '../xml'

type BucketCalls = Pick<ObjectStore, 'listBuckets' | 'headBucket' | 'createBucket' | 'deleteBucket'>

function buildBucketConfiguration(provider: Provider, region: string): string | undefined {
  // AWS rejects us-east-1 as a constraint: it is the default.
  if (!provider.needsLocationConstraint || region === 'us-east-1') return undefined
  const constraint = `<LocationConstraint>${escapeXmlText(region)}</LocationConstraint>`
  return `<CreateBucketConfiguration xmlns="${XML_NAMESPACE}">${constraint}</CreateBucketConfiguration>`
}

export function createBucketCalls(
  transport: Transport,
  provider: Provider,
  region: string,
): BucketCalls {
  return {
    async listBuckets({ signal }) {
      const seenTokens = new Set<string>()
      let buckets: Bucket[] = []
      let continuationToken: string | undefined
      do {
        const query = {
          'max-buckets': provider.paginatesBuckets ? '1000' : undefined,
          'continuation-token': continuationToken,
        }
        const response = await transport.sendText({ method: 'GET', query, signal })
        const page = parseBucketPage(response.body)
        buckets = buckets.concat(page.buckets)
        continuationToken = page.continuationToken
        recordContinuationToken(seenTokens, continuationToken)
      } while (continuationToken !== undefined)
      return buckets
    },

    async headBucket({ bucket, signal }) {
      const { status } = await transport.sendUnchecked({ method: 'HEAD', bucket, signal })
      if (status === 404) return 'absent'
      return status === 200 ? 'present' : 'unknown'
    },

    async createBucket({ bucket, acl, signal }) {
      const body = buildBucketConfiguration(provider, region)
      const headers = body ? XML_HEADERS : undefined
      assertEmptyResponse(
        await transport.sendText({ method: 'PUT', bucket, acl, headers, body, signal }),
      )
    },

    async deleteBucket({ bucket, signal }) {
      assertDeleted(await transport.sendText({ method: 'DELETE', bucket, signal }))
    },
  }
}
