import { randomBytes } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import net from 'node:net'
import { join } from 'node:path'
import tls from 'node:tls'
import { listenOnLoopback } from '../node/lifecycle'
import { OWNER_LOGIN } from '../testLogins'
import { loadServerCertificate } from './certificates'
import { findFreePort } from './ports'
import type { ProcessGroup } from './processGroup'

export const GARAGE_REGION = 'garage'

/** Garage has no TLS of its own. */
async function startTlsProxy(
  group: ProcessGroup,
  port: number,
  backendPort: number,
): Promise<void> {
  const proxy = tls.createServer(
    { ...(await loadServerCertificate()), noDelay: true },
    (client) => {
      const backend = net.connect({ host: '127.0.0.1', port: backendPort, noDelay: true })
      client.on('error', () => backend.destroy())
      backend.on('error', () => client.destroy())
      client.pipe(backend).pipe(client)
    },
  )
  await listenOnLoopback(proxy, port)
  group.addCleanup(() => proxy.close())
}

export async function launchGarage(group: ProcessGroup, port: number): Promise<void> {
  const apiPort = await findFreePort()
  const rpcAddress = `127.0.0.1:${await findFreePort()}`
  const configPath = join(group.directory, 'garage.toml')
  const config = `
    data_dir = "${group.directory}/data"
    metadata_dir = "${group.directory}/metadata"
    db_engine = "sqlite"
    replication_factor = 1
    rpc_bind_addr = "${rpcAddress}"
    rpc_public_addr = "${rpcAddress}"
    rpc_secret = "${randomBytes(32).toString('hex')}"
    s3_api = { api_bind_addr = "127.0.0.1:${apiPort}", root_domain = ".s3.localhost", s3_region = "${GARAGE_REGION}" }`
  await writeFile(configPath, config)
  group.env.GARAGE_CONFIG_FILE = configPath
  group.startProcess('garage', ['server'])

  const runGarage = (...args: string[]): Promise<string> => group.runCommand('garage', args)
  await group.waitUntilReady(() => runGarage('status'))
  const nodeId = (await runGarage('node', 'id', '--quiet')).replace(/@.*/s, '')
  await runGarage('layout', 'assign', '--zone=local', '--capacity=10G', nodeId)
  await runGarage('layout', 'apply', '--version=1')
  await runGarage(
    'key',
    'import',
    '--yes',
    '-n',
    'owner',
    OWNER_LOGIN.accessKeyId,
    OWNER_LOGIN.secretKey,
  )
  await runGarage('key', 'allow', '--create-bucket', 'owner')
  await startTlsProxy(group, port, apiPort)
}
