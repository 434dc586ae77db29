import type {
  MailboxMessages,
  ShortcutCancellation,
  ShortcutMailbox,
  ShortcutRequest,
} from '../adapters/shortcutMailbox'
import { NoriaError } from '../lib/error'
import { throttleCalls } from '../lib/throttle'
import { getEndpointHost } from '../records/endpoint'
import type { Service } from '../service'
import type { Progress } from '../transfers/progress'
import { runShortcut } from './runShortcut'

const PROGRESS_INTERVAL_MS = 1000
/** At the deadline, a transfer that moved bytes this recently was too large, not stalled. */
const RECENT_PROGRESS_MS = 10_000

type RunningRequest = {
  controller: AbortController
  cancelReason?: ShortcutCancellation['reason']
  lastProgressAt: number
}

function explainCancellation(running: RunningRequest, error: NoriaError): NoriaError {
  if (running.cancelReason !== 'deadline') return error
  const wasMoving = Date.now() - running.lastProgressAt < RECENT_PROGRESS_MS
  const { code, hint } = new NoriaError(wasMoving ? 'deadline_exceeded' : 'timeout')
  return new NoriaError(code, { hint: [hint, error.hint].filter(Boolean).join(' ') || undefined })
}

function keepEndpointsPublished({ endpoints }: Service, mailbox: ShortcutMailbox): void {
  async function publishEndpoints(): Promise<void> {
    const choices = (await endpoints.listEndpoints()).map((endpoint) => ({
      id: endpoint.id,
      name: endpoint.name,
      host: getEndpointHost(endpoint),
    }))
    await mailbox.publishEndpoints(JSON.stringify(choices))
  }

  // After a failed read, Shortcuts keeps offering the last list that was published.
  const tryPublishEndpoints = (): void => void Promise.allSettled([publishEndpoints()])
  endpoints.addListener(tryPublishEndpoints)
  tryPublishEndpoints()
}

/** Serves the requests in `mailbox`, concurrently, for the life of the runtime. It needs no view. */
export async function startShortcutHost(service: Service, mailbox: ShortcutMailbox): Promise<void> {
  const runningRequests = new Map<string, RunningRequest>()

  async function serveRequest(sessionId: number, request: ShortcutRequest): Promise<void> {
    const running: RunningRequest = { controller: new AbortController(), lastProgressAt: -Infinity }
    runningRequests.set(request.id, running)
    const reportProgress = throttleCalls(PROGRESS_INTERVAL_MS, (progress: Progress) => {
      void mailbox.reportProgress(
        sessionId,
        request.id,
        progress.transferredBytes,
        progress.totalBytes,
      )
    })

    const reply = await runShortcut(service.runOperation, request, {
      signal: running.controller.signal,
      explainCancellation: (error) => explainCancellation(running, error),
      onProgress(progress) {
        if (progress.transferredBytes > 0) running.lastProgressAt = Date.now()
        reportProgress(progress)
      },
    })
    runningRequests.delete(request.id)
    await mailbox.finishRequest(sessionId, request.id, JSON.stringify(reply))
  }

  async function processMessages(sessionId: number): Promise<void> {
    const messages: MailboxMessages = JSON.parse(await mailbox.takeMessages(sessionId))
    for (const request of messages.requests) void serveRequest(sessionId, request)
    for (const { id, reason } of messages.cancellations) {
      const running = runningRequests.get(id)
      if (!running) continue
      running.cancelReason ??= reason
      running.controller.abort()
    }
  }

  keepEndpointsPublished(service, mailbox)
  const sessionId = await mailbox.attachSession()
  mailbox.addListener(() => void processMessages(sessionId))
  // Taking once after subscribing picks up every request whose event came too early.
  await processMessages(sessionId)
}
