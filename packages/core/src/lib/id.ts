import { base64urlnopad } from '@scure/base'
import type { CryptoPrimitives } from '../adapters/crypto'

/** Returns 20 characters that are safe in file names and secure store keys. */
export function generateId(crypto: CryptoPrimitives): string {
  return base64urlnopad.encode(crypto.generateRandomBytes(15))
}
