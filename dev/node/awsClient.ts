import { S3 } from '@aws-sdk/client-s3'
import type { ServerEndpoint } from '../s3-servers/startServer'
import { createAgent } from './httpsRequest'

process.env.AWS_EC2_METADATA_DISABLED = 'true'
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true'

/** A second opinion for tests, and a peer for the benchmark. The agent has the SDK's default limits. */
export function createAwsClient({ url, region, accessKeyId, secretKey }: ServerEndpoint): S3 {
  return new S3({
    endpoint: url,
    region,
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey: secretKey },
    // Older servers reject the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { httpsAgent: createAgent({ keepAlive: true, maxSockets: 50 }) },
  })
}
