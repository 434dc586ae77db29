import { createAgent, openRequest, waitForResponse } from '@noria/dev/node/httpsRequest'
import { phone } from './phoneState'

let agent

/** Native errors are text without a code, which iOS localizes. */
export function describeNativeError(error) {
  const isCertificateError = /CERT|UNABLE_TO_VERIFY/.test(error.code)
  if (phone.os === 'ios')
    return isCertificateError
      ? 'Das Zertifikat für diesen Server ist ungültig.'
      : 'Die Netzwerkverbindung wurde unterbrochen.'
  return isCertificateError
    ? 'java.security.cert.CertPathValidatorException: Trust anchor not found.'
    : 'unexpected end of stream'
}

/** Sends over a real socket as URLSession or OkHttp would. */
export async function sendNativeRequest({ method, url, headers, body, signal, followsRedirects }) {
  agent ??= createAgent({})
  // OkHttp collapses dot segments.
  const sentUrl = phone.os === 'android' ? new URL(url).href : url
  const send = () =>
    waitForResponse(openRequest({ method, url: sentUrl, headers }, agent, signal).end(body))
  // Android sends a request again, silently, if it fails before a response.
  const response = await (phone.os === 'android' ? send().catch(send) : send())
  if (!followsRedirects || response.statusCode !== 301) return response
  return sendNativeRequest({
    method: 'GET',
    url: response.resume().headers.location,
    headers: {},
    signal,
  })
}
