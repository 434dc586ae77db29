import type { HttpResponse } from '../adapters/http'
import { NoriaError } from '../lib/error'
import type { Acl, ReportedAcl } from './acl'
import { isObjectResponse } from './responseChecks'
import { findChild, findChildren, getChildText, parseRoot, type XmlElement } from './xml'

/** Keyed by the sorted grants to anyone but the owner. */
const ACL_BY_GRANTS: Record<string, Acl> = {
  '': 'private',
  'AllUsers:READ': 'public-read',
  'AllUsers:READ AllUsers:WRITE': 'public-read-write',
  'AuthenticatedUsers:READ': 'authenticated-read',
}

function formatGrant(grant: XmlElement, ownerId: string | undefined): string | undefined {
  const grantee = findChild(grant, 'Grantee')
  const permission = getChildText(grant, 'Permission')
  const groupName = getChildText(grantee, 'URI')?.split('/').pop()
  if (groupName) return `${groupName}:${permission}`
  const userId = getChildText(grantee, 'ID') || getChildText(grantee, 'EmailAddress')
  return userId && userId !== ownerId ? `User:${permission}` : undefined
}

export function parseAcl(response: HttpResponse): ReportedAcl {
  const { headers, body } = response
  // A server that ignores "?acl" returns the object, whose content may itself be an ACL document.
  const isObjectContent = headers.etag !== undefined && headers['last-modified'] !== undefined
  const root = isObjectContent ? undefined : parseRoot(body, 'AccessControlPolicy')
  if (!root) throw new NoriaError(isObjectResponse(response) ? 'acl_unsupported' : 'not_s3')

  const ownerId = getChildText(findChild(root, 'Owner'), 'ID')
  const grants = findChildren(findChild(root, 'AccessControlList'), 'Grant').flatMap(
    (grant) => formatGrant(grant, ownerId) ?? [],
  )
  return ACL_BY_GRANTS[grants.sort().join(' ')] ?? 'custom'
}
