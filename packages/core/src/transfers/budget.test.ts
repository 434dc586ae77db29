import fc from 'fast-check'
import { createTransferBudget } from './budget'

const LIMITS = { maxRequests: 3, maxBodyBytes: 10, maxStagedBytes: 10 }
const buildClaim = (byteCount, transferSize = byteCount, signal) => ({
  byteCount,
  transferSize,
  signal,
})

it('never exceeds its limits, and runs every upload', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(10), { maxLength: 30 }), async (sizes) => {
      const budget = createTransferBudget(LIMITS)
      const inFlight = { requestCount: 0, byteCount: 0 }
      async function sendBody(size) {
        expect(++inFlight.requestCount).toBeLessThanOrEqual(LIMITS.maxRequests)
        expect((inFlight.byteCount += size)).toBeLessThanOrEqual(LIMITS.maxBodyBytes)
        await new Promise(setImmediate)
        inFlight.requestCount--
        inFlight.byteCount -= size
        return size
      }
      expect(
        await Promise.all(
          sizes.map((size) => budget.reserveUpload(buildClaim(size), () => sendBody(size))),
        ),
      ).toEqual(sizes)
    }),
    { seed: 5 },
  ))

it('lets a small transfer pass the waiting parts of a large one', async () => {
  const budget = createTransferBudget(LIMITS)
  for (let index = 0; index < 3; index++)
    void budget.reserveUpload(buildClaim(8, 800), () => new Promise(() => {}))
  expect(await budget.reserveUpload(buildClaim(2), async () => 'sent')).toBe('sent')
})

it('ends a wait at once on abort, and loses no capacity', async () => {
  const budget = createTransferBudget(LIMITS)
  const controller = new AbortController()
  await budget.reserveUpload(buildClaim(10), async () => {
    const waiting = budget.reserveUpload(buildClaim(10, 10, controller.signal), jest.fn())
    controller.abort()
    await expect(waiting).rejects.toMatchObject({ code: 'cancelled' })
  })
  expect(await budget.reserveUpload(buildClaim(10), async () => 'sent')).toBe('sent')
})
