import { FarperchError } from '@farperch/protocol'

const ENCODINGS_BY_BOM: Record<string, string | undefined> = { fffe: 'utf-16le', feff: 'utf-16be' }

/** Decodes UTF-8, or UTF-16 with a BOM. As in git, a NUL means that the file is binary. */
export function decodeText(bytes: Buffer): string {
  const encoding = ENCODINGS_BY_BOM[bytes.toString('hex', 0, 2)] ?? 'utf-8'
  const text = new TextDecoder(encoding).decode(bytes)
  if (text.includes('\0')) {
    throw new FarperchError('not_text', 'This is a binary file, so it has no text to show.')
  }

  return text
}
