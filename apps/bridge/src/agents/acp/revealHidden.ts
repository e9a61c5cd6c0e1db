/** Control characters but tab and newline, a zero-width space, and the marks that reorder text. */
const HIDDEN_CHARACTER = /[^\P{Cc}\t\n]|[\u200B\u202A-\u202E\u2066-\u2069]/gu

/** Spells out what a screen would not draw, so that a command or a diff reads as what it is. */
export function revealHidden(text: string): string {
  return text.replace(HIDDEN_CHARACTER, (character) => {
    const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')
    return `‹U+${code}›`
  })
}
