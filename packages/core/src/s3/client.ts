import { createAclCalls } from './calls/aclCalls'
import { createBucketCalls } from './calls/bucketCalls'
import { createListingCalls } from './calls/listingCalls'
import { createMultipartCalls } from './calls/multipartCalls'
import { createObjectCalls } from './calls/objectCalls'
import { createIdleMonitor, type IdleMonitor } from './idleMonitor'
import type { StoreFactory } from './objectStore'
import { resolveProvider } from './providerLookup'
import { buildObjectUrl } from './request'
import { createTransport, type TransportAdapters } from './transport'

export function createS3StoreFactory(adapters: TransportAdapters): StoreFactory {
  const transferMonitorByUrl = new Map<string, IdleMonitor>()

  return (connection) => {
    const transferMonitor = transferMonitorByUrl.get(connection.url) ?? createIdleMonitor()
    transferMonitorByUrl.set(connection.url, transferMonitor)
    const transport = createTransport(connection, adapters, transferMonitor)
    const provider = resolveProvider(connection)
    return {
      ...createBucketCalls(transport, provider, connection.region),
      ...createListingCalls(transport),
      ...createObjectCalls(transport),
      ...createMultipartCalls(transport),
      ...createAclCalls(transport),
      getObjectUrl: (call) => buildObjectUrl(call, connection, adapters.crypto),
    }
  }
}
