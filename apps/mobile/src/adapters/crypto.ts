import type { CryptoPrimitives } from '@noria/core/adapters/crypto'
import { createHash, createHmac, randomBytes } from 'react-native-quick-crypto'

export const crypto: CryptoPrimitives = {
  computeHash: (algorithm, data) => createHash(algorithm).update(data).digest(),
  computeHmacSha256: (key, data) => createHmac('sha256', key).update(data).digest(),
  generateRandomBytes: (length) => randomBytes(length),
}
