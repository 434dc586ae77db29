import type { HttpResponse } from '../adapters/http'
import { NoriaError } from '../lib/error'
import { ERROR_MESSAGES, type ErrorCode, type ErrorText } from '../lib/errorMessages'
import { getChildText, getRootName, parseRoot } from './xml'

const S3_CODES: [ErrorCode, string[]][] = [
  [
    'credentials_rejected',
    [
      'SignatureDoesNotMatch',
      'InvalidAccessKeyId',
      'InvalidSecurity',
      'InvalidToken',
      'ExpiredToken',
      'Unauthorized',
    ],
  ],
  ['access_denied', ['AccessDenied', 'AllAccessDisabled']],
  ['bucket_not_found', ['NoSuchBucket']],
  ['file_not_found', ['NoSuchKey']],
  [
    'name_taken',
    ['BucketAlreadyExists', 'BucketAlreadyOwnedByYou', 'BucketConflict', 'BucketNameUnavailable'],
  ],
  ['bucket_not_empty', ['BucketNotEmpty']],
  [
    'acl_unsupported',
    [
      'AccessControlListNotSupported',
      'InvalidBucketAclWithObjectOwnership',
      'InvalidBucketAclWithBlockPublicAccessError',
    ],
  ],
  ['clock_skew', ['RequestTimeTooSkewed']],
  [
    'wrong_region',
    [
      'AuthorizationHeaderMalformed',
      'PermanentRedirect',
      'IllegalLocationConstraintException',
      'InvalidLocationConstraint',
      'InvalidRegion',
      'InvalidRegionName',
    ],
  ],
  ['file_archived', ['InvalidObjectState']],
  ['file_changed', ['PreconditionFailed']],
  ['range_not_satisfiable', ['InvalidRange']],
  ['upload_not_found', ['NoSuchUpload']],
  [
    'upload_corrupted',
    ['BadDigest', 'InvalidDigest', 'IncompleteBody', 'InvalidPart', 'XAmzContentSHA256Mismatch'],
  ],
  [
    'name_rejected',
    [
      'InvalidBucketName',
      'InvalidKey',
      'InvalidObjectName',
      'KeyTooLongError',
      'XMinioInvalidObjectName',
      'XMinioInvalidResourceName',
    ],
  ],
  ['request_too_large', ['EntityTooLarge']],
  ['storage_full', ['XMinioStorageFull', 'XMinioAdminBucketQuotaExceeded', 'QuotaExceeded']],
  ['rate_limited', ['SlowDown', 'SlowDownRead', 'SlowDownWrite', 'TooManyRequests']],
  ['server_error', ['InternalError', 'ServiceUnavailable']],
  ['timeout', ['RequestTimeout']],
]

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  408: 'timeout',
  412: 'file_changed',
  413: 'request_too_large',
  416: 'range_not_satisfiable',
  429: 'rate_limited',
  502: 'gateway_error',
  504: 'gateway_error',
  507: 'storage_full',
}

const REGION_PATTERN = /^[A-Za-z0-9][\w-]{0,39}$/
const S3_CODE_PATTERN = /^[A-Za-z][A-Za-z0-9.]{0,59}$/

type RequestFacts = { region: string; hasAcl: boolean }

/** Some servers use one generic Code for causes that only their Message tells apart. */
function mapGenericCode(s3Code: string, s3Message: string, hasAcl: boolean): ErrorCode | undefined {
  const isInvalidRequest = s3Code === 'InvalidRequest' || s3Code === 'InvalidArgument'
  if (hasAcl && s3Code === 'NotImplemented') return 'acl_unsupported'
  if (hasAcl && isInvalidRequest && /acl/i.test(s3Message)) return 'acl_unsupported'
  if (isInvalidRequest && /date is too old/i.test(s3Message)) return 'clock_skew'
  if (s3Code === 'AccessDenied' && /invalid signature|no such key/i.test(s3Message)) {
    return 'credentials_rejected'
  }
  return undefined
}

/** Maps a response whose Code is missing or unknown. The hint quotes the status and that Code. */
function mapStatus({ status, body }: HttpResponse, s3Code: string): NoriaError {
  const code = CODE_BY_STATUS[status] ?? mapStatusClass(status, getRootName(body) === 'Error')
  const text: ErrorText = ERROR_MESSAGES[code]
  const answer = S3_CODE_PATTERN.test(s3Code) ? `HTTP ${status}, ${s3Code}` : `HTTP ${status}`
  return new NoriaError(code, { hint: `The reply was ${answer}. ${text.hint ?? ''}`.trimEnd() })
}

function mapStatusClass(status: number, isS3Error: boolean): ErrorCode {
  if (status >= 300 && status < 400) return 'redirected'
  if (status >= 500 && status !== 501) return 'server_error'
  return isS3Error ? 'request_rejected' : 'not_s3'
}

/** The server's Message is never passed on, because it may quote the request's credentials. */
export function mapErrorResponse(response: HttpResponse, request: RequestFacts): NoriaError {
  const root = parseRoot(response.body, 'Error')
  const s3Code = getChildText(root, 'Code')?.trim() ?? ''
  const code =
    mapGenericCode(s3Code, getChildText(root, 'Message') ?? '', request.hasAcl) ??
    S3_CODES.find(([, s3Codes]) => s3Codes.includes(s3Code))?.[0]
  const error = code ? new NoriaError(code) : mapStatus(response, s3Code)
  if (error.code !== 'wrong_region' && error.code !== 'redirected') return error

  const region = response.headers['x-amz-bucket-region'] ?? getChildText(root, 'Region') ?? ''
  if (!REGION_PATTERN.test(region) || region === request.region) return error
  return new NoriaError('wrong_region', { region, hint: `The server expects region ${region}.` })
}
