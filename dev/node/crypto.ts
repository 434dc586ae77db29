import { createHash, createHmac, randomBytes } from 'node:crypto'
import type { CryptoAdapter } from '@noria/core/adapters/crypto'

export const nodeCrypto: CryptoAdapter = {
  computeHash: (algorithm, data) => createHash(algorithm).update(data).digest(),
  computeHmacSha256: (key, data) => createHmac('sha256', key).update(data).digest(),
  generateRandomBytes: (length) => randomBytes(length),
}
