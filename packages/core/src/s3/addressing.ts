import { encodePath } from './encoding'
import type { Connection } from './objectStore'

const DNS_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/

/** `path` is encoded. `host` includes any port other than 443. */
export type Address = { host: string; path: string }

export function isIpAddress(hostname: string): boolean {
  return /^\d+(\.\d+){3}$/.test(hostname) || hostname.startsWith('[')
}

export function resolveAddress(
  connection: Pick<Connection, 'url' | 'addressing'>,
  { bucket, key }: { bucket?: string; key?: string },
): Address {
  const { host, hostname, pathname } = new URL(connection.url)
  const basePath = pathname.replace(/\/$/, '')
  if (bucket === undefined) return { host, path: `${basePath}/` }

  // A wildcard certificate covers one DNS label, and an IP address has no subdomains.
  const isVirtualHosted =
    connection.addressing === 'virtual' && DNS_LABEL_PATTERN.test(bucket) && !isIpAddress(hostname)
  if (isVirtualHosted) {
    return { host: `${bucket}.${host}`, path: `${basePath}/${encodePath(key ?? '')}` }
  }
  const resource = key === undefined ? bucket : `${bucket}/${key}`
  return { host, path: `${basePath}/${encodePath(resource)}` }
}
