require('tsx/cjs')
const { startServer } = require('@noria/dev/s3-servers/startServer')
const stopServers = require('./stopServers')

module.exports = async function startServers() {
  const endpoints = {}
  globalThis.runningServers = []
  try {
    for (const name of ['minio', 'ceph', 'seaweedfs', 'garage', 'rclone']) {
      const server = await startServer(name)
      globalThis.runningServers.push(server)
      endpoints[name] = server.endpoint
    }
  } catch (error) {
    await stopServers()
    throw error
  }
  process.env.SERVER_ENDPOINTS = JSON.stringify(endpoints)
}
