import type { CryptoAdapter } from '@noria/core/adapters/crypto'
import { createHash, createHmac, randomBytes } from 'react-native-quick-crypto'

export const crypto: CryptoAdapter = {
  computeHash: (algorithm, data) => createHash(algorithm).update(data).digest(),
  computeHmacSha256: (key, data) => createHmac('sha256', key).update(data).digest(),
  generateRandomBytes: (length) => randomBytes(length),
}
