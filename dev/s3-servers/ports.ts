import { randomInt } from 'node:crypto'
import getPort, { portNumbers } from 'get-port'

/** Stays below the ephemeral range, where an outgoing connection could take the port before a server binds it. */
export function findFreePort(): Promise<number> {
  const firstPort = randomInt(20_000, 32_000)
  return getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + 100) })
}
