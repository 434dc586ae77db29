import https from 'node:https'
import { listenOnLoopback } from '@noria/dev/node/lifecycle'
import { loadServerCertificate } from '@noria/dev/s3-servers/certificates'

export async function startHttpsServer(handleRequest, certificate) {
  const server = https.createServer(certificate ?? (await loadServerCertificate()), handleRequest)
  const port = await listenOnLoopback(server)
  return { url: `https://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() }
}
