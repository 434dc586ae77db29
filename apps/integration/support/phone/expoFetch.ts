import { describeNativeError, sendNativeRequest } from './nativeHttp'
import { phone } from './phoneState'

async function* readChunks(response, onComplete) {
  const chunks = []
  try {
    for await (const chunk of response) {
      chunks.push(chunk)
      yield chunk
    }
    onComplete(chunks)
  } catch {
    // A body that is cut off ends normally on Android, and never settles on iOS.
    if (phone.os === 'ios') await new Promise(() => {})
  }
}

export async function fetch(url, { method, headers, body, signal, redirect }) {
  const isCacheable = method === 'GET' && !headers['cache-control']?.includes('no-store')
  const cached = isCacheable && phone.httpCache.get(url)
  if (cached) return { ...cached.head, body: ReadableStream.from(cached.chunks) }

  const response = await sendNativeRequest({
    method,
    url,
    headers,
    body,
    signal,
    followsRedirects: redirect !== 'manual',
  }).catch((error) => {
    throw new Error(`fetch failed: ${describeNativeError(error)}`)
  })
  const head = { status: response.statusCode, headers: new Headers(response.headers) }
  const storeInCache = (chunks) => isCacheable && phone.httpCache.set(url, { head, chunks })
  return { ...head, body: ReadableStream.from(readChunks(response, storeInCache)) }
}
