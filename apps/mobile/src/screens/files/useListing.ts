import type { NoriaError } from '@noria/core/lib/error'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { ObjectItem, ObjectPage } from '@noria/core/s3/objectStore'
import { useEffect, useMemo } from 'react'
import useSWRInfinite from 'swr/infinite'
import { useRefreshAfterOperation } from '../../hooks/useRefreshAfterOperation'
import { useService } from '../../hooks/useService'

const PAGE_SIZE = 200

// The default comparison would hash every loaded page each time another is added.
const SWR_OPTIONS = { revalidateFirstPage: false, revalidateOnMount: true, compare: Object.is }

/** `prefix` is empty or ends in "/". */
export type DirectoryLocation = { endpoint: Endpoint; bucket: string; prefix: string }

/** A directory's prefix, or a file. */
export type ListingItem = string | ObjectItem

export type Listing = {
  /** Directories first. Undefined until the first page has loaded. */
  items: ListingItem[] | undefined
  objects: ObjectItem[]
  /** Whether an empty object named exactly `prefix` exists, as consoles create for a directory. */
  hasMarker: boolean
  hasMore: boolean
  isFetching: boolean
  error: NoriaError | undefined
  loadMore(): Promise<unknown>
  refresh(): Promise<unknown>
  /** Repeats whichever of the two failed. */
  retry(): Promise<unknown>
}

function mergePages(
  pages: ObjectPage[] | undefined,
  prefix: string,
): Pick<Listing, 'items' | 'objects' | 'hasMarker'> {
  const prefixes = new Set(pages?.flatMap((page) => page.prefixes))
  const listedObjects = pages?.flatMap((page) => page.objects) ?? []
  const objects = listedObjects.filter(({ key, size }) => key !== prefix || size > 0)
  return {
    items: pages && [...prefixes, ...objects],
    objects,
    hasMarker: objects.length < listedObjects.length,
  }
}

/** Lists the entries of a directory whose names start with `searchText`. */
export function useListing(
  { endpoint, bucket, prefix }: DirectoryLocation,
  searchText: string,
): Listing {
  const { runOperation } = useService()
  const input = { bucket, prefix: prefix + searchText, delimiter: '/', max: PAGE_SIZE } as const

  const {
    data: pages,
    error,
    isValidating,
    size,
    setSize,
    mutate,
  } = useSWRInfinite<ObjectPage, NoriaError>(
    (_index, previousPage: ObjectPage | null) => {
      const continuationToken = previousPage?.continuationToken
      if (previousPage && continuationToken === undefined) return null
      return { ...input, continuationToken, endpointId: endpoint.id, updatedAt: endpoint.updatedAt }
    },
    (pageInput: typeof input) => runOperation('listFiles', pageInput, { endpointId: endpoint.id }),
    SWR_OPTIONS,
  )

  // Otherwise the next visit would fetch every page that this one loaded.
  useEffect(() => () => void setSize(1), [setSize])

  const refresh = (): Promise<unknown> => mutate()
  useRefreshAfterOperation(
    (event) =>
      ['uploadFile', 'deleteFile', 'deleteBucket'].includes(event.action) &&
      event.bucket === bucket &&
      event.key.startsWith(prefix),
    refresh,
  )

  const pageCount = pages?.length ?? 0
  const loadMore = (): Promise<unknown> => setSize(pageCount + 1)
  return {
    ...useMemo(() => mergePages(pages, prefix), [pages, prefix]),
    hasMore: pages?.at(-1)?.continuationToken !== undefined,
    isFetching: isValidating,
    error,
    loadMore,
    refresh,
    retry: size > pageCount ? loadMore : refresh,
  }
}
