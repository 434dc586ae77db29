import type { ShortcutMailbox } from '@noria/core/adapters/shortcutMailbox'
import { requireOptionalNativeModule } from 'expo'

/** The whole surface of app-intents/ShortcutBridge.swift. */
type ShortcutBridge = Omit<ShortcutMailbox, 'addListener'> & {
  addListener(eventName: 'onMessage', listener: () => void): { remove(): void }
}

/** Returns undefined on Android, which has no such module. */
export function loadShortcutMailbox(): ShortcutMailbox | undefined {
  const bridge = requireOptionalNativeModule<ShortcutBridge>('ShortcutBridge')
  if (!bridge) return undefined
  return {
    addListener(listener) {
      const subscription = bridge.addListener('onMessage', listener)
      return () => subscription.remove()
    },
    attachSession: () => bridge.attachSession(),
    takeMessages: (sessionId) => bridge.takeMessages(sessionId),
    reportProgress: (sessionId, requestId, transferredBytes, totalBytes) =>
      bridge.reportProgress(sessionId, requestId, transferredBytes, totalBytes),
    finishRequest: (sessionId, requestId, replyJson) =>
      bridge.finishRequest(sessionId, requestId, replyJson),
    publishEndpoints: (endpointsJson) => bridge.publishEndpoints(endpointsJson),
  }
}
