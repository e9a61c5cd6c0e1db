import type { Syntax } from './syntaxes'

export const SLICE_LINES = 16

/** A few lines of code that can be highlighted independently of the lines before them. */
export interface CodeSlice {
  lines: string[]
  /** The opening token of the comment or string that the slice starts inside, if any. */
  opener: string
}

/** Finds the next slice's `opener`. This is much cheaper than highlighting. */
function findNextOpener({ lines, opener }: CodeSlice, syntax?: Syntax): string {
  if (!syntax) return ''

  const text = `${opener}\n${lines.join('\n')}`
  const open: string[] = []
  let position = 0

  for (;;) {
    const innermost = open.at(-1)
    const construct = innermost ? syntax.constructs[innermost] : undefined
    const pattern = construct?.inside ?? syntax.outside

    pattern.lastIndex = position
    const token = pattern.exec(text)?.[0]
    if (!token) return open.join(' ')

    position = pattern.lastIndex
    if (token === construct?.closer) open.pop()
    else if (syntax.constructs[token]) open.push(token)
  }
}

/** Reuses every full slice, so that nothing is highlighted twice. */
export function appendLines(slices: CodeSlice[], lines: string[], syntax?: Syntax): CodeSlice[] {
  const extended = [...slices]
  let taken = 0

  while (taken < lines.length) {
    const last = extended.at(-1)
    const unfilled = last && last.lines.length < SLICE_LINES ? extended.pop() : undefined
    const slice = unfilled ?? { lines: [], opener: last ? findNextOpener(last, syntax) : '' }

    const added = lines.slice(taken, taken + SLICE_LINES - slice.lines.length)
    extended.push({ opener: slice.opener, lines: [...slice.lines, ...added] })
    taken += added.length
  }
  return extended
}
