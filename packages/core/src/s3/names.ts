import * as z from 'zod'
import { countUtf8Bytes } from '../lib/fileNames'
import { trimPastedText } from '../lib/pastedText'
import { isIpAddress } from './addressing'

const MAX_KEY_BYTES = 1024
const LONE_SURROGATE_PATTERN =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/

const trimmedBucketName = z
  .string('Enter a bucket name.')
  .overwrite(trimPastedText)
  .min(1, 'Enter a bucket name.')

export const newBucketNameSchema = trimmedBucketName
  .regex(/^[a-z0-9.-]*$/, 'Use only lowercase letters, digits, dots and hyphens.')
  .regex(/^.{3,63}$/, 'Use 3 to 63 characters.')
  .regex(/^[a-z0-9].*[a-z0-9]$/, 'Start and end with a letter or digit.')
  .refine((name) => !isIpAddress(name), 'A bucket name cannot look like an IP address.')

/** Looser than `newBucketNameSchema`, because older buckets have capitals and underscores. */
export const bucketNameSchema = trimmedBucketName
  .max(255, 'Use at most 255 characters.')
  .regex(
    /^[A-Za-z0-9][\w.-]*$/,
    'Start with a letter or digit, then use only those, dots, hyphens and underscores.',
  )

function createKeyTextSchema(typeMessage: string): z.ZodString {
  return z
    .string(typeMessage)
    .refine(
      (text) => countUtf8Bytes(text) <= MAX_KEY_BYTES,
      'A key can be at most 1024 bytes long.',
    )
    .refine((text) => !LONE_SURROGATE_PATTERN.test(text), 'It contains a broken character.')
}

export const prefixSchema = createKeyTextSchema('The prefix must be text.')

/** Refuses keys whose URL would address the bucket or, once an HTTP stack normalizes it, another key. */
export const keySchema = createKeyTextSchema('Enter a key as text.')
  .min(1, 'The key is empty.')
  .regex(/[^/]/, 'A key cannot be only slashes.')
  .refine(
    (key) => !key.split('/').some((segment) => segment === '.' || segment === '..'),
    'A key cannot have “.” or “..” between slashes.',
  )

/** Whether a self-hosted server may rewrite `key` or, as SeaweedFS does with ".uploads/", hide it. */
export function isAmbiguousKey(key: string): boolean {
  return (
    key.startsWith('/') || key.startsWith('.uploads/') || key.includes('//') || key.includes('\\')
  )
}
