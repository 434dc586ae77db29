// Inspects the output of `npm run export` in apps/mobile.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import {
  DEMO_LIMITED_LOGIN,
  DEMO_LOGIN,
  DEMO_URL,
  GUEST_LOGIN,
  OWNER_LOGIN,
} from '@noria/dev/testLogins'

const EXPORT_DIRECTORY = join(__dirname, '../../mobile/dist')
const MAX_BYTECODE_BYTES = 6_000_000
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|apps\/(integration|benchmark))\/|@noria\/dev|@aws-sdk|@smithy|\.test\.tsx?$/
const TEST_VALUES = [
  DEMO_URL,
  ...[DEMO_LOGIN, DEMO_LIMITED_LOGIN, OWNER_LOGIN, GUEST_LOGIN].flatMap(Object.values),
]

const readExport = (path) => readFileSync(join(EXPORT_DIRECTORY, path))

for (const platform of ['ios', 'android']) {
  const { bundle } = JSON.parse(readExport('metadata.json')).fileMetadata[platform]
  const bytecode = readExport(bundle)
  const { sources } = JSON.parse(readExport(`${bundle}.map`))

  assert.ok(
    sources.includes('/packages/core/src/service.ts'),
    'the source map has an unexpected path format',
  )
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  )
  assert.deepEqual(
    TEST_VALUES.filter((value) => bytecode.includes(value)),
    [],
  )
  assert.ok(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `${platform} bytecode is ${bytecode.length} bytes`,
  )
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, ${sources.length} modules, no dev code, test login or AWS SDK`,
  )
}
