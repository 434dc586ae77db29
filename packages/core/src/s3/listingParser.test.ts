import fc from 'fast-check'
import { parseBucketPage, parseObjectPage } from './listingParser'

const PROPERTY_OPTIONS = { seed: 11, numRuns: 1000 }
const URL_ENCODING = '<EncodingType>url</EncodingType>'

function buildListing(keyXml, extraXml = '') {
  const contents = `<Contents><Key>${keyXml}</Key><ETag>&#34;abc&#34;</ETag><Size>12</Size></Contents>`
  return `<?xml version="1.0"?>\n<ListBucketResult xmlns="s3">${contents}${extraXml}</ListBucketResult>`
}

const parseKey = (...args) => parseObjectPage(buildListing(...args)).objects[0].key

function getOutcome(xml) {
  try {
    parseObjectPage(xml)
    return 'parsed'
  } catch (error) {
    return error.code
  }
}

it('returns any URL-encoded key exactly', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (key) => {
      expect(parseKey(encodeURIComponent(key).replaceAll('%20', '+'), URL_ENCODING)).toBe(key)
    }),
    PROPERTY_OPTIONS,
  )
})

it('returns any XML-escaped key exactly', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (key) => {
      expect(
        parseKey(
          key.replace(/[^\w ]/gu, (character) => `&#x${character.codePointAt(0).toString(16)};`),
        ),
      ).toBe(key)
    }),
    PROPERTY_OPTIONS,
  )
})

it.each(['a+b%20c', '007', ' padded ', ' '])(
  'leaves the key %j alone when the reply names no encoding',
  (key) => {
    expect(parseKey(key)).toBe(key)
  },
)

it('never decodes the continuation token', () => {
  const paging =
    '<IsTruncated>true</IsTruncated><NextContinuationToken>a+%41&amp;2</NextContinuationToken>'
  expect(parseObjectPage(buildListing('a', URL_ENCODING + paging)).continuationToken).toBe(
    'a+%41&2',
  )
})

it('rejects a truncated page that has no token', () => {
  expect(getOutcome(buildListing('a', '<IsTruncated>true</IsTruncated>'))).toBe(
    'incomplete_response',
  )
})

it('rejects a listing that is cut off at any offset', () => {
  const xml = buildListing('a', URL_ENCODING)
  for (let length = 0; length < xml.length; length++) {
    expect(['incomplete_response', 'not_s3']).toContain(getOutcome(xml.slice(0, length)))
  }
})

it('gives a mapped error, never a crash, for damaged XML', () => {
  const xml = buildListing('a%20b', URL_ENCODING)
  const anyDamage = fc.oneof(
    fc.string(),
    fc.constantFrom('<', '</', '<!--', '<![CDATA[', '<!DOCTYPE [', '<?', '="', '&#x110000;', '%'),
  )
  fc.assert(
    fc.property(fc.nat(xml.length), fc.nat(20), anyDamage, (offset, removedLength, damage) => {
      const outcome = getOutcome(xml.slice(0, offset) + damage + xml.slice(offset + removedLength))
      expect(['parsed', 'incomplete_response', 'not_s3']).toContain(outcome)
    }),
    PROPERTY_OPTIONS,
  )
})

it('reads an empty bucket list', () => {
  expect(
    parseBucketPage('<ListAllMyBucketsResult><Buckets/></ListAllMyBucketsResult>').buckets,
  ).toEqual([])
})
