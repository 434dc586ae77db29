import * as z from 'zod'
import { normalizeChoice } from '../lib/pastedText'

export const ACLS = ['private', 'public-read', 'public-read-write', 'authenticated-read'] as const

export type Acl = (typeof ACLS)[number]

/** An ACL read from a server: `custom` when its grants match no canned ACL. */
export type ReportedAcl = Acl | 'custom'

const ACL_MESSAGE = `The ACL must be one of ${ACLS.join(', ')}.`

export const aclSchema = z
  .string(ACL_MESSAGE)
  .overwrite(normalizeChoice)
  .pipe(z.enum(ACLS, ACL_MESSAGE))
