import { NoriaError } from '../lib/error'
import type { ListObjectsCall, ObjectPage, ObjectStore } from './objectStore'

const MAX_PAGE_COUNT = 2000

/** Adds `token` to `seenTokens`. Throws if following it would never end the listing. */
export function recordContinuationToken(seenTokens: Set<string>, token: string | undefined): void {
  if (token === undefined) return
  if (seenTokens.has(token) || seenTokens.size >= MAX_PAGE_COUNT) {
    throw new NoriaError('server_error', { hint: 'Its listing repeats and never ends.' })
  }
  seenTokens.add(token)
}

/** Follows short and empty pages until there are `maxKeys` entries or the listing ends. */
export async function listFullPage(store: ObjectStore, call: ListObjectsCall): Promise<ObjectPage> {
  const result: ObjectPage = { objects: [], prefixes: [] }
  const seenTokens = new Set<string>()
  let { continuationToken, maxKeys } = call
  recordContinuationToken(seenTokens, continuationToken)
  do {
    const page = await store.listObjects({ ...call, continuationToken, maxKeys })
    result.objects = result.objects.concat(page.objects)
    result.prefixes = result.prefixes.concat(page.prefixes)
    maxKeys -= page.objects.length + page.prefixes.length
    continuationToken = page.continuationToken
    recordContinuationToken(seenTokens, continuationToken)
  } while (continuationToken !== undefined && maxKeys > 0)
  return { ...result, continuationToken }
}
