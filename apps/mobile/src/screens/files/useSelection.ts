import type { ObjectItem } from '@noria/core/s3/objectStore'
import { useState } from 'react'

export type Selection = {
  /** Undefined outside selection mode. */
  selectedKeys: ReadonlySet<string> | undefined
  /** The selected files that are still listed. */
  selectedObjects: ObjectItem[]
  selectKeys(keys: string[]): void
  toggleKey(key: string): void
  endSelection(): void
}

export function useSelection(objects: ObjectItem[]): Selection {
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>()
  return {
    selectedKeys,
    selectedObjects: selectedKeys ? objects.filter(({ key }) => selectedKeys.has(key)) : [],
    selectKeys: (keys) => setSelectedKeys(new Set(keys)),
    toggleKey: (key) =>
      setSelectedKeys((current) => {
        const next = new Set(current)
        if (!next.delete(key)) next.add(key)
        return next
      }),
    endSelection: () => setSelectedKeys(undefined),
  }
}
