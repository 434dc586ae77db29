import type { ActivityEntry, OperationSource } from '@noria/core/records/activity'
import type { ReactElement } from 'react'
import { ErrorNotice, Notice } from '../../components/feedback/Notice'
import { CopyRow, ValueRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { SuccessIcon } from '../../components/icons'
import { formatDateTime, formatDuration } from '../../lib/format'

export const SOURCE_NAMES: Record<OperationSource, string> = { app: 'App', shortcut: 'Shortcut' }

export function ActivityDetails({ entry }: { entry: ActivityEntry }): ReactElement {
  const facts = {
    Endpoint: entry.endpointName,
    Source: SOURCE_NAMES[entry.source],
    Time: formatDateTime(entry.at),
    Duration: formatDuration(entry.durationMs),
  }
  return (
    <>
      {entry.result === 'success' ? (
        <Notice icon={SuccessIcon} tone="ok" message="Success" />
      ) : (
        <ErrorNotice error={{ message: entry.errorMessage ?? 'Error', hint: entry.errorHint }} />
      )}
      <Section>
        {entry.target !== '' && <CopyRow label="Target" value={entry.target} isCode />}
        {Object.entries(facts).map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Section>
    </>
  )
}
