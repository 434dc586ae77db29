import type { NoriaError } from '@noria/core/lib/error'
import { getBaseName, getObjectMimeType } from '@noria/core/lib/fileNames'
import { throttleCalls } from '@noria/core/lib/throttle'
import { getPreviewKind } from '@noria/core/operations/previewOperations'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { ObjectHead, ObjectItem } from '@noria/core/s3/objectStore'
import { useNavigation } from '@react-navigation/native'
import prettyBytes from 'pretty-bytes'
import { type ReactElement, useState } from 'react'
import useSWR from 'swr'
import { RoundButton } from '../../components/controls/RoundButton'
import { OfflineBanner } from '../../components/feedback/Notice'
import { RetryNotice } from '../../components/feedback/RetryNotice'
import { CopyRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { DownloadIcon, MoreIcon } from '../../components/icons'
import { Screen } from '../../components/layout/Screen'
import { ScrollContent } from '../../components/layout/ScrollContent'
import { useDialogs } from '../../components/sheets/useDialogs'
import { formatCurrentAcl, useCurrentAcl } from '../../hooks/useCurrentAcl'
import { useOffline } from '../../hooks/useOffline'
import { useRefreshAfterOperation } from '../../hooks/useRefreshAfterOperation'
import { useService } from '../../hooks/useService'
import { pluralizeCount, formatDateTime } from '../../lib/format'
import { useFileActions } from '../files/useFileActions'
import { FilePreviewPanel } from './FilePreviewPanel'

const DOUBLE_TAP_MS = 600

type Props = { endpoint: Endpoint; bucket: string; object: ObjectItem }

function formatExactSize(size: number): string {
  return size < 1000
    ? pluralizeCount(size, 'byte')
    : `${prettyBytes(size)} (${pluralizeCount(size, 'byte')})`
}

export function FileDetailsScreen({ endpoint, bucket, object }: Props): ReactElement {
  const { key } = object
  const { runOperation } = useService()
  const navigation = useNavigation()
  const isOffline = useOffline()
  const { showMenu } = useDialogs()
  const actions = useFileActions(endpoint, bucket)
  // A small file arrives between the two taps of a double tap, so a busy flag would not catch it.
  const [downloadFiles] = useState(() => throttleCalls(DOUBLE_TAP_MS, actions.downloadFiles))
  const currentAcl = useCurrentAcl(endpoint.id, { bucket, key })
  const {
    data: head,
    error,
    mutate,
  } = useSWR<ObjectHead, NoriaError>(['head', endpoint.id, bucket, key], () =>
    runOperation('getFileHead', { bucket, key }, { endpointId: endpoint.id }),
  )
  useRefreshAfterOperation((event) => event.action === 'uploadFile' && event.key === key, mutate)

  // The listing's values show at once, and the HEAD response replaces them if the file has changed.
  const {
    size = object.size,
    etag = object.etag,
    lastModified = object.lastModified,
    contentType,
  } = head ?? {}
  const name = getBaseName(key)
  return (
    <Screen
      title={name}
      subtitle={bucket}
      hasBackButton
      actions={
        <>
          <RoundButton
            label="More"
            icon={MoreIcon}
            isDisabled={isOffline}
            onPress={() => showMenu(name, actions.buildMenuItems(object, navigation.goBack))}
          />
          <RoundButton
            label="Download"
            icon={DownloadIcon}
            variant="primary"
            isDisabled={isOffline}
            onPress={() => downloadFiles([{ ...object, size, etag }])}
          />
        </>
      }
    >
      <OfflineBanner />
      <ScrollContent>
        {error && (
          <RetryNotice error={error} onRetry={() => Promise.all([mutate(), currentAcl.mutate()])} />
        )}
        {head && getPreviewKind(key, size, contentType) !== 'none' && (
          <FilePreviewPanel
            endpointId={endpoint.id}
            file={{ bucket, key, size, etag, contentType }}
          />
        )}
        <Section>
          <CopyRow label="Key" value={key} isCode />
          <CopyRow label="Size" value={formatExactSize(size)} />
          <CopyRow label="Modified" value={formatDateTime(lastModified)} />
          <CopyRow label="Type" value={contentType ?? getObjectMimeType(key)} />
          <CopyRow label="ETag" value={etag} isCode />
          <CopyRow label="ACL" value={formatCurrentAcl(currentAcl)} />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
