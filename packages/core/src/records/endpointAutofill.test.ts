import { getProviderById } from '../s3/providerLookup'
import { autofillFromPreset, autofillFromRegion, autofillFromUrl } from './endpointAutofill'

const BLANK_FORM = {
  providerId: 'other',
  name: '',
  url: '',
  region: 'us-east-1',
  defaultAcl: 'private',
}
const AWS_FORM = autofillFromPreset(BLANK_FORM, getProviderById('aws'))

it('fills the URL, region and addressing from a preset', () => {
  expect(AWS_FORM).toMatchObject({
    name: 'AWS',
    url: 'https://s3.us-east-1.amazonaws.com',
    addressing: 'virtual',
  })
})

it('keeps a typed name and URL when a self-hosted preset is chosen', () => {
  const form = { ...BLANK_FORM, name: 'Attic', url: 'nas.test' }
  expect({ ...form, ...autofillFromPreset(form, getProviderById('garage')) }).toMatchObject({
    name: 'Attic',
    url: 'nas.test',
    region: 'garage',
  })
})

it('recognizes the provider and region of a typed URL', () => {
  expect(autofillFromUrl(BLANK_FORM, 's3.nl-ams.scw.cloud')).toMatchObject({
    providerId: 'scaleway',
    region: 'nl-ams',
  })
})

it('drops a default ACL that the provider does not have', () => {
  const form = { ...BLANK_FORM, defaultAcl: 'public-read' }
  expect(autofillFromUrl(form, 'id.r2.cloudflarestorage.com').defaultAcl).toBe('private')
})

it('moves a preset’s URL along as the region is retyped', () => {
  let form = AWS_FORM
  for (const region of ['', 'E', 'EU-WEST-2'])
    form = { ...form, ...autofillFromRegion(form, region), region }
  expect(form.url).toBe('https://s3.eu-west-2.amazonaws.com')
})
