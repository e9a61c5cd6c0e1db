/** Deeper nesting would leave no room for the text, so further markers are not parsed. */
const MAX_DEPTH = 8
const TAB_COLUMNS = 4

const QUOTE_MARKER = /^ {0,3}> ?/
const ITEM_MARKER = /^( {0,3}(?:[-*+]|(\d{1,9})[.)])(?: {1,4}(?=\S)|\s|$))(?:\[([ xX])\] +)?/
const STARTS_A_LIST = /^ *([-*+]|1[.)])\s+\S/
export const RULE = /^ {0,3}([-*_])(?:[ \t]*\1){2,}\s*$/

export interface Container {
  type: 'quote' | 'item'
  /** True in the container's first block, the only one that shows a list item's marker. */
  startsHere: boolean
  /** The columns by which an item's later lines are indented. */
  width: number
  number?: number
  isChecked?: boolean
}

interface NestedLine {
  containers: Container[]
  /** The line without its containers' markers and indents. */
  rest: string
}

export const isBlank = (line: string) => line.trim() === ''

/** Takes off up to `width` columns of spaces and tabs. */
export function unindent(line: string, width: number): { rest: string; isIndented: boolean } {
  let columns = 0
  let length = 0
  while (columns < width && (line[length] === ' ' || line[length] === '\t')) {
    columns += line[length] === '\t' ? TAB_COLUMNS : 1
    length += 1
  }
  return { rest: line.slice(length), isIndented: columns >= width }
}

/** Finds the open containers that the line stays in. Fenced code stays in its item at any indent. */
export function continueContainers(open: Container[], line: string, isFenced: boolean): NestedLine {
  let rest = line

  for (const [depth, { type, width }] of open.entries()) {
    const indent = unindent(rest, width)
    const staysIn =
      type === 'quote' ? QUOTE_MARKER.test(rest) : indent.isIndented || isFenced || isBlank(rest)
    if (!staysIn) return { containers: open.slice(0, depth), rest }

    rest = type === 'quote' ? rest.replace(QUOTE_MARKER, '') : indent.rest
  }
  return { containers: open, rest }
}

function toItem(
  [, marker = '', digits, checkMark]: RegExpExecArray,
  previous?: Container,
): Container {
  // Numbers are shown as written, except that a list of all "1." items is renumbered.
  const offset = digits === '1' ? (previous?.number ?? 0) : 0
  return {
    type: 'item',
    startsHere: true,
    width: Math.max(marker.length, marker.trimEnd().length + 1),
    ...(digits && { number: Number(digits) + offset }),
    ...(checkMark && { isChecked: checkMark !== ' ' }),
  }
}

/** Adds the quotes and items that start on this line. `open` are those of the line before. */
export function startContainers(
  line: NestedLine,
  open: Container[],
  isInParagraph = false,
): NestedLine {
  const { containers, rest } = line
  if (containers.length >= MAX_DEPTH || RULE.test(rest)) return line

  const nestIn = (container: Container, marker: string) =>
    startContainers({ containers: [...containers, container], rest: rest.slice(marker.length) }, [])

  const quote = QUOTE_MARKER.exec(rest)
  if (quote) return nestIn({ type: 'quote', startsHere: true, width: 0 }, quote[0])

  const item = ITEM_MARKER.exec(rest)
  if (!item || (isInParagraph && !STARTS_A_LIST.test(rest))) return line

  return nestIn(toItem(item, open[containers.length]), item[0])
}
