import type { NoriaError } from '@noria/core/lib/error'
import type { ReactElement } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useOffline } from '../../hooks/useOffline'
import { PillButton } from '../controls/PillButton'
import { ErrorNotice } from './Notice'

type Props = { error: NoriaError; onRetry: () => unknown; hasMargins?: boolean }

/** Reports a failed load beside content that is still shown. While offline, the banner says it all. */
export function RetryNotice({ error, onRetry, hasMargins }: Props): ReactElement | null {
  const retry = useAsyncAction(onRetry)
  if (useOffline()) return null
  return (
    <ErrorNotice error={error} hasMargins={hasMargins}>
      <PillButton label="Retry" variant="secondary" isBusy={retry.isRunning} onPress={retry.run} />
    </ErrorNotice>
  )
}
