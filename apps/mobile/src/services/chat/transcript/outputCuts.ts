import { countOf } from '@farperch/protocol'

const FIRST_LINES = 6
const LAST_LINES = 12
/** Fewer than this are not worth a tap. */
const MIN_FOLDED_LINES = 12

const CUT_MARK = /^⋯ .+ left out ⋯$/

/** Stands in a tool's output where the bridge left some out. */
export const markCut = (length: number) => `\n⋯ ${countOf(length, 'character')} left out ⋯\n`

/** The two ends of a long output, with any cut marked between them. A short one gives nothing. */
export function foldOutput(output: string) {
  const lines = output.split('\n')
  const middle = lines.slice(FIRST_LINES, -LAST_LINES)
  if (middle.length < MIN_FOLDED_LINES) return undefined

  const cutMarks = middle.filter((line) => CUT_MARK.test(line))
  return {
    start: lines.slice(0, FIRST_LINES).join('\n'),
    foldedCount: middle.length - cutMarks.length,
    end: [...cutMarks, ...lines.slice(-LAST_LINES)].join('\n'),
  }
}
