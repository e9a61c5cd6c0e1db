import type { NameMatch, Result } from '@farperch/protocol'
import { useCallback, useEffect, useState } from 'react'

import type { Loaded } from './useLoad'
import { useMac } from './useMac'
import { useProjectLoad } from './useProjectLoad'

const TYPING_PAUSE_MS = 100

/** Each is absent until its first answer. */
export interface FoundInProject {
  names?: NameMatch[]
  text?: Result<'fs.search'>
}

function usePausedText(text: string): string {
  const [pausedText, setPausedText] = useState(text)

  useEffect(() => {
    const timer = setTimeout(() => setPausedText(text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])

  return pausedText
}

/** The last answer stays until the next comes, so the list does not blink at each key. */
function useLastAnswer<Data>(loaded: Loaded<Data>): Data | undefined {
  const [answer, setAnswer] = useState<Data>()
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
  const data: FoundInProject = { names: useLastAnswer(names), text: useLastAnswer(text) }

  const searches = [names, text]
  const failed = searches.find((search) => search.status === 'failed')
  const found: Loaded<FoundInProject> = {
    ...(failed ?? { status: 'ready', data }),
    reload: () => searches.forEach(({ reload }) => reload()),
    isReloading: searches.some(({ isReloading }) => isReloading),
  }

  return { found, isSearching: searches.some(({ status }) => status === 'loading') }
}
