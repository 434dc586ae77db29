import { createMemoryAppState, createMemoryNetwork } from '@noria/dev/memory/deviceAdapters'
import { waitForRetryConditions } from './retryConditions'

async function startOfflineWait() {
  jest.useFakeTimers()
  const network = createMemoryNetwork()
  network.setOffline(true)
  const onReady = jest.fn()
  void waitForRetryConditions(
    { network, appState: createMemoryAppState() },
    30_000,
    new AbortController().signal,
  ).then(onReady)
  await jest.advanceTimersByTimeAsync(29_000)
  expect(onReady).not.toHaveBeenCalled()
  return { network, onReady }
}

it('ends when the connection returns', async () => {
  const { network, onReady } = await startOfflineWait()
  network.setOffline(false)
  await jest.advanceTimersByTimeAsync(0)
  expect(onReady).toHaveBeenCalled()
})

it('ends at the timeout if the connection does not return', async () => {
  const { onReady } = await startOfflineWait()
  await jest.advanceTimersByTimeAsync(1000)
  expect(onReady).toHaveBeenCalled()
})
