import { buffer } from 'node:stream/consumers'
import {
  createAgent,
  getResponseHead,
  openRequest,
  waitForResponse,
} from '@noria/dev/node/httpsRequest'

/** Adds no credentials of its own. */
export async function sendPlainRequest(url, { method = 'GET', headers = {}, body } = {}) {
  const response = await waitForResponse(
    openRequest({ method, url, headers }, createAgent({})).end(body),
  )
  return { ...getResponseHead(response), body: await buffer(response) }
}
