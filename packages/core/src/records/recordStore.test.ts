import { createMemoryStorage } from '@noria/dev/memory/deviceAdapters'
import * as z from 'zod'
import { createRecordStore } from './recordStore'

function openRecord(storedText) {
  const items = new Map([['names', storedText]])
  const storage = createMemoryStorage(items)
  return {
    items,
    storage,
    record: createRecordStore({
      storage,
      key: 'names',
      schema: z.array(z.string()),
      createDefault: () => [],
    }),
  }
}

it.each(['', '{"version":1,"data":["a"', '{"version":1,"data":[7]}', '{"version":2,"data":[]}'])(
  'reports and keeps the unreadable record %j',
  async (text) => {
    const { items, record } = openRecord(text)
    await expect(record.updateValue(() => ['new'])).rejects.toMatchObject({
      code: 'record_unreadable',
    })
    expect(items.get('names')).toBe(text)
  },
)

it('reads again after a failed read', async () => {
  const { storage, record } = openRecord('{"version":1,"data":["a"]}')
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('locked'))
  await expect(record.readValue()).rejects.toMatchObject({ code: 'record_unreadable' })
  expect(await record.readValue()).toEqual(['a'])
})

it('keeps a copy of an unreadable record when the user starts over', async () => {
  const { items, record } = openRecord('damaged')
  await record.controls.archiveUnreadable()
  expect([...items.values()]).toEqual(['{"version":1,"data":[]}', 'damaged'])
})

it('does not start over if the record can be read after all', async () => {
  const { record } = openRecord('{"version":1,"data":["a"]}')
  await record.controls.archiveUnreadable()
  expect(await record.readValue()).toEqual(['a'])
})
