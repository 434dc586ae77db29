import { createHash, createHmac, randomBytes } from 'node:crypto'
import type { CryptoPrimitives } from '@noria/core/adapters/crypto'

export const nodeCrypto: CryptoPrimitives = {
  computeHash: (algorithm, data) => createHash(algorithm).update(data).digest(),
  computeHmacSha256: (key, data) => createHmac('sha256', key).update(data).digest(),
  generateRandomBytes: (length) => randomBytes(length),
}
