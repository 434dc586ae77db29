import fc from 'fast-check'
import { countUtf8Bytes, getUploadMimeType, sanitizeFileName } from './fileNames'

it('turns any text into one path segment of at most 255 bytes', () => {
  const anyName = fc.oneof(
    fc.string({ unit: 'binary', size: 'large' }),
    fc.stringMatching(/^[./\\ a]{0,6}$/),
  )
  fc.assert(
    fc.property(anyName, (text) => {
      const name = sanitizeFileName(text)
      expect(name).not.toMatch(/[/\\]|^\.*$/)
      expect(countUtf8Bytes(name)).toBeLessThanOrEqual(255)
    }),
    { seed: 3, numRuns: 500 },
  )
})

it('keeps the extension of a name that it shortens', () => {
  expect(sanitizeFileName(`${'é'.repeat(300)}.pdf`)).toBe(`${'é'.repeat(125)}.pdf`)
})

it.each([
  [{ name: 'a.PNG' }, 'key', 'image/png'],
  [{ name: 'a.bin' }, 'key.pdf', 'application/pdf'],
  [{ name: 'a.txt', mimeType: 'image/heic' }, 'key', 'image/heic'],
  [{ name: 'a', mimeType: 'text/plain\r\nx-amz-acl: public-read' }, 'key', 'text/plain'],
  [{ name: 'json' }, 'png', 'application/octet-stream'],
])('gives %j under the key %s the type %s', (file, key, expected) => {
  expect(getUploadMimeType(file, key)).toBe(expected)
})
