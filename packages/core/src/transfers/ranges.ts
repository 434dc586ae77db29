import type { ByteRange } from '../adapters/fileSystem'

export function getRangeLength({ start, end }: ByteRange): number {
  return end - start
}

/** Splits `range` into pieces of `pieceLength` bytes, of which the last may be shorter. */
export function splitRange(range: ByteRange, pieceLength: number): ByteRange[] {
  const pieces: ByteRange[] = []
  for (let start = range.start; start < range.end; start += pieceLength) {
    pieces.push({ start, end: Math.min(start + pieceLength, range.end) })
  }
  return pieces
}
