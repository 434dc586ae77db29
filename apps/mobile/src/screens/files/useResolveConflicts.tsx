import type { PlannedUpload } from '@noria/core/operations/batches'
import { PillButton } from '../../components/controls/PillButton'
import { Text } from '../../components/controls/Text'
import { useOpenSheet } from '../../components/sheets/sheetContext'
import { ButtonStack } from '../../components/sheets/SubmitButtons'
import { formatNames } from '../../lib/format'

function describeConflicts(conflicts: PlannedUpload[]): string {
  const names = formatNames(conflicts.map(({ file }) => file.name))
  const verb = conflicts.length === 1 ? 'is' : 'are'
  const isCertain = conflicts.every(({ existence }) => existence === 'present')
  return isCertain
    ? `${names} ${verb} already here.`
    : `Noria could not check whether ${names} ${verb} already here.`
}

/** Returns a function that asks once about all taken keys, and resolves with undefined on Cancel. */
export function useResolveConflicts(): (
  uploads: PlannedUpload[],
) => Promise<PlannedUpload[] | undefined> {
  const openSheet = useOpenSheet()
  return async (uploads) => {
    const conflicts = uploads.filter(({ existence }) => existence !== 'absent')
    if (conflicts.length === 0) return uploads
    const renamedUploads = uploads.map((upload) =>
      upload.existence === 'absent' ? upload : { ...upload, key: upload.uniqueKey },
    )
    return openSheet<PlannedUpload[]>({
      title: conflicts.length === 1 ? 'Replace the file?' : `Replace ${conflicts.length} files?`,
      render: (close) => (
        <>
          <Text tone="muted">{`${describeConflicts(conflicts)} “Keep both” adds the time to the new name.`}</Text>
          <ButtonStack>
            <PillButton label="Keep both" onPress={() => close(renamedUploads)} />
            <PillButton label="Replace" variant="destructive" onPress={() => close(uploads)} />
            <PillButton label="Cancel" variant="secondary" onPress={close} />
          </ButtonStack>
        </>
      ),
    })
  }
}
