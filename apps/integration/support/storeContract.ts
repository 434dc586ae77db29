import { MIB } from '@noria/core/lib/units'
import { writeTestFile, generateBucketName, hashFile } from './testApp'

const UNUSUAL_KEYS = [
  "it's (1)!*.jpg",
  'a+b 5%.txt',
  'R&D.pdf',
  '007',
  'true',
  'a%20b',
  ' padded ',
  'a<b>#c?d="e"',
  'x+y z/日本語 😀.txt',
  'e\u0301',
  'tab\tline\nbreak',
]

/** What every store must do, as seen through shortcuts. `createApp` takes endpoint fields to override. */
export function describeStoreContract(title, createApp) {
  describe(`store contract: ${title}`, () => {
    let app
    let bucket

    beforeEach(async () => {
      app = await createApp({})
      bucket = await app.createBucket()
    })

    it('lists a new bucket', async () => {
      expect(await app.requireAction('listBuckets')).toContain(bucket)
    })

    it('refuses to create a bucket that exists', async () => {
      expect(await app.runAction('createBucket', { bucket })).toMatchObject({
        message: 'Name taken',
      })
    })

    it('deletes a bucket whose last file was deleted', async () => {
      await app.uploadText(bucket, 'a/b/c.txt', 'content')
      await app.requireAction('deleteFile', { bucket, key: 'a/b/c.txt' })
      await app.requireAction('deleteBucket', { bucket })
      expect(await app.requireAction('listBuckets')).not.toContain(bucket)
    })

    it('keeps a bucket that holds a file', async () => {
      await app.uploadText(bucket, 'deep/only-copy.txt', 'precious')
      expect(await app.runAction('deleteBucket', { bucket })).toMatchObject({
        message: 'Bucket not empty',
      })
      expect(await app.downloadText(bucket, 'deep/only-copy.txt')).toBe('precious')
    })

    it.each([0, 1, 5 * MIB, 5 * MIB + 1, 16 * MIB + 7])(
      'returns the %d bytes that were uploaded',
      async (size) => {
        const file = writeTestFile(size)
        await app.requireAction('uploadFile', { bucket, key: 'data', file })
        const download = await app.requireAction('downloadFile', { bucket, key: 'data' })
        expect(hashFile(download.path)).toBe(hashFile(file))
      },
    )

    it('stores, lists and fetches unusual keys exactly', async () => {
      for (const key of UNUSUAL_KEYS) await app.uploadText(bucket, key, key)
      const listedKeys = await app.requireAction('listFiles', { bucket })
      expect(listedKeys.toSorted()).toEqual(UNUSUAL_KEYS.toSorted())
      for (const key of UNUSUAL_KEYS) expect(await app.downloadText(bucket, key)).toBe(key)
    })

    it('gives a download the name of its key and the type of its source', async () => {
      await app.requireAction('uploadFile', {
        bucket,
        key: 'shots/latest',
        file: writeTestFile('pixels', 'photo.PNG'),
      })
      expect(
        await app.requireAction('downloadFile', { bucket, key: 'shots/latest' }),
      ).toMatchObject({ name: 'latest', mimeType: 'image/png' })
    })

    it('pages through a directory without losing or repeating an entry', async () => {
      for (const name of ['a+%41&1', 'a+%41&2', 'b c', 'sub/1', 'sub/2', 'z'])
        await app.uploadText(bucket, `my dir/${name}`, 'x')
      const names = []
      let continuationToken
      do {
        const input = { bucket, prefix: 'my dir/', delimiter: '/', max: 2, continuationToken }
        const page = await app.service.runOperation('listFiles', input, app)
        names.push(...page.prefixes, ...page.objects.map(({ key }) => key))
        continuationToken = page.continuationToken
      } while (continuationToken)
      expect(names.toSorted()).toEqual(
        ['a+%41&1', 'a+%41&2', 'b c', 'sub/', 'z'].map((name) => `my dir/${name}`),
      )
    })

    it.each(['downloadFile', 'getFileLink'])('%s reports a missing file', async (action) => {
      expect(await app.runAction(action, { bucket, key: 'missing' })).toMatchObject({
        message: 'File not found',
      })
    })

    it.each(['listFiles', 'deleteBucket'])('%s reports a missing bucket', async (action) => {
      expect(await app.runAction(action, { bucket: generateBucketName() })).toMatchObject({
        message: 'Bucket not found',
      })
    })

    it('rejects a wrong secret', async () => {
      const unauthorizedApp = await createApp({ secretKey: 'wrong' })
      expect((await unauthorizedApp.runAction('listBuckets')).message).toMatch(
        /^Credentials rejected/,
      )
    })

    it('rejects a wrong secret while a large body is being sent', async () => {
      const unauthorizedApp = await createApp({ secretKey: 'wrong' })
      const reply = await unauthorizedApp.runAction('uploadFile', {
        bucket,
        key: 'data',
        file: writeTestFile(5 * MIB),
      })
      expect(reply.message).toMatch(/^Credentials rejected/)
    })

    it('rejects an unknown access key', async () => {
      const unauthorizedApp = await createApp({ accessKeyId: `GK${'0'.repeat(24)}` })
      expect((await unauthorizedApp.runAction('listBuckets')).message).toMatch(
        /^Credentials rejected/,
      )
    })
  })
}
