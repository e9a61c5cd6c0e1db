import type { NameMatch, Result } from '@farperch/protocol'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { projectKey } from '../../services/connection/queries'
import { useDebouncedValue } from '../common/useDebouncedValue'
import { useMac } from '../common/useMac'

/** Each field is undefined until its search first returns. */
export interface FileSearchData {
  names?: NameMatch[]
  text?: Result<'fs.search'>
}

/** Keeps the previous matches while loading, so the list does not flicker on each keystroke. */
export function useNameSearch(projectPath: string, query: string) {
  const { files } = useMac()
  return useQuery({
    queryKey: projectKey(projectPath, 'nameSearch', query),
    queryFn: () => files.findNames(projectPath, query),
    placeholderData: keepPreviousData,
  })
}

/** Searches names and text in parallel, so that the fast search does not wait for the slow one. */
export function useFileSearch(projectPath: string, typed: string) {
  const { files } = useMac()
  const query = useDebouncedValue(typed)
  const names = useNameSearch(projectPath, query)
  const text = useQuery({
    queryKey: projectKey(projectPath, 'textSearch', query),
    queryFn: () => files.findText(projectPath, query),
    placeholderData: keepPreviousData,
  })
  const data: FileSearchData = { names: names.data, text: text.data }
  const error = names.error ?? text.error

  return {
    // If either search fails, the other's results alone would look complete.
    data: error ? undefined : data,
    error,
    isFetching: names.isFetching || text.isFetching,
    refetch: () => Promise.all([names.refetch(), text.refetch()]),
  }
}
