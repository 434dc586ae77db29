// Each function returns the other fields that should change when the user changes one.
import {
  buildProviderUrl,
  getProviderById,
  getUploadAcls,
  isSelfHosted,
  resolveProvider,
} from '../s3/providerLookup'
import { GENERIC_PROVIDER, type Provider } from '../s3/providers'
import { type EndpointForm, regionSchema } from './endpointForm'
import { endpointLocationSchema } from './endpointUrl'

type FormChanges = Partial<EndpointForm>

function getProviderDefaults(form: EndpointForm, provider: Provider): FormChanges {
  const isNameAutomatic = form.name === '' || form.name === getProviderById(form.providerId).name
  const automaticName = provider === GENERIC_PROVIDER ? '' : provider.name
  return {
    providerId: provider.id,
    name: isNameAutomatic ? automaticName : form.name,
    region: provider.defaultRegion,
    addressing: provider.addressing,
    defaultAcl: getUploadAcls(provider).find((acl) => acl === form.defaultAcl) ?? 'private',
  }
}

export function autofillFromPreset(form: EndpointForm, provider: Provider): FormChanges {
  const defaults = getProviderDefaults(form, provider)
  const location = endpointLocationSchema.safeParse(form.url).data
  const isUrlUsable =
    location && resolveProvider({ ...location, providerId: provider.id }) === provider
  if (isUrlUsable) return { ...defaults, region: location.region ?? defaults.region }
  const url = buildProviderUrl(provider, provider.defaultRegion)
  // A URL with a part to replace is shown as the placeholder, so that a paste needs no clearing.
  return { ...defaults, url: url.includes('<') ? '' : url }
}

export function autofillFromUrl(form: EndpointForm, urlText: string): FormChanges {
  const location = endpointLocationSchema.safeParse(urlText).data
  if (!location) return {}
  const provider = resolveProvider({ ...location, providerId: form.providerId })
  if (isSelfHosted(provider)) return { providerId: provider.id }
  const defaults = provider.id === form.providerId ? {} : getProviderDefaults(form, provider)
  return location.region ? { ...defaults, region: location.region } : defaults
}

/** Keeps a preset's regional URL in step with the region. A URL that the user changed stays. */
export function autofillFromRegion(form: EndpointForm, regionText: string): FormChanges {
  const provider = getProviderById(form.providerId)
  const buildUrl = (text: string = ''): string =>
    buildProviderUrl(provider, regionSchema.safeParse(text).data ?? text)
  return form.url === buildUrl(form.region) ? { url: buildUrl(regionText) } : {}
}
