/** Parameters whose value is undefined are omitted. */
export type Query = Record<string, string | undefined>

/** Percent-encodes every character outside RFC 3986's unreserved set, as SigV4 requires. */
function encodeComponent(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  )
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeComponent).join('/')
}

/** Returns the canonical query string, which is both signed and sent. */
export function encodeQuery(query: Query): string {
  return Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : { name: encodeComponent(name), value }))
    .sort((left, right) => (left.name < right.name ? -1 : 1))
    .map(({ name, value }) => `${name}=${encodeComponent(value)}`)
    .join('&')
}

/** Removes the quotes, and the weak marker that a compressing proxy adds. */
export function unquoteEtag(etag: string | undefined): string | undefined {
  return etag?.replace(/^W\//, '').replace(/^"|"$/g, '') || undefined
}
