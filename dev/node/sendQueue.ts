import { readFile } from 'node:fs/promises'
import type { ClientRequest } from 'node:http'
import type { Socket } from 'node:net'

const POLL_INTERVAL_MS = 1000

function formatPort(port: number | undefined): string {
  return (port ?? 0).toString(16).toUpperCase().padStart(4, '0')
}

async function readSendQueueLength(socket: Socket): Promise<string | undefined> {
  const table = await readFile(
    socket.remoteFamily === 'IPv6' ? '/proc/net/tcp6' : '/proc/net/tcp',
    'ascii',
  )
  const row = `:${formatPort(socket.localPort)} \\w+:${formatPort(socket.remotePort)} \\w+ (\\w+):`
  return new RegExp(row).exec(table)?.[1]
}

/**
 * Calls `onChange` while the kernel's send queue for `request` is draining. Linux accepts up to
 * 4 MB per socket at once, and on a slow link takes minutes to send it, with no event in Node.
 */
export function watchSendQueue(request: ClientRequest, onChange: () => void): void {
  if (process.platform !== 'linux') return
  let previousLength: string | undefined

  async function pollSendQueue(): Promise<void> {
    const length = request.socket ? await readSendQueueLength(request.socket) : undefined
    if (previousLength && length && length !== previousLength) onChange()
    previousLength = length
  }

  const timer = setInterval(() => void Promise.allSettled([pollSendQueue()]), POLL_INTERVAL_MS)
  request.on('close', () => clearInterval(timer))
}
