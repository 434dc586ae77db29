import { buildProviderUrl, getRegionalUrl, isSelfHosted, resolveProvider } from './providerLookup'
import { PROVIDERS } from './providers'

it.each(PROVIDERS.filter((provider) => !isSelfHosted(provider)))(
  'recognizes $name from the URL of its preset',
  (provider) => {
    const url = buildProviderUrl(provider, provider.defaultRegion).replace(/<\w+>/, 'abc123')
    expect(resolveProvider({ url })).toBe(provider)
  },
)

it('does not extend a hosted preset’s trust to another host', () => {
  expect(
    resolveProvider({ url: 'https://s3.amazonaws.com.example.test', providerId: 'aws' }).id,
  ).toBe('other')
})

it.each([
  ['https://s3.us-east-1.amazonaws.com', 'https://s3.eu-west-3.amazonaws.com'],
  ['https://s3.amazonaws.com', 'https://s3.eu-west-3.amazonaws.com'],
  ['https://s3-us-west-2.amazonaws.com', 'https://s3.eu-west-3.amazonaws.com'],
  ['https://s3.wasabisys.com', 'https://s3.eu-west-3.wasabisys.com'],
  ['https://nas.test:9000', 'https://nas.test:9000'],
])('moves %s to another region', (url, expected) => {
  expect(getRegionalUrl(url, 'eu-west-3')).toBe(expected)
})
