import { createHash } from 'node:crypto'
import net from 'node:net'
import { pipeline, Transform } from 'node:stream'
import { listenOnLoopback } from '@noria/dev/node/lifecycle'
import { startProxy } from './proxy'

const FAULT_KINDS = ['drop', 'stall', 'truncate', 'corrupt']

/** Returns a function that yields a repeatable sequence of numbers from 0 to 1. */
function createRandom(seed) {
  let count = 0
  return () => createHash('md5').update(`${seed}:${count++}`).digest().readUInt32BE() / 2 ** 32
}

/** Passes `offset` bytes through, and then applies the fault. A shorter stream gets it at its end. */
function createFaultStream(kind, offset, onFault) {
  let remainingBytes = offset

  function applyFault(stream, rest, done) {
    remainingBytes = Infinity
    onFault(kind)
    if (kind === 'drop') stream.destroy()
    if (kind === 'truncate') stream.push(null)
    if (kind === 'corrupt')
      done(
        null,
        rest.map((byte, index) => (index === 0 ? byte ^ 1 : byte)),
      )
  }

  return new Transform({
    transform(chunk, _encoding, done) {
      if (chunk.length <= remainingBytes) {
        remainingBytes -= chunk.length
        return done(null, chunk)
      }
      this.push(chunk.subarray(0, remainingBytes))
      applyFault(this, chunk.subarray(remainingBytes), done)
    },
    flush(done) {
      if (remainingBytes === Infinity) done()
      else applyFault(this, Buffer.alloc(0), done)
    },
  })
}

/**
 * Injects faults at two levels: in the TCP stream under TLS, as a bad network does, and in HTTP
 * bodies, as a bad proxy does.
 */
export async function startFaultProxy(upstreamUrl, seed) {
  const random = createRandom(seed)
  const appliedFaults = []

  function drawFaults(kinds, maxOffset) {
    if (random() > 0.09) return []
    const kind = kinds[Math.floor(random() * kinds.length)]
    return [
      createFaultStream(kind, Math.floor(random() * maxOffset), (applied) =>
        appliedFaults.push(applied),
      ),
    ]
  }

  const httpProxy = await startProxy(upstreamUrl, {
    createFilters: ({ method, headers }) => ({
      request: drawFaults(FAULT_KINDS, Number(headers['content-length'] ?? 0)),
      // S3 has no checksum on responses, so only TLS, below, can detect a corrupted one.
      response: drawFaults(['drop', 'stall', 'truncate'], method === 'GET' ? 2 ** 20 : 200),
    }),
  })

  const sockets = []
  const tcpProxy = net.createServer((client) => {
    const upstream = net.connect(Number(new URL(httpProxy.url).port), '127.0.0.1')
    sockets.push(client, upstream)
    pipeline(client, ...drawFaults(FAULT_KINDS, 2 ** (8 + random() * 15)), upstream, () => {})
    pipeline(upstream, ...drawFaults(FAULT_KINDS, 2 ** (8 + random() * 15)), client, () => {})
  })

  return {
    url: `https://127.0.0.1:${await listenOnLoopback(tcpProxy)}`,
    appliedFaults,
    stop() {
      tcpProxy.close()
      for (const socket of sockets) socket.destroy()
      httpProxy.stop()
    },
  }
}
