import type {
  ShortcutCancellation,
  ShortcutMailbox,
  ShortcutReply,
  ShortcutRequest,
} from '@noria/core/adapters/shortcutMailbox'
import type { Progress } from '@noria/core/transfers/progress'
import mitt, { type Emitter } from 'mitt'

export type EndpointChoice = { id: string; name: string; host: string }

type MailboxEvents = { message: undefined; endpoints: undefined; progress: Progress }

/** Stands in for the Swift mailbox. The extra members are the side that an App Intent uses. */
export type MemoryMailbox = ShortcutMailbox & {
  events: Emitter<MailboxEvents>
  getEndpointChoices(): EndpointChoice[]
  submitRequest(request: Omit<ShortcutRequest, 'id'>): {
    reply: Promise<ShortcutReply>
    cancel(reason: ShortcutCancellation['reason']): void
  }
}

const INTERRUPTED_REPLY: ShortcutReply = {
  ok: false,
  code: 'interrupted',
  message: 'Interrupted. The operation may have completed.',
}
const CANCELLED_REPLY: ShortcutReply = { ok: false, code: 'cancelled', message: 'Cancelled' }

export function createMemoryMailbox(): MemoryMailbox {
  const events = mitt<MailboxEvents>()
  const queuedRequests = new Map<string, ShortcutRequest>()
  const resolvers = new Map<string, (reply: ShortcutReply) => void>()
  const cancellations: ShortcutCancellation[] = []
  let endpointChoices: EndpointChoice[] = []
  let currentSessionId = 0
  let requestCount = 0

  function settleRequest(id: string, reply: ShortcutReply): void {
    resolvers.get(id)?.(reply)
    resolvers.delete(id)
  }

  function cancelRequest(cancellation: ShortcutCancellation): void {
    if (queuedRequests.delete(cancellation.id))
      return settleRequest(cancellation.id, CANCELLED_REPLY)
    cancellations.push(cancellation)
    events.emit('message')
  }

  return {
    events,
    getEndpointChoices: () => endpointChoices,
    submitRequest(request) {
      const id = String(++requestCount)
      const reply = new Promise<ShortcutReply>((resolve) => resolvers.set(id, resolve))
      queuedRequests.set(id, { ...request, id })
      events.emit('message')
      return { reply, cancel: (reason) => cancelRequest({ id, reason }) }
    },
    addListener(listener) {
      events.on('message', listener)
      return () => events.off('message', listener)
    },
    async attachSession() {
      for (const id of resolvers.keys()) {
        if (!queuedRequests.has(id)) settleRequest(id, INTERRUPTED_REPLY)
      }
      return ++currentSessionId
    },
    async takeMessages(sessionId) {
      if (sessionId !== currentSessionId) return JSON.stringify({ requests: [], cancellations: [] })
      const requests = [...queuedRequests.values()]
      queuedRequests.clear()
      return JSON.stringify({ requests, cancellations: cancellations.splice(0) })
    },
    async reportProgress(_sessionId, _requestId, transferredBytes, totalBytes) {
      events.emit('progress', { transferredBytes, totalBytes })
    },
    async finishRequest(sessionId, requestId, replyJson) {
      if (sessionId === currentSessionId) settleRequest(requestId, JSON.parse(replyJson))
    },
    async publishEndpoints(endpointsJson) {
      endpointChoices = JSON.parse(endpointsJson)
      events.emit('endpoints')
    },
  }
}
