import * as z from 'zod'
import type { KeyValueAdapter } from '../adapters/storage'
import { createRecordStore, type RecordControls } from './recordStore'

export const MAX_ACTIVITY_ENTRIES = 200

const activityActionSchema = z.enum([
  'listBuckets',
  'createBucket',
  'deleteBucket',
  'listFiles',
  'uploadFile',
  'downloadFile',
  'deleteFile',
  'setBucketAcl',
  'setFileAcl',
])

const activityEntrySchema = z.object({
  id: z.string(),
  at: z.iso.datetime(),
  source: z.enum(['app', 'shortcut']),
  action: activityActionSchema,
  endpointId: z.string(),
  endpointName: z.string(),
  target: z.string(),
  result: z.enum(['success', 'error']),
  errorCode: z.string().optional(),
  errorMessage: z.string().optional(),
  errorHint: z.string().optional(),
  durationMs: z.number(),
})

export type ActivityEntry = z.infer<typeof activityEntrySchema>
export type ActivityAction = ActivityEntry['action']
export type OperationSource = ActivityEntry['source']

export type ActivityStore = RecordControls & {
  /** Returns the newest entry first. */
  listEntries(): Promise<ActivityEntry[]>
  /** Resolves once `entry` is in storage. */
  addEntry(entry: ActivityEntry): Promise<void>
  clearEntries(): Promise<void>
}

export function isActivityAction(name: string): name is ActivityAction {
  return activityActionSchema.safeParse(name).success
}

export function createActivityStore(storage: KeyValueAdapter): ActivityStore {
  const record = createRecordStore<ActivityEntry[]>({
    storage,
    key: 'noria.activity',
    schema: z.array(activityEntrySchema),
    createDefault: () => [],
  })
  // Entries that arrive during a write share the next write.
  const unwrittenEntries: ActivityEntry[] = []

  function prependUnwrittenEntries(entries: ActivityEntry[]): ActivityEntry[] {
    if (unwrittenEntries.length === 0) return entries
    return [...unwrittenEntries.splice(0), ...entries].slice(0, MAX_ACTIVITY_ENTRIES)
  }

  return {
    ...record.controls,
    listEntries: record.readValue,
    addEntry(entry) {
      unwrittenEntries.unshift(entry)
      return record.updateValue(prependUnwrittenEntries)
    },
    clearEntries: () => record.updateValue(() => []),
  }
}
