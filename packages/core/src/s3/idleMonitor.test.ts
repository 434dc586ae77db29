import { MIB } from '../lib/units'
import { createIdleMonitor } from './idleMonitor'

beforeEach(() => jest.useFakeTimers())

function startRequest(monitor = createIdleMonitor(), sendBufferBytes = 0) {
  const request = {}
  monitor
    .runRequest({ timeoutMs: 5000, sendBufferBytes }, (signal, onProgress) => {
      Object.assign(request, { signal, onProgress })
      return new Promise(() => {})
    })
    .catch((error) => (request.errorCode = error.code))
  return request
}

it('times out and aborts a request that never settles', async () => {
  const request = startRequest()
  await jest.advanceTimersByTimeAsync(5500)
  expect([request.errorCode, request.signal.aborted]).toEqual(['timeout', true])
})

it('keeps a starved request alive while another one moves', async () => {
  const monitor = createIdleMonitor()
  const [moving, starved] = [startRequest(monitor), startRequest(monitor)]
  for (let count = 1; count <= 20; count++) {
    await jest.advanceTimersByTimeAsync(4000)
    moving.onProgress(count)
  }
  expect([moving.errorCode, starved.errorCode]).toEqual([undefined, undefined])
})

it('allows a full send buffer the time to drain at 2 Mbit/s', async () => {
  const request = startRequest(undefined, 4 * MIB)
  request.onProgress(8 * MIB)
  await jest.advanceTimersByTimeAsync(20_000)
  expect(request.errorCode).toBeUndefined()
  await jest.advanceTimersByTimeAsync(5000)
  expect(request.errorCode).toBe('timeout')
})

it('allows an upload that has been slow more time for its last bytes', async () => {
  const request = startRequest(undefined, 1)
  for (let count = 1; count <= 20; count++) {
    await jest.advanceTimersByTimeAsync(4000)
    request.onProgress(count)
  }
  await jest.advanceTimersByTimeAsync(24_000)
  expect(request.errorCode).toBeUndefined()
})

it('does not count the time that the app was suspended', async () => {
  const request = startRequest()
  jest.setSystemTime(Date.now() + 600_000)
  await jest.advanceTimersByTimeAsync(1000)
  expect(request.errorCode).toBeUndefined()
})
