import { useCallback, useEffect, useState } from 'react'

import type { Loaded } from './useLoad'
import { useMac } from './useMac'
import { useProjectLoad } from './useProjectLoad'

const TYPING_PAUSE_MS = 100

function usePausedText(text: string): string {
  const [pausedText, setPausedText] = useState(text)

  useEffect(() => {
    const timer = setTimeout(() => setPausedText(text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])

  return pausedText
}

/** The last answer stays until the next comes, so the list does not blink at each key. */
function useLastAnswer<Data>(loaded: Loaded<Data>, before: Data): Data {
  const [answer, setAnswer] = useState(before)
  if (loaded.status === 'ready' && loaded.data !== answer) setAnswer(loaded.data)

  return answer
}

/** Searches names and text side by side, so that the quick one does not wait for the slow one. */
export function useFileSearch(projectPath: string, typed: string) {
  const { findNames, findText } = useMac().fileSearch
  const query = usePausedText(typed)
  const names = useProjectLoad(
    projectPath,
    useCallback(() => findNames(projectPath, query), [findNames, projectPath, query]),
  )
  const text = useProjectLoad(
    projectPath,
    useCallback(() => findText(projectPath, query), [findText, projectPath, query]),
  )
  const data = { names: useLastAnswer(names, []), text: useLastAnswer(text, { files: [] }) }

  const searches = [names, text]
  const failed = searches.find((search) => search.status === 'failed')
  const found: Loaded<typeof data> = {
    ...(failed ?? { status: 'ready', data }),
    reload: () => searches.forEach(({ reload }) => reload()),
    isReloading: searches.some(({ isReloading }) => isReloading),
  }

  return { found, isSearching: searches.some(({ status }) => status === 'loading') }
}
