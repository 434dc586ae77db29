import pMap from 'p-map'
import { runWithChildController, throwIfAborted } from './abort'

/**
 * Maps `items` concurrently. The first failure aborts the other tasks, and is thrown once they have
 * all settled, so the caller's cleanup never races a task that is still running.
 */
export function mapConcurrently<Item, Result>(
  items: readonly Item[],
  options: { concurrency: number; signal: AbortSignal | undefined },
  task: (item: Item, index: number, signal: AbortSignal) => Promise<Result>,
): Promise<Result[]> {
  return runWithChildController(options.signal, async (controller) => {
    const results: Result[] = []
    const errors: unknown[] = []

    async function runTask(item: Item, index: number): Promise<void> {
      if (controller.signal.aborted) return
      try {
        results[index] = await task(item, index, controller.signal)
      } catch (error) {
        errors.push(error)
        controller.abort()
      }
    }

    await pMap(items, runTask, { concurrency: options.concurrency })
    if (errors.length > 0) throw errors[0]
    throwIfAborted(controller.signal)
    return results
  })
}
