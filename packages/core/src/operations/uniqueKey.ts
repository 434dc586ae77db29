import { base32nopad } from '@scure/base'
import type { CryptoPrimitives } from '../adapters/crypto'
import { sanitizeFileName } from '../lib/fileNames'
import { formatBasicTimestamp } from '../s3/signer'

/** Returns `<prefix><name>-<UTC time>-<6 random characters>.<extension>`. */
export function generateUniqueKey(
  crypto: CryptoPrimitives,
  prefix: string,
  fileName: string,
): string {
  const randomText = base32nopad.encode(crypto.generateRandomBytes(5)).slice(0, 6).toLowerCase()
  return prefix + sanitizeFileName(fileName, `-${formatBasicTimestamp(new Date())}-${randomText}`)
}
