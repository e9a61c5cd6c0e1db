import { useStore } from 'zustand'

import { fileNameOf } from '../../services/common/paths'
import { useMac } from '../common/useMac'

/** Falls back to the folder's name for a path that is not a listed project. */
export function useProjectName(projectPath: string | null): string | undefined {
  const name = useStore(
    useMac().projects.store,
    ({ projects }) => projects.find(({ path }) => path === projectPath)?.name,
  )
  return projectPath === null ? undefined : (name ?? fileNameOf(projectPath))
}
