import { createMemoryStorage } from '@noria/dev/memory/deviceAdapters'
import { createActivityStore } from './activity'

it('keeps the newest 200 entries', async () => {
  const activity = createActivityStore(createMemoryStorage())
  for (let id = 1; id <= 205; id++) await activity.addEntry({ id })
  const entries = await activity.listEntries()
  expect([entries.length, entries[0].id, entries.at(-1).id]).toEqual([200, 205, 6])
})
