import { useStore } from 'zustand'

import { fileNameOf } from '../../services/common/paths'
import { useMac } from '../common/useMac'

/** A folder that is not one of the Mac's projects goes by its own name. */
export function useProjectName(projectPath: string | null): string | undefined {
  const name = useStore(
    useMac().projects.store,
    ({ projects }) => projects.find(({ path }) => path === projectPath)?.name,
  )
  return projectPath === null ? undefined : (name ?? fileNameOf(projectPath))
}
