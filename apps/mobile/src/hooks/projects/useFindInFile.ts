import { useDeferredValue, useMemo, useState } from 'react'

import { findInFile } from '../../services/projects/viewer/findInFile'

export type FindInFile = ReturnType<typeof useFindInFile>

export function useFindInFile(lines: string[]) {
  const [isOpen, setIsOpen] = useState(false)
  const [query, setQuery] = useState('')
  const [wantedIndex, setWantedIndex] = useState(0)

  // Deferred, so that typing stays responsive while a large file is searched.
  const searched = useDeferredValue(isOpen ? query : '')
  const matches = useMemo(() => findInFile(lines, searched), [lines, searched])
  const index = Math.min(wantedIndex, matches.length - 1)

  function changeQuery(text: string): void {
    setQuery(text)
    setWantedIndex(0)
  }

  function step(by: 1 | -1): void {
    if (matches.length > 0) setWantedIndex((index + by + matches.length) % matches.length)
  }

  return {
    isOpen,
    setIsOpen,
    query,
    changeQuery,
    matches,
    index,
    currentMatch: matches[index],
    step,
  }
}
