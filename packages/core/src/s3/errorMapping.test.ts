import { formatError } from '../lib/error'
import { mapErrorResponse } from './errorMapping'

function mapError(status, code, { extraXml = '', headers = {}, hasAcl = false } = {}) {
  const body = code ? `<Error><Code>${code}</Code>${extraXml}</Error>` : '<html>nginx</html>'
  return mapErrorResponse({ status, headers, body }, { region: 'us-east-1', hasAcl })
}

it.each([
  [403, 'SignatureDoesNotMatch', 'Credentials rejected'],
  [403, 'InvalidAccessKeyId', 'Credentials rejected'],
  [404, 'NoSuchBucket', 'Bucket not found'],
  [404, 'NoSuchKey', 'File not found'],
  [409, 'BucketAlreadyExists', 'Name taken'],
  [409, 'BucketAlreadyOwnedByYou', 'Name taken'],
  [409, 'BucketNotEmpty', 'Bucket not empty'],
  [400, 'AccessControlListNotSupported', 'Provider does not support ACLs here'],
  [403, 'RequestTimeTooSkewed', 'Check device time'],
  [403, 'AccessDenied', 'Access denied'],
  [403, 'InvalidObjectState', 'File is archived'],
  [413, undefined, 'Upload is too large for the server'],
  [502, undefined, 'A proxy could not reach the server'],
  [404, undefined, 'Endpoint did not answer as an S3 server'],
])('maps %d %s to "%s"', (status, code, message) => {
  expect(mapError(status, code).message).toBe(message)
})

it('reads NotImplemented as missing ACL support only if the request had an ACL', () => {
  expect(mapError(501, 'NotImplemented', { hasAcl: true }).code).toBe('acl_unsupported')
  expect(formatError(mapError(501, 'NotImplemented'))).toBe(
    'Server refused the request. The reply was HTTP 501, NotImplemented.',
  )
})

it('takes the right region from the header of a bodiless redirect', () => {
  const error = mapError(301, undefined, { headers: { 'x-amz-bucket-region': 'eu-west-3' } })
  expect(formatError(error)).toBe('Wrong region. The server expects region eu-west-3.')
})

it.each(['other.test/', 'other.test'])(
  'ignores the region %s, which would change the endpoint’s host',
  (region) => {
    expect(
      mapError(400, 'AuthorizationHeaderMalformed', { extraXml: `<Region>${region}</Region>` })
        .region,
    ).toBeUndefined()
  },
)
