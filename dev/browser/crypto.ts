import { hmac } from '@noble/hashes/hmac.js'
import { md5 } from '@noble/hashes/legacy.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import type { CryptoPrimitives } from '@noria/core/adapters/crypto'

const HASH_FUNCTIONS = { md5, sha256 }

function toBytes(data: string | Uint8Array): Uint8Array {
  return typeof data === 'string' ? utf8ToBytes(data) : data
}

export const browserCrypto: CryptoPrimitives = {
  computeHash: (algorithm, data) => HASH_FUNCTIONS[algorithm](toBytes(data)),
  computeHmacSha256: (key, data) => hmac(sha256, toBytes(key), toBytes(data)),
  generateRandomBytes: randomBytes,
}
