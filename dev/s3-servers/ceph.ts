import { randomUUID } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { GIB } from '@noria/core/lib/units'
import { GUEST_LOGIN, OWNER_LOGIN } from '../testLogins'
import { CERTIFICATE_PATHS } from './certificatePaths'
import { findFreePort } from './ports'
import type { ProcessGroup } from './processGroup'

type Cluster = { id: string; directory: string; monitorAddress: string; port: number }

/** One monitor and one in-memory OSD, without cluster authentication. */
function buildConfig({ id, directory, monitorAddress, port }: Cluster): string {
  const { cert, key } = CERTIFICATE_PATHS
  const options = {
    fsid: id,
    admin_socket: `${directory}/$name.asok`,
    auth_client_required: 'none',
    auth_cluster_required: 'none',
    auth_service_required: 'none',
    cluster_addr: '127.0.0.1',
    crash_dir: directory,
    log_file: `${directory}/$name.log`,
    memstore_device_bytes: 2 * GIB,
    mon_cluster_log_file: `${directory}/cluster.log`,
    mon_data: `${directory}/mon`,
    mon_data_avail_crit: 1,
    mon_host: monitorAddress,
    ms_bind_msgr1: false,
    ms_mon_client_mode: 'crc',
    osd_crush_chooseleaf_type: 0,
    osd_data: `${directory}/osd`,
    osd_objectstore: 'memstore',
    osd_pool_default_pg_autoscale_mode: 'off',
    osd_pool_default_pg_num: 1,
    osd_pool_default_pgp_num: 1,
    osd_pool_default_size: 1,
    paxos_min_wait: 0.01,
    paxos_propose_interval: 0.01,
    public_addr: '127.0.0.1',
    rgw_data: `${directory}/rgw`,
    rgw_dns_name: 's3.localhost',
    rgw_frontends: `beast ssl_endpoint=127.0.0.1:${port} ssl_certificate=${cert} ssl_private_key=${key} tcp_nodelay=1`,
    run_dir: directory,
  }
  const lines = Object.entries(options).map(([name, value]) => `${name} = ${value}`)
  return ['[global]', ...lines, '[mon]', `public_addr = ${monitorAddress}`, ''].join('\n')
}

export async function launchCeph(group: ProcessGroup, port: number): Promise<void> {
  const { directory } = group
  const cluster = {
    id: randomUUID(),
    directory,
    monitorAddress: `v2:127.0.0.1:${await findFreePort()}`,
    port,
  }
  const configPath = join(directory, 'ceph.conf')
  await writeFile(configPath, buildConfig(cluster))
  for (const name of ['mon', 'osd', 'rgw']) await mkdir(join(directory, name))
  group.env.CEPH_CONF = configPath

  await group.runCommand('monmaptool', [
    '--create',
    '--fsid',
    cluster.id,
    '--addv',
    'a',
    `[${cluster.monitorAddress}]`,
    'monmap',
  ])
  await group.runCommand('ceph-mon', ['--id=a', '--mkfs', '--monmap=monmap'])
  group.startProcess('ceph-mon', ['--id=a', '--foreground'])

  const osdId = randomUUID()
  await group.runCommand('ceph', ['osd', 'new', osdId])
  await group.runCommand('ceph-osd', ['--id=0', '--mkfs', `--osd-uuid=${osdId}`])
  group.startProcess('ceph-osd', ['--id=0', '--foreground'])

  for (const [name, login] of Object.entries({ owner: OWNER_LOGIN, guest: GUEST_LOGIN })) {
    await group.runCommand('radosgw-admin', [
      'user',
      'create',
      `--uid=${name}`,
      `--display-name=${name}`,
      '--caps=user-policy=*',
      `--access-key=${login.accessKeyId}`,
      `--secret=${login.secretKey}`,
    ])
  }
  group.startProcess('radosgw', ['--foreground', '--name=client.rgw'])
}
