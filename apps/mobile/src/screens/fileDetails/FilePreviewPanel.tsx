import type { NoriaError } from '@noria/core/lib/error'
import type { FilePreview } from '@noria/core/operations/previewOperations'
import { Image } from 'expo-image'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import useSWRImmutable from 'swr/immutable'
import { Text } from '../../components/controls/Text'
import { RetryNotice } from '../../components/feedback/RetryNotice'
import { LoadingView } from '../../components/feedback/StatusView'
import { TextRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { useDevice, useService } from '../../hooks/useService'

const MAX_PREVIEW_LINES = 14

type Props = {
  endpointId: string
  file: { bucket: string; key: string; size: number; etag: string; contentType?: string }
}

function ImagePreview({ path }: { path: string }): ReactElement {
  const device = useDevice()
  const [uri] = useState(() => device.getFileUri(path))
  const [isUndecodable, setIsUndecodable] = useState(false)
  if (isUndecodable)
    return (
      <TextRow>
        <Text tone="muted">This image cannot be shown.</Text>
      </TextRow>
    )
  return (
    <Image
      accessibilityLabel="Preview"
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      onError={() => setIsUndecodable(true)}
      style={styles.image}
    />
  )
}

export function FilePreviewPanel({ endpointId, file }: Props): ReactElement {
  const { runOperation } = useService()
  const {
    data: preview,
    error,
    mutate,
  } = useSWRImmutable<FilePreview, NoriaError>(['preview', endpointId, file], () =>
    runOperation('getFilePreview', file, { endpointId }),
  )

  if (error) return <RetryNotice error={error} onRetry={mutate} />
  return (
    <Section>
      {!preview && <LoadingView />}
      {preview?.kind === 'image' && <ImagePreview key={preview.path} path={preview.path} />}
      {preview?.kind === 'text' && (
        <TextRow>
          <Text selectable variant="codeCaption" numberOfLines={MAX_PREVIEW_LINES}>
            {preview.text.trimEnd()}
          </Text>
        </TextRow>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ image: { width: '100%', aspectRatio: 3 / 2 } })
