import * as z from 'zod'
import { trimPastedText } from '../lib/pastedText'
import { encodePath } from '../s3/encoding'
import { matchHostedProvider } from '../s3/providerLookup'

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/|^https?:/i
const ASCII_HOSTNAME_PATTERN = /^([a-z0-9_-]+(\.[a-z0-9_-]+)*|\[[0-9a-f:.]+\])$/

/** `port` is empty or starts with ":". `path` is encoded and has no trailing slash. */
type UrlParts = { hostname: string; port: string; path: string }

/** `bucket` and `region` are what a known provider's URL revealed. */
export type EndpointLocation = { url: string; bucket?: string; region?: string }

function splitUrl(text: string): UrlParts | undefined {
  try {
    const url = new URL(text)
    // Expo's URL does not lowercase hosts, and OkHttp does, which would break the signature.
    const hostname = url.hostname.toLowerCase().replace(/\.$/, '')
    if (!ASCII_HOSTNAME_PATTERN.test(hostname)) return undefined
    const path = encodePath(decodeURIComponent(url.pathname)).replace(/\/+$/, '')
    return { hostname, port: url.port ? `:${url.port}` : '', path }
  } catch {
    return undefined
  }
}

function joinUrl({ hostname, port, path }: UrlParts): string {
  return `https://${hostname}${port}${path}`
}

function addMissingScheme(text: string): string {
  return SCHEME_PATTERN.test(text) ? text : `https://${text}`
}

function locateEndpoint(parts: UrlParts): EndpointLocation {
  const hostMatch = matchHostedProvider(parts.hostname)
  if (!hostMatch) return { url: joinUrl(parts) }

  // A known provider has a fixed API path, so anything beyond it is a bucket and a key.
  const apiPath = hostMatch.provider.urlTemplate.replace(/^https:\/\/[^/]+/, '')
  const resourcePath = parts.path.startsWith(apiPath) ? parts.path.slice(apiPath.length) : ''
  const hostname = parts.hostname.slice(hostMatch.bucket ? hostMatch.bucket.length + 1 : 0)
  return {
    url: joinUrl({ hostname, port: parts.port, path: apiPath }),
    bucket: hostMatch.bucket ?? resourcePath.split('/')[1],
    region: hostMatch.region,
  }
}

const urlPartsSchema = z
  .string('Enter the URL.')
  .overwrite(trimPastedText)
  .min(1, 'Enter the URL.')
  .max(2048, 'Use at most 2048 characters.')
  .overwrite(addMissingScheme)
  .refine((text) => !/^http:/i.test(text), 'TLS required')
  .refine((text) => /^https:/i.test(text), 'The URL must start with https://.')
  .refine((text) => !/^https:\/*$|^https:\/\/[/:]/i.test(text), 'Enter a host after https://.')
  .refine((text) => !/[<>]/.test(text), 'Replace the part in angle brackets with your own.')
  .refine((text) => !/\s/.test(text), 'The URL cannot contain spaces or line breaks.')
  .refine(
    (text) => !/^https:\/*[^/]*@/i.test(text),
    'Remove the user name and password from the URL.',
  )
  .refine((text) => !/.https?:\/\//i.test(text), 'The URL contains https:// twice.')
  .transform((text, context) => {
    const parts = splitUrl(text)
    if (parts) return parts
    context.addIssue('Enter a valid URL, such as https://s3.example.com.')
    return z.NEVER
  })

export const httpsUrlSchema = urlPartsSchema.transform(joinUrl)

export const endpointLocationSchema = urlPartsSchema.transform(locateEndpoint)
