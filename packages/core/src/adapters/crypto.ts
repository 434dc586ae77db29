/** Strings are hashed as UTF-8. */
export interface CryptoPrimitives {
  computeHash(algorithm: 'sha256' | 'md5', data: string | Uint8Array): Uint8Array
  computeHmacSha256(key: string | Uint8Array, data: string): Uint8Array
  generateRandomBytes(length: number): Uint8Array
}
