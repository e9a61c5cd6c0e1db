import { countGraphemes } from 'unicode-segmenter/grapheme'

const ENDS_IN_HALF_A_CHARACTER = /[\uD800-\uDBFF]$/
const STARTS_IN_HALF_A_CHARACTER = /^[\uDC00-\uDFFF]/

/** Counts graphemes: an emoji, a flag or an accented letter is one. */
export const countCharacters = (text: string): number => countGraphemes(text)

/** Returns the start of the text, without splitting a surrogate pair. */
export function takeStart(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(ENDS_IN_HALF_A_CHARACTER, '')
}

/** Returns the end of the text, without splitting a surrogate pair. */
export function takeEnd(text: string, maxLength: number): string {
  const start = Math.max(text.length - maxLength, 0)
  return text.slice(start).replace(STARTS_IN_HALF_A_CHARACTER, '')
}

export function shorten(text: string, maxLength: number): string {
  return text.length > maxLength ? `${takeStart(text, maxLength - 1)}…` : text
}

/** Formats "1 file" or "2 files". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`
}

export function formatAddress({ host, port }: { host: string; port: number }): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`
}
