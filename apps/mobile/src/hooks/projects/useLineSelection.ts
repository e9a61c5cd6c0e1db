import { useCallback, useState } from 'react'

import type { Extent } from '../../services/code/lineLayout'
import type { LineSegment } from '../../services/projects/viewer/codeDocument'
import {
  rangeOf,
  type Selection,
  selectLine,
  tapLine,
} from '../../services/projects/viewer/selection'

const startOf = (line: number): LineSegment => ({ line, start: 0, end: 0 })

export type LineSelection = ReturnType<typeof useLineSelection>

/** Tracks the selected lines and the line to scroll to. `goTo` sets both. */
export function useLineSelection(lineCount: number, firstLine?: number, firstMatch?: Extent) {
  const [selection, setSelection] = useState(firstLine ? selectLine(firstLine) : undefined)
  const [destination, setDestination] = useState(
    firstLine ? { ...startOf(firstLine), ...firstMatch } : undefined,
  )
  const tap = useCallback((line: number) => setSelection((before) => tapLine(before, line)), [])

  function goTo(lines: Selection): void {
    setSelection(lines)
    setDestination(startOf(lines.anchor))
  }

  return {
    range: selection && rangeOf(selection, lineCount),
    destination,
    tap,
    goTo,
    clear: () => setSelection(undefined),
  }
}
