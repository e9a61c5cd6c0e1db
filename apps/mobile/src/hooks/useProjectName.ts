import { useStore } from 'zustand'

import { fileNameOf } from '../services/text/paths'
import { useMac } from './useMac'

/** A folder that is not one of the Mac's projects goes by its own name. */
export function useProjectName(projectPath: string | null): string | undefined {
  const name = useStore(
    useMac().projectStore,
    ({ projects }) => projects.find(({ path }) => path === projectPath)?.name,
  )
  return projectPath === null ? undefined : (name ?? fileNameOf(projectPath))
}
