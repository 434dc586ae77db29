import { createPhoneApp } from '../../support/phone/phoneApp'
import { SERVER_ENDPOINTS } from '../../support/realServers'
import { describeStoreContract } from '../../support/storeContract'

for (const os of ['ios', 'android']) {
  describeStoreContract(`minio, through the ${os} adapters`, (fields) =>
    createPhoneApp(os, { ...SERVER_ENDPOINTS.minio, ...fields }),
  )
}
