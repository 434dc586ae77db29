import type { Unsubscribe } from './deviceState'

/**
 * The queue through which App Intents reach JavaScript. Only integers and strings cross it.
 * JavaScript pulls, because a native event is dropped while no runtime exists.
 */
export interface ShortcutMailbox {
  /** `listener` is called when `takeMessages` has something to return. */
  addListener(listener: () => void): Unsubscribe
  /** Starts a session, and fails every request that an older session had taken. */
  attachSession(): Promise<number>
  /** Moves queued requests to running, and returns a `MailboxMessages` as JSON. */
  takeMessages(sessionId: number): Promise<string>
  reportProgress(
    sessionId: number,
    requestId: string,
    transferredBytes: number,
    totalBytes: number,
  ): Promise<void>
  /** `replyJson` is a `ShortcutReply`. An unknown `requestId` or stale `sessionId` is ignored. */
  finishRequest(sessionId: number, requestId: string, replyJson: string): Promise<void>
  /** Replaces the Endpoint parameter's choices with an array of `{id, name, host}`. */
  publishEndpoints(endpointsJson: string): Promise<void>
}

export type ShortcutRequest = {
  id: string
  action: string
  endpointId: string
  /**
   * The parameters that the catalogue lists for `action`. A file is passed as its path, and may be
   * accompanied by `fileName` and `mimeType` when that path has a generated name.
   */
  params?: unknown
}

export type ShortcutCancellation = { id: string; reason: 'user' | 'deadline' }

export type MailboxMessages = { requests: ShortcutRequest[]; cancellations: ShortcutCancellation[] }

export type ShortcutReply =
  | { ok: true; value: unknown }
  | { ok: false; code: string; message: string }
