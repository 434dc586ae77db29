import { spawn } from 'node:child_process'
import { join } from 'node:path'
import { addAbortListener } from '@noria/core/lib/abort'
import {
  createShutdownSignal,
  exitWithError,
  listenOnLoopback,
  requireFreePort,
} from '../node/lifecycle'
import { loadServerCertificate } from '../s3-servers/certificates'
import { createRelayServer } from './relay'

async function runDevServer(): Promise<void> {
  const port = await requireFreePort(8081)
  const pageOrigin = `http://localhost:${port}`
  // Created now, so that the relay trusts a local server that starts later.
  await loadServerCertificate()
  const relayPort = await listenOnLoopback(createRelayServer(pageOrigin))

  const expoArgs = [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(port)]
  const bundler = spawn(process.execPath, expoArgs, {
    cwd: join(__dirname, '..'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      // Stops the CLI from advertising over Bonjour and installing a debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_RELAY_URL: `http://127.0.0.1:${relayPort}`,
    },
  })
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0))
  addAbortListener(createShutdownSignal(), () => bundler.kill())
  console.log(`Open ${pageOrigin} in a browser. The first load takes about half a minute.`)
}

runDevServer().catch(exitWithError)
