import { resolveAddress } from './addressing'

it.each([
  ['https://s3.test', 'virtual', 'photos', 'photos.s3.test/a%20b'],
  ['https://s3.test', 'path', 'photos', 's3.test/photos/a%20b'],
  ['https://s3.test:9000', 'virtual', 'photos', 'photos.s3.test:9000/a%20b'],
  ['https://s3.test/storage/v1', 'path', 'photos', 's3.test/storage/v1/photos/a%20b'],
  ['https://s3.test', 'virtual', 'my.photos', 's3.test/my.photos/a%20b'],
  ['https://s3.test', 'virtual', 'Old_Bucket', 's3.test/Old_Bucket/a%20b'],
  ['https://127.0.0.1:9000', 'virtual', 'photos', '127.0.0.1:9000/photos/a%20b'],
  ['https://[::1]:9000', 'virtual', 'photos', '[::1]:9000/photos/a%20b'],
])('addresses %s in %s style for the bucket %s', (url, addressing, bucket, expected) => {
  const { host, path } = resolveAddress({ url, addressing }, { bucket, key: 'a b' })
  expect(host + path).toBe(expected)
})
