// Usage: checkSigningVectors <directory>
// The directory holds `v4/` from awslabs/aws-c-auth's signing test suite, and `s3-doc-examples.json`.
import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { encodePath, encodeQuery } from '@noria/core/s3/encoding'
import {
  buildCanonicalRequest,
  buildStringToSign,
  computeSignature,
  formatBasicTimestamp,
} from '@noria/core/s3/signer'
import { nodeCrypto as crypto } from '@noria/dev/node/crypto'

const directory = process.argv[2]
/** These cases normalize the path, which an S3 signer must not do. */
const INAPPLICABLE_CASE_PATTERN = /^get-(relative|slash).*-normalized$/

const readText = (...segments) => readFileSync(join(directory, ...segments), 'utf8')

function parseRequest(text) {
  const [head, body = ''] = text.split('\n\n')
  const [requestLine, ...headerLines] = head.trimEnd().split(/\n(?!\s)/)
  const [, method, path, query] = /^(\w+) ([^?]*)\??(.*) HTTP/.exec(requestLine)
  const headers = {}
  for (const line of headerLines) {
    const [, name, value] = /^(.*?):(.*)$/s.exec(line)
    headers[name.toLowerCase()] = [headers[name.toLowerCase()] ?? [], value.trim()].flat().join(',')
  }
  return {
    method,
    path: encodePath(path),
    query: encodeQuery(Object.fromEntries(new URLSearchParams(query))),
    headers,
    payloadHash: createHash('sha256').update(body).digest('hex'),
  }
}

function checkSuiteCase(name) {
  const options = JSON.parse(readText('v4', name, 'context.json'))
  const { secret_access_key: secretKey, token } = options.credentials
  const context = {
    ...options,
    crypto,
    secretKey,
    timestamp: formatBasicTimestamp(new Date(options.timestamp)),
  }
  const request = parseRequest(readText('v4', name, 'request.txt'))
  request.headers['x-amz-date'] = context.timestamp
  if (options.sign_body) request.headers['x-amz-content-sha256'] = request.payloadHash
  if (token && !options.omit_session_token) request.headers['x-amz-security-token'] = token

  assert.equal(
    buildCanonicalRequest(request),
    readText('v4', name, 'header-canonical-request.txt'),
    name,
  )
  assert.equal(
    buildStringToSign(request, context),
    readText('v4', name, 'header-string-to-sign.txt'),
    name,
  )
  assert.equal(
    computeSignature(request, context),
    readText('v4', name, 'header-signature.txt'),
    name,
  )
}

function checkS3Example(example, { secretAccessKey, region, service, timestamp }) {
  const request = {
    ...example,
    path: encodePath(example.path),
    query: encodeQuery(Object.fromEntries(example.query)),
    headers: example.signedHeaders,
  }
  const context = { crypto, secretKey: secretAccessKey, region, service, timestamp }
  assert.equal(computeSignature(request, context), example.signature, example.name)
}

const caseNames = readdirSync(join(directory, 'v4')).filter(
  (name) => !INAPPLICABLE_CASE_PATTERN.test(name),
)
const examples = JSON.parse(readText('s3-doc-examples.json'))
assert.deepEqual([caseNames.length, examples.cases.length], [32, 5])
for (const name of caseNames) checkSuiteCase(name)
for (const example of examples.cases) checkS3Example(example, examples)
console.log(
  `The signer matches ${caseNames.length} suite cases and ${examples.cases.length} S3 examples.`,
)
