import { createEndpointFormSchema } from './endpointForm'

const VALID_FORM = { name: 'Home', url: 'https://s3.test', accessKeyId: 'KEY', secretKey: 'secret' }

const parseForm = (fields) =>
  createEndpointFormSchema(['Café NAS']).safeParse({ ...VALID_FORM, ...fields })

it.each([
  ['HTTPS://S3.Test/', 'https://s3.test'],
  ['s3.test', 'https://s3.test'],
  ['nas:9000', 'https://nas:9000'],
  ['httpd.test', 'https://httpd.test'],
  ['https://s3.test:443//', 'https://s3.test'],
  ['\ufeff\u200b https://s3.test\u00a0\r\n', 'https://s3.test'],
  ['https://s3.test/Storage/', 'https://s3.test/Storage'],
  ['https://[::1]:9000', 'https://[::1]:9000'],
  ['https://ref.supabase.co', 'https://ref.supabase.co/storage/v1/s3'],
  ['https://id.eu.r2.cloudflarestorage.com', 'https://id.eu.r2.cloudflarestorage.com'],
])('cleans the URL %j', (url, expected) => {
  expect(parseForm({ url }).data).toMatchObject({ url: expected, buckets: [] })
})

it.each([
  [
    'https://pics.s3.eu-west-1.amazonaws.com/a.jpg?x=1',
    'https://s3.eu-west-1.amazonaws.com',
    'eu-west-1',
  ],
  ['https://s3.amazonaws.com/pics/a.jpg', 'https://s3.amazonaws.com', 'us-east-1'],
  ['https://id.r2.cloudflarestorage.com/pics', 'https://id.r2.cloudflarestorage.com', 'auto'],
  ['https://pics.id.r2.cloudflarestorage.com', 'https://id.r2.cloudflarestorage.com', 'auto'],
  ['pics.fra1.digitaloceanspaces.com', 'https://fra1.digitaloceanspaces.com', 'fra1'],
  ['pics.s3.us-west-004.backblazeb2.com', 'https://s3.us-west-004.backblazeb2.com', 'us-west-004'],
])('separates the bucket and region from %s', (url, expectedUrl, region) => {
  expect(parseForm({ url }).data).toMatchObject({
    url: expectedUrl,
    region,
    buckets: [{ name: 'pics' }],
  })
})

it('cleans pasted keys and a region in capitals', () => {
  const { data } = parseForm({
    accessKeyId: ' KEY\u200e\n',
    secretKey: '\ts e/c+ret\r\n',
    region: ' EU-West-1 ',
  })
  expect(data).toMatchObject({ accessKeyId: 'KEY', secretKey: 's e/c+ret', region: 'eu-west-1' })
})

it.each([
  [{ url: 'http://s3.test' }, 'TLS required'],
  [{ url: ' HTTP://s3.test' }, 'TLS required'],
  [{ url: 's3://pics' }, 'The URL must start with https://.'],
  [{ url: 'https://' }, 'Enter a host after https://.'],
  [{ url: 'https:///pics' }, 'Enter a host after https://.'],
  [{ url: '' }, 'Enter the URL.'],
  [{ url: 'https://key:secret@s3.test' }, 'Remove the user name and password from the URL.'],
  [{ url: 'https://https://s3.test' }, 'The URL contains https:// twice.'],
  [{ url: 'https://s3.test:99999' }, 'Enter a valid URL, such as https://s3.example.com.'],
  [{ name: ' ' }, 'Enter a name.'],
  [{ name: 'a'.repeat(41) }, 'Use at most 40 characters.'],
  [{ name: ' CAFE\u0301  nas' }, 'Another endpoint has this name.'],
  [{ region: 'EU (Ireland)' }, 'Use the region’s code, such as eu-west-1.'],
  [{ secretKey: 'KEY\nsecret' }, 'The secret key must be on one line.'],
])('refuses %j', (fields, message) => {
  expect(parseForm(fields).error.issues[0].message).toBe(message)
})
