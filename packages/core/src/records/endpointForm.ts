import * as z from 'zod'
import { normalizeChoice, trimPastedText } from '../lib/pastedText'
import { aclSchema } from '../s3/acl'
import { bucketNameSchema } from '../s3/names'
import { resolveProvider } from '../s3/providerLookup'
import { ADDRESSING_STYLES, type EndpointDraft } from './endpoint'
import { endpointLocationSchema, httpsUrlSchema } from './endpointUrl'

export const MAX_ENDPOINT_NAME_LENGTH = 40

/** The Editor's values as typed. */
export type EndpointForm = {
  name: string
  url: string
  region?: string
  accessKeyId: string
  secretKey: string
  addressing?: string
  defaultAcl?: string
  providerId?: string
  buckets?: { name: string; publicUrl?: string }[]
}

function createCredentialSchema(label: string): z.ZodString {
  return z
    .string(`Enter the ${label}.`)
    .overwrite(trimPastedText)
    .min(1, `Enter the ${label}.`)
    .max(1024, 'Use at most 1024 characters.')
    .regex(/^[^\r\n\t]*$/, `The ${label} must be on one line.`)
}

const nameSchema = z
  .string('Enter a name.')
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .refine((name) => trimPastedText(name) !== '', 'Enter a name.')
  .refine(
    (name) => Array.from(name).length <= MAX_ENDPOINT_NAME_LENGTH,
    `Use at most ${MAX_ENDPOINT_NAME_LENGTH} characters.`,
  )

export const regionSchema = z
  .string()
  .overwrite((region) => trimPastedText(region).toLowerCase())
  .regex(/^[\w.-]{0,40}$/, 'Use the region’s code, such as eu-west-1.')

const addressingSchema = z
  .string()
  .overwrite((text) => normalizeChoice(text).replace(/(-hosted)?(-style)?$/, ''))
  .pipe(z.enum(ADDRESSING_STYLES, 'The addressing style must be path or virtual.'))

const namedBucketSchema = z.object({
  name: bucketNameSchema,
  publicUrl: z
    .string()
    .transform((text) => trimPastedText(text) || undefined)
    .pipe(httpsUrlSchema.optional())
    .optional(),
})

const fieldsSchema = z.object({
  name: nameSchema,
  url: endpointLocationSchema,
  region: regionSchema.optional(),
  // It goes into the Authorization header, which takes only ASCII and is split at commas.
  accessKeyId: createCredentialSchema('access key ID').regex(
    /^[\x21-\x2b\x2d-\x7e]*$/,
    'The access key ID cannot contain spaces, commas or accented letters.',
  ),
  secretKey: createCredentialSchema('secret key'),
  addressing: addressingSchema.optional(),
  defaultAcl: aclSchema.default('private'),
  providerId: z.string().optional(),
  buckets: z
    .array(namedBucketSchema)
    .superRefine((buckets, context) => {
      buckets.forEach(({ name }, index) => {
        if (buckets.findIndex((bucket) => bucket.name === name) === index) return
        context.addIssue({
          code: 'custom',
          path: [index, 'name'],
          message: 'This bucket is already listed.',
        })
      })
    })
    .default([]),
})

/** Fills what was left blank from the provider, and keeps a bucket that was pasted in the URL. */
function buildDraft(fields: z.output<typeof fieldsSchema>): EndpointDraft {
  const location = fields.url
  const provider = resolveProvider({ url: location.url, providerId: fields.providerId })
  const pastedBucket = bucketNameSchema.safeParse(location.bucket).data
  const isNewBucket = pastedBucket && !fields.buckets.some(({ name }) => name === pastedBucket)
  return {
    ...fields,
    url: location.url,
    region: fields.region || location.region || provider.defaultRegion,
    addressing: fields.addressing ?? provider.addressing,
    providerId: provider.id,
    buckets: isNewBucket ? [...fields.buckets, { name: pastedBucket }] : fields.buckets,
  }
}

export function isSameEndpointName(left: string, right: string): boolean {
  const foldName = (name: string): string => trimPastedText(name).normalize().toLowerCase()
  return foldName(left) === foldName(right)
}

/** `takenNames` are the names of the other endpoints. */
export function createEndpointFormSchema(
  takenNames: string[],
): z.ZodType<EndpointDraft, EndpointForm> {
  const uniqueNameSchema = nameSchema.refine(
    (name) => !takenNames.some((takenName) => isSameEndpointName(takenName, name)),
    'Another endpoint has this name.',
  )
  return fieldsSchema.extend({ name: uniqueNameSchema }).transform(buildDraft)
}
