import { getObjectMimeType } from '@noria/core/lib/fileNames'
import {
  ArchiveIcon,
  AudioIcon,
  FileIcon,
  type Icon,
  ImageIcon,
  TextFileIcon,
  VideoIcon,
} from '../../components/icons'

const ICONS_BY_MIME_TYPE: [RegExp, Icon][] = [
  [/^image\//, ImageIcon],
  [/^video\//, VideoIcon],
  [/^audio\//, AudioIcon],
  [/zip|x-tar|compressed|\.rar|x-xz/, ArchiveIcon],
  [/^text\/|json|xml|pdf|document/, TextFileIcon],
]

export function getFileIcon(key: string): Icon {
  const mimeType = getObjectMimeType(key)
  return ICONS_BY_MIME_TYPE.find(([pattern]) => pattern.test(mimeType))?.[1] ?? FileIcon
}
