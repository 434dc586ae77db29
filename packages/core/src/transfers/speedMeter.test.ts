import { createSpeedMeter } from './speedMeter'

it('measures the steady rate, and leaves out the burst at the start', () => {
  jest.useFakeTimers()
  const measureSpeed = createSpeedMeter()
  const speeds = [0, 1, 2, 3].map((second) => {
    jest.setSystemTime(second * 1000)
    return measureSpeed(second === 0 ? 0 : 50_000 + second * 1000)
  })
  expect(speeds).toEqual([undefined, undefined, 1000, 1000])
})
