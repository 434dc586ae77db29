import { addAbortListener } from '@noria/core/lib/abort'
import { createShutdownSignal, exitWithError, requireFreePort } from '../node/lifecycle'
import { CERTIFICATE_PATHS } from './certificatePaths'
import { startServer } from './startServer'

async function runMinio(): Promise<void> {
  const shutdownSignal = createShutdownSignal()
  const { endpoint, stop } = await startServer('minio', await requireFreePort(9000))
  addAbortListener(shutdownSignal, () => void stop())
  console.log(`MinIO is running. Ctrl-C stops it and deletes its data.
Enter these in the Editor, or export them for "npm run -s shortcut":

export S3_URL=${endpoint.url}
export S3_ACCESS_KEY_ID=${endpoint.accessKeyId}
export S3_SECRET_KEY=${endpoint.secretKey}

Other clients need its CA: ${CERTIFICATE_PATHS.ca}`)
}

runMinio().catch(exitWithError)
