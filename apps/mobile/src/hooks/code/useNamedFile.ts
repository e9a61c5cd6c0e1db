import { useQuery } from '@tanstack/react-query'

import { useMac } from '../common/useMac'

/** The path of the project's file that has this name, once the Mac has found one. */
export function useNamedFile(projectPath: string, name: string): string | undefined {
  return useQuery(useMac().files.locationQuery(projectPath, name)).data ?? undefined
}
