import type { LogLine } from '@farperch/protocol'
import { useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import { listErrors, wordingOf } from '../../services/builds/logTexts'

export type ErrorJumps = ReturnType<typeof useErrorJumps>

/** Steps through a log's errors, and round to the first again. */
export function useErrorJumps(rows: LogLine[], scrollToRow: (index: number) => void) {
  const [markedSeq, setMarkedSeq] = useState<number>()
  const errors = listErrors(rows)
  const position = errors.findIndex(({ seq }) => seq === markedSeq) + 1

  function jumpToNext(): void {
    const next = errors[position] ?? errors[0]
    if (!next) return

    setMarkedSeq(next.seq)
    scrollToRow(rows.indexOf(next))
    AccessibilityInfo.announceForAccessibility(wordingOf(next))
  }

  return {
    firstError: errors[0],
    markedSeq,
    label: position === 0 ? 'Next error' : `Error ${position} of ${errors.length}`,
    jumpToNext,
  }
}
