import { isBuildActive } from '@farperch/protocol'
import { useStore } from 'zustand'

import { NO_CHOICE } from '../../services/builds/choiceService'
import { useMac } from '../common/useMac'

export function useProjectBuilds(projectPath: string) {
  const { runs, choices } = useStore(useMac().builds.store)

  return {
    /** The newest first. */
    runs: runs.filter((run) => run.projectPath === projectPath),
    /** The Mac's one build in progress, which may be another project's. */
    activeRun: runs.find(isBuildActive),
    choice: choices[projectPath] ?? NO_CHOICE,
  }
}
