/** Control characters (except tab and newline), zero-width spaces and bidi overrides. */
const HIDDEN_CHARACTER = /[^\P{Cc}\t\n]|[\u200B\u202A-\u202E\u2066-\u2069]/gu

/** Escapes invisible characters, so that they cannot hide part of a command or a diff. */
export function revealHidden(text: string): string {
  return text.replace(HIDDEN_CHARACTER, (character) => {
    const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')
    return `‹U+${code}›`
  })
}
