import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { OWNER_LOGIN } from '../testLogins'
import { CERTIFICATE_PATHS } from './certificatePaths'
import { findFreePort } from './ports'
import type { ProcessGroup } from './processGroup'

const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
]

/** Keeps the stock S3 behaviour, in which DeleteBucket also deletes the bucket's files. */
export async function launchSeaweedFs(group: ProcessGroup, port: number): Promise<void> {
  const credentials = [{ accessKey: OWNER_LOGIN.accessKeyId, secretKey: OWNER_LOGIN.secretKey }]
  const identities = [{ name: 'owner', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }]
  const configPath = join(group.directory, 'identities.json')
  await writeFile(configPath, JSON.stringify({ identities }))

  const flags: Record<string, string | number | boolean> = {
    dir: group.directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 2000,
    filer: true,
    'filer.localSocket': join(group.directory, 'filer.sock'),
    s3: true,
    's3.cert.file': CERTIFICATE_PATHS.cert,
    's3.config': configPath,
    's3.domainName': 's3.localhost',
    's3.key.file': CERTIFICATE_PATHS.key,
    's3.localSocket': join(group.directory, 's3.sock'),
    's3.port': port,
    's3.port.iceberg': 0,
  }
  for (const name of INTERNAL_PORT_FLAGS) flags[name] = await findFreePort()
  group.startProcess('weed', [
    'server',
    ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
  ])
}
