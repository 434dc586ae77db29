import { join } from 'node:path'

export const CERTIFICATE_DIRECTORY = join(__dirname, '../.cache/certificates')

/** MinIO requires the names public.crt and private.key. */
export const CERTIFICATE_PATHS = {
  ca: join(CERTIFICATE_DIRECTORY, 'ca.crt'),
  cert: join(CERTIFICATE_DIRECTORY, 'public.crt'),
  key: join(CERTIFICATE_DIRECTORY, 'private.key'),
}
