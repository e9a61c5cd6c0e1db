const PLAIN_WORD = /^[\w:./@+-]+$/

/** Quotes an argument as it would be typed in a terminal. */
export function quoteForShell(word: string): string {
  return PLAIN_WORD.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`
}
