import { useQuery } from '@tanstack/react-query'

import { projectKey } from '../../services/connection/queries'
import { useMac } from '../common/useMac'

/** The path of the project's file that has this name, once the Mac has found one. */
export function useNamedFile(projectPath: string, name: string): string | undefined {
  const { files } = useMac()
  const { data } = useQuery({
    queryKey: projectKey(projectPath, 'namedFile', name),
    queryFn: () => files.locate(projectPath, name),
    staleTime: Infinity,
  })
  return data ?? undefined
}
