const PLAIN_WORD = /^[\w./-]+$/

/** A word as it would be typed in a terminal. For showing only: nothing here runs through a shell. */
export function quoteForShell(word: string): string {
  return PLAIN_WORD.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`
}
