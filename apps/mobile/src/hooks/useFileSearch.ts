import type { NameMatch, Result } from '@farperch/protocol'
import { useCallback } from 'react'

import { useLastAnswer } from './useLastAnswer'
import type { Loaded } from './useLoad'
import { useMac } from './useMac'
import { usePausedText } from './usePausedText'
import { useProjectLoad } from './useProjectLoad'

/** Each is absent until its first answer. */
export interface FoundInProject {
  names?: NameMatch[]
  text?: Result<'fs.search'>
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
