import { formatError } from '@noria/core/lib/error'
import { getBaseName } from '@noria/core/lib/fileNames'
import {
  isActiveTransfer,
  isRetryableTransfer,
  type Transfer,
} from '@noria/core/operations/transferQueue'
import { memo, type ReactElement } from 'react'
import { RoundButton } from '../../components/controls/RoundButton'
import { Text } from '../../components/controls/Text'
import {
  AlertIcon,
  CheckIcon,
  CloseIcon,
  DownloadIcon,
  RetryIcon,
  ShareIcon,
  UploadIcon,
} from '../../components/icons'
import { ItemRow } from '../../components/layout/ItemRow'
import { describeTransfer } from '../../components/transfers/transferText'
import { useService } from '../../hooks/useService'
import { useTransferActions } from '../../hooks/useTransfers'

export const TransferRow = memo(function TransferRow({
  transfer,
}: {
  transfer: Transfer
}): ReactElement {
  const { id, status, request, error, downloadedFile } = transfer
  const { transfers: queue } = useService()
  const { retryTransfers, shareDownloads } = useTransferActions()
  const name = getBaseName(request.key)
  const texts = { title: name, detail: describeTransfer(transfer) }

  if (isActiveTransfer(transfer)) {
    return (
      <ItemRow
        {...texts}
        icon={request.direction === 'upload' ? UploadIcon : DownloadIcon}
        iconTone={status === 'running' ? 'accent' : 'muted'}
        trailing={
          <RoundButton
            label={`Cancel ${name}`}
            icon={CloseIcon}
            variant="plain"
            onPress={() => queue.cancelTransfer(id)}
          />
        }
      />
    )
  }
  if (isRetryableTransfer(transfer)) {
    const explanation = error && (status === 'failed' ? formatError(error) : error.hint)
    return (
      <ItemRow
        {...texts}
        icon={AlertIcon}
        iconTone={status === 'failed' ? 'danger' : 'muted'}
        trailing={
          <RoundButton
            label={`Retry ${name}`}
            icon={RetryIcon}
            onPress={() => retryTransfers([transfer])}
          />
        }
      >
        {explanation !== undefined && (
          <Text variant="caption" tone="danger">
            {explanation}
          </Text>
        )}
      </ItemRow>
    )
  }
  return (
    <ItemRow
      {...texts}
      icon={CheckIcon}
      iconTone="ok"
      trailing={
        downloadedFile && (
          <RoundButton
            label={`Share ${name}`}
            icon={ShareIcon}
            onPress={() => shareDownloads([transfer])}
          />
        )
      }
    />
  )
})
