import * as z from 'zod'
import { ACLS } from '../s3/acl'

export const ADDRESSING_STYLES = ['path', 'virtual'] as const

/** The stored shape. It is looser than the form's rules, so a stricter rule never locks out old data. */
export const endpointSchema = z.object({
  id: z.string(),
  name: z.string(),
  url: z.url({ protocol: /^https$/ }),
  region: z.string(),
  accessKeyId: z.string(),
  secretRef: z.string(),
  addressing: z.enum(ADDRESSING_STYLES),
  defaultAcl: z.enum(ACLS),
  providerId: z.string(),
  /** Buckets that the user named, for keys that cannot list them or to give them a public URL. */
  buckets: z.array(z.object({ name: z.string(), publicUrl: z.string().optional() })),
  lastTest: z.enum(['ok', 'failed', 'untested']),
  lastTestAt: z.iso.datetime().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
})

export type Endpoint = z.infer<typeof endpointSchema>

export type TestStatus = Pick<Endpoint, 'lastTest' | 'lastTestAt'>

/** The validated values of the Editor. */
export type EndpointDraft = Omit<
  Endpoint,
  keyof TestStatus | 'id' | 'secretRef' | 'createdAt' | 'updatedAt'
> & { secretKey: string }

const CONNECTION_FIELDS = ['url', 'region', 'accessKeyId', 'secretKey', 'addressing'] as const

export function hasSameConnection(left: EndpointDraft, right: EndpointDraft): boolean {
  return CONNECTION_FIELDS.every((field) => left[field] === right[field])
}

export function getEndpointHost({ url }: Pick<Endpoint, 'url'>): string {
  return new URL(url).host
}
