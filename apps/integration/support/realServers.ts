import { startTestApp } from './testApp'

export const SERVER_ENDPOINTS = JSON.parse(process.env.SERVER_ENDPOINTS)

export async function createAppWithBucket(serverName, endpointFields) {
  const app = await startTestApp({ ...SERVER_ENDPOINTS[serverName], ...endpointFields })
  return { app, bucket: await app.createBucket() }
}
