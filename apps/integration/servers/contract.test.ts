import { SERVER_ENDPOINTS } from '../support/realServers'
import { describeStoreContract } from '../support/storeContract'
import { startTestApp } from '../support/testApp'

for (const serverName of ['minio', 'ceph', 'seaweedfs', 'garage']) {
  const endpoint = SERVER_ENDPOINTS[serverName]
  // An IP address always gets path style.
  const url = endpoint.url.replace('127.0.0.1', 's3.localhost')
  for (const addressing of ['path', 'virtual']) {
    describeStoreContract(`${serverName}, ${addressing} style`, (fields) =>
      startTestApp({ ...endpoint, url, addressing, ...fields }),
    )
  }
}
