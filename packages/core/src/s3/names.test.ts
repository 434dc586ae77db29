import { keySchema, newBucketNameSchema } from './names'

it.each(['abc', 'trip-photos-2024', 'a.b.c', '1.2.3', 'a'.repeat(63)])(
  'accepts the new bucket name %s',
  (name) => {
    expect(newBucketNameSchema.parse(` ${name}\n`)).toBe(name)
  },
)

it.each([
  ['Bad_Name', 'lowercase'],
  ['ab', '3 to 63'],
  ['a'.repeat(64), '3 to 63'],
  ['-abc', 'Start and end'],
  ['abc.', 'Start and end'],
  ['192.0.2.1', 'IP address'],
])('says what is wrong with the new bucket name %s', (name, expectedText) => {
  expect(newBucketNameSchema.safeParse(name).error.issues[0].message).toContain(expectedText)
})

it('measures a key in UTF-8 bytes', () => {
  expect(keySchema.safeParse('😀'.repeat(256)).success).toBe(true)
  expect(keySchema.safeParse(`${'😀'.repeat(256)}a`).success).toBe(false)
})
