import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { OWNER_LOGIN } from '../testLogins'
import { CERTIFICATE_DIRECTORY } from './certificatePaths'
import type { ProcessGroup } from './processGroup'

export async function launchMinio(group: ProcessGroup, port: number): Promise<void> {
  await cp(CERTIFICATE_DIRECTORY, join(group.directory, 'certs'), { recursive: true })
  Object.assign(group.env, {
    MINIO_ROOT_USER: OWNER_LOGIN.accessKeyId,
    MINIO_ROOT_PASSWORD: OWNER_LOGIN.secretKey,
    MINIO_DOMAIN: 's3.localhost',
    MINIO_BROWSER: 'off',
    MINIO_CALLHOME_ENABLE: 'off',
    MINIO_UPDATE: 'off',
  })
  group.startProcess('minio', [
    'server',
    `--address=127.0.0.1:${port}`,
    '--certs-dir=certs',
    'data',
  ])
}
