import { hasErrorCode } from '../lib/error'
import type { Endpoint } from '../records/endpoint'
import type { Bucket } from '../s3/objectStore'
import type { OperationRunner, RunOptions } from './runner'

/** A denied listing counts as empty if `endpoint` names buckets, because those remain usable. */
export async function listAccessibleBuckets(
  runOperation: OperationRunner,
  endpoint: Pick<Endpoint, 'buckets'>,
  options: RunOptions,
): Promise<Bucket[]> {
  try {
    return await runOperation('listBuckets', {}, options)
  } catch (error) {
    if (endpoint.buckets.length > 0 && hasErrorCode(error, 'access_denied')) return []
    throw error
  }
}
