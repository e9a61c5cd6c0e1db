/** A last line counts whether or not it has its line end. */
export function splitLines(text: string): string[] {
  return text === '' ? [] : text.replace(/\n$/, '').split('\n')
}

/** All of the text, as a unified diff's added or removed lines. */
export function markLines(sign: '+' | '-', text: string): string[] {
  return splitLines(text).map((line) => sign + line)
}
