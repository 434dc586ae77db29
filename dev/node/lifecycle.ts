import { once } from 'node:events'
import { type AddressInfo, createServer, type Server } from 'node:net'

/** Aborts on Ctrl-C, termination or hang-up. npm forwards a second SIGINT, which is ignored. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController()
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort())
  return controller.signal
}

/** Returns the port, which the system chooses if `port` is 0. */
export async function listenOnLoopback(server: Server, port: number = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return (server.address() as AddressInfo).port
}

/** Returns the PORT variable or `defaultPort`, and throws if that port is taken. */
export async function requireFreePort(defaultPort: number): Promise<number> {
  const port = Number(process.env.PORT || defaultPort)
  for (const host of ['127.0.0.1', 'localhost']) {
    const probe = createServer().listen(port, host)
    await once(probe, 'listening').catch((cause: unknown) => {
      throw new Error(
        `Port ${port} is in use. Stop the program that holds it, or set PORT to another.`,
        { cause },
      )
    })
    await once(probe.close(), 'close')
  }
  return port
}

export function exitWithError(error: Error): never {
  console.error(error.message)
  process.exit(1)
}
