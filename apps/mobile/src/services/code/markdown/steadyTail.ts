/** A line that could still become a fence, a rule, a list item or a heading. */
const ONLY_A_MARKER = /^\s*(?:[`~]{1,2}|(?:```|~~~).*|[-=*_+#>\s]+|\d+[.)]?\s*)$/
const TABLE_ROW = /^\s*\|/

function closeEmphasis(line: string): string {
  const text = line.replace(/[*`\s]+$/, '')
  const closed = ['`', '**'].filter((marker) => text.split(marker).length % 2 === 0)
  return closed.length > 0 ? text + closed.join('') : line
}

/** Holds back, or closes, whatever would look one way now and another way a chunk later. */
export function steadyTail(text: string): string {
  const lines = text.split('\n')
  const unfinished = lines.pop() ?? ''

  const awaitsDelimiterRow =
    TABLE_ROW.test(lines.at(-1) ?? '') && !TABLE_ROW.test(lines.at(-2) ?? '')
  if (awaitsDelimiterRow) return lines.slice(0, -1).join('\n')
  if (ONLY_A_MARKER.test(unfinished) || TABLE_ROW.test(unfinished)) return lines.join('\n')

  const isInNestedFence = text.split('```').length % 2 === 0
  return [...lines, isInNestedFence ? unfinished : closeEmphasis(unfinished)].join('\n')
}
