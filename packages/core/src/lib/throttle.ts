/**
 * Drops calls that follow the last delivered one within `intervalMs`. It uses no timer, because
 * timers may not run in a background launch.
 */
export function throttleCalls<Args extends unknown[]>(
  intervalMs: number,
  callback: (...args: Args) => void,
): (...args: Args) => void {
  let lastCallAt = -Infinity
  return (...args) => {
    const now = Date.now()
    if (now - lastCallAt < intervalMs) return
    lastCallAt = now
    callback(...args)
  }
}
