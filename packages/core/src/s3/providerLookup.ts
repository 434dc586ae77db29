import type { Acl } from './acl'
import { GENERIC_PROVIDER, type Provider, PROVIDERS } from './providers'

export type HostMatch = { provider: Provider; bucket?: string; region?: string }

export function matchHostedProvider(hostname: string): HostMatch | undefined {
  for (const provider of PROVIDERS) {
    const match = provider.hostPattern?.exec(hostname)
    if (match) return { provider, bucket: match.groups?.bucket, region: match.groups?.region }
  }
  return undefined
}

export function isSelfHosted(provider: Provider): boolean {
  return provider.hostPattern === undefined
}

export function getProviderById(providerId: string | undefined): Provider {
  return PROVIDERS.find((provider) => provider.id === providerId) ?? GENERIC_PROVIDER
}

/** The host decides. The chosen preset counts only for a self-hosted server, which no host reveals. */
export function resolveProvider({
  url,
  providerId,
}: {
  url: string
  providerId?: string
}): Provider {
  const hostMatch = matchHostedProvider(new URL(url).hostname)
  if (hostMatch) return hostMatch.provider
  const preset = getProviderById(providerId)
  return isSelfHosted(preset) ? preset : GENERIC_PROVIDER
}

export function buildProviderUrl(provider: Provider, region: string): string {
  return provider.urlTemplate.replace('{region}', region)
}

/** Returns the URL that serves `region`, which is `url` itself unless the provider's hosts are regional. */
export function getRegionalUrl(url: string, region: string): string {
  const hostMatch = matchHostedProvider(new URL(url).hostname)
  if (hostMatch?.region)
    return url.replace(hostMatch.region, region).replace(/\/s3-(?!fips)/, '/s3.')
  if (!hostMatch?.provider.urlTemplate.includes('{region}')) return url
  return buildProviderUrl(hostMatch.provider, region)
}

export function getUploadAcls(provider: Provider): readonly Acl[] {
  return provider.filesInheritBucketAcl ? provider.bucketAcls : provider.fileAcls
}
