import { base32nopad } from '@scure/base'
import type { CryptoAdapter } from '../adapters/crypto'
import { sanitizeFileName } from '../lib/fileNames'
import { formatTimestamp } from '../s3/signer'

/** Returns `<prefix><name>-<UTC time>-<6 random characters>.<extension>`. */
export function generateUniqueKey(crypto: CryptoAdapter, prefix: string, fileName: string): string {
  const randomText = base32nopad.encode(crypto.generateRandomBytes(5)).slice(0, 6).toLowerCase()
  return prefix + sanitizeFileName(fileName, `-${formatTimestamp(new Date())}-${randomText}`)
}
