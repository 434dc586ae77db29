import { EventEmitter } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** The state behind every native double. `faults` switches on the failures that a test asks for. */
export const phone = {
  os: 'ios',
  cacheDirectory: mkdtempSync(join(tmpdir(), 'noria-phone-')),
  events: new EventEmitter().setMaxListeners(0),
}

export function addPhoneListener(eventName, listener) {
  phone.events.on(eventName, listener)
  return { remove: () => phone.events.off(eventName, listener) }
}

beforeEach(() => {
  Object.assign(phone, {
    faults: {},
    storage: new Map(),
    keychain: new Map(),
    httpCache: new Map(),
    pathByContentUri: new Map(),
    networkState: { type: 'WIFI', isConnected: true, isInternetReachable: true },
  })
})

afterAll(() => rmSync(phone.cacheDirectory, { recursive: true, force: true }))
