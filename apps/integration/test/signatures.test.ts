import { createHash, createHmac } from 'node:crypto'
import { keySchema } from '@noria/core/s3/names'
import { buildObjectUrl, signRequest } from '@noria/core/s3/request'
import { nodeCrypto } from '@noria/dev/node/crypto'
import { SignatureV4 } from '@smithy/signature-v4'
import fc from 'fast-check'

const NOW = new Date('2026-03-04T05:06:07Z')
const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 }

class Sha256 {
  constructor(secret) {
    this.hash = secret ? createHmac('sha256', secret) : createHash('sha256')
  }
  update(data) {
    this.hash.update(data)
  }
  async digest() {
    return this.hash.digest()
  }
}

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }))
const anyKey = anyText.filter((key) => keySchema.safeParse(key).success)
const anyConnection = fc.record({
  url: fc.constantFrom(
    'https://s3.example.test',
    'https://nas.test:9000',
    'https://example.test/storage/v1/s3',
  ),
  addressing: fc.constantFrom('path', 'virtual'),
  region: fc.constantFrom('us-east-1', 'auto'),
  accessKeyId: fc.constant('ACCESSKEY'),
  secretKey: fc.string({ minLength: 1 }),
})

function createAwsSigner({ region, accessKeyId, secretKey }) {
  const credentials = { accessKeyId, secretAccessKey: secretKey }
  return new SignatureV4({
    service: 's3',
    region,
    credentials,
    sha256: Sha256,
    uriEscapePath: false,
  })
}

beforeAll(() => jest.useFakeTimers({ now: NOW }))

it('signs the request that is sent exactly as AWS’s signer does', () =>
  fc.assert(
    fc.asyncProperty(
      anyConnection,
      anyKey,
      fc.dictionary(fc.stringMatching(/^[a-zA-Z-]{1,8}$/), anyText),
      async (connection, key, query) => {
        const request = signRequest(
          { method: 'PUT', bucket: 'photos', key, query, acl: 'public-read', body: '<a/>' },
          connection,
          nodeCrypto,
        )
        const { authorization, ...headers } = request.headers
        const { host, pathname, searchParams } = new URL(request.url)
        const sentRequest = {
          method: 'PUT',
          path: pathname,
          query: Object.fromEntries(searchParams),
          headers: { ...headers, host },
        }
        const expected = await createAwsSigner(connection).sign(sentRequest, { signingDate: NOW })
        expect(authorization).toBe(expected.headers.authorization)
      },
    ),
    PROPERTY_OPTIONS,
  ))

it('presigns a link exactly as AWS’s signer does', () =>
  fc.assert(
    fc.asyncProperty(anyConnection, anyKey, async (connection, key) => {
      const url = new URL(
        buildObjectUrl({ bucket: 'photos', key, expiresSec: 60 }, connection, nodeCrypto),
      )
      const payloadHeader = new Set(['x-amz-content-sha256'])
      const expected = await createAwsSigner(connection).presign(
        {
          method: 'GET',
          path: url.pathname,
          headers: { host: url.host, 'x-amz-content-sha256': 'UNSIGNED-PAYLOAD' },
        },
        {
          signingDate: NOW,
          expiresIn: 60,
          unhoistableHeaders: payloadHeader,
          unsignableHeaders: payloadHeader,
        },
      )
      expect(url.searchParams.get('X-Amz-Signature')).toBe(expected.query['X-Amz-Signature'])
    }),
    PROPERTY_OPTIONS,
  ))

it('encodes any key with unreserved characters only, and reversibly', () =>
  fc.assert(
    fc.property(anyKey, (key) => {
      const connection = { url: 'https://s3.example.test', addressing: 'virtual' }
      const { pathname } = new URL(
        buildObjectUrl({ bucket: 'photos', key }, connection, nodeCrypto),
      )
      expect(pathname).toMatch(/^([\w.~/-]|%[0-9A-F]{2})+$/)
      expect(decodeURIComponent(pathname)).toBe(`/${key}`)
    }),
    PROPERTY_OPTIONS,
  ))
