import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { DEFAULT_REGION } from '@noria/core/s3/providers'
import { createNodePlatform } from '../node/platform'
import { OWNER_LOGIN, type TestLogin } from '../testLogins'
import { launchCeph } from './ceph'
import { loadServerCertificate } from './certificates'
import { GARAGE_REGION, launchGarage } from './garage'
import { launchMinio } from './minio'
import { findFreePort } from './ports'
import { createProcessGroup, type ProcessGroup } from './processGroup'
import { launchRclone } from './rclone'
import { launchSeaweedFs } from './seaweedFs'

const LAUNCHERS = {
  minio: launchMinio,
  ceph: launchCeph,
  seaweedfs: launchSeaweedFs,
  garage: launchGarage,
  rclone: launchRclone,
}

export type ServerName = keyof typeof LAUNCHERS

export type ServerEndpoint = TestLogin & { url: string; region: string }

export type RunningServer = { endpoint: ServerEndpoint; stop(): Promise<void> }

/** Some servers list buckets before they can store, so readiness is a successful upload. */
async function waitUntilWritable(group: ProcessGroup, endpoint: ServerEndpoint): Promise<void> {
  const { openStore, fileSystem } = createNodePlatform(group.directory)
  const store = openStore({ ...endpoint, addressing: 'path', timeoutSec: 10 })
  const path = join(group.directory, 'probe')
  await writeFile(path, 'x')
  const body = { path, size: 1, md5: await fileSystem.computeMd5(path) }
  const target = { bucket: 'readiness-probe', key: 'probe' }

  await group.waitUntilReady(async () => {
    if ((await store.headBucket(target)) !== 'present') await store.createBucket(target)
    await store.putObject({ ...target, body, contentType: 'text/plain' })
  })
  await store.deleteObject(target)
  await store.deleteBucket(target)
}

/** Starts an empty server over TLS on loopback. Its data is deleted when it stops. */
export async function startServer(
  name: ServerName,
  requestedPort?: number,
): Promise<RunningServer> {
  await loadServerCertificate()
  const port = requestedPort ?? (await findFreePort())
  const region = name === 'garage' ? GARAGE_REGION : DEFAULT_REGION
  const endpoint = { ...OWNER_LOGIN, url: `https://127.0.0.1:${port}`, region }
  const group = createProcessGroup(name)
  try {
    await LAUNCHERS[name](group, port)
    await waitUntilWritable(group, endpoint)
  } catch (error) {
    await group.stop()
    throw error
  }
  return { endpoint, stop: group.stop }
}
