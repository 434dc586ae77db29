import { hasErrorCode, NoriaError } from '../../lib/error'
import { KIB } from '../../lib/units'
import { parseAcl } from '../aclParser'
import type { ObjectStore } from '../objectStore'
import { assertEmptyResponse } from '../responseChecks'
import type { Transport } from '../transport'

/** An ACL has at most 100 grants. A longer response is the object, from a server without ACLs. */
const MAX_ACL_BYTES = 128 * KIB

const ACL_QUERY = { acl: '' }

export function createAclCalls(transport: Transport): Pick<ObjectStore, 'getAcl' | 'putAcl'> {
  return {
    async getAcl({ bucket, key, signal }) {
      const request = { method: 'GET', bucket, key, query: ACL_QUERY, signal } as const
      const response = await transport
        .sendUnchecked({ ...request, maxResponseBytes: MAX_ACL_BYTES })
        .catch((error: unknown) => {
          throw hasErrorCode(error, 'response_too_large')
            ? new NoriaError('acl_unsupported')
            : error
        })
      const serverName = response.headers.server
      // The body of a 200 may be the object's own content, so it is never read as an error.
      if (response.status < 300) return { acl: parseAcl(response), serverName }
      const error = transport.mapError(request, response)
      if (error.code === 'access_denied') return { serverName }
      throw error
    },

    async putAcl(call) {
      assertEmptyResponse(await transport.sendText({ ...call, method: 'PUT', query: ACL_QUERY }))
    },
  }
}
