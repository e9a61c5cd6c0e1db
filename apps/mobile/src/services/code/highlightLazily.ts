import { highlightSlice, type Span } from './highlight'
import type { Language } from './languages'
import { appendLines, type CodeSlice, SLICE_LINES } from './slices'

/** A longer line is data or minified code. It stays plain, and its neighbours keep their colours. */
const MAX_HIGHLIGHTED_LINE_LENGTH = 5000

const isPlain = (text: string) => text.length > MAX_HIGHLIGHTED_LINE_LENGTH

/** Returns a lookup of spans by line number. Each slice is highlighted on first use, and cached. */
export function highlightLazily(lines: string[], language?: Language): (line: number) => Span[] {
  let slices: CodeSlice[] = []
  const highlighted = new Map<number, Span[][]>()

  function highlight(sliceIndex: number): Span[][] {
    const unsliced = lines
      .slice(slices.length * SLICE_LINES, (sliceIndex + 1) * SLICE_LINES)
      .map((text) => (isPlain(text) ? '' : text))
    slices = appendLines(slices, unsliced, language?.syntax)

    const slice = slices[sliceIndex]
    const spans = slice ? highlightSlice(slice, language) : []
    highlighted.set(sliceIndex, spans)
    return spans
  }

  return (line) => {
    const text = lines[line - 1] ?? ''
    if (isPlain(text)) return [{ text }]

    const sliceIndex = Math.floor((line - 1) / SLICE_LINES)
    const spans = highlighted.get(sliceIndex) ?? highlight(sliceIndex)
    return spans[(line - 1) % SLICE_LINES] ?? []
  }
}
