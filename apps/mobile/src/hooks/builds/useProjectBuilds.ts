import { isBuildActive } from '@farperch/protocol'
import { useStore } from 'zustand'

import { NO_CHOICE } from '../../services/builds/choiceService'
import { isXcodeRun } from '../../services/builds/runStates'
import { useMac } from '../common/useMac'

/** A project's Xcode runs and choices. Its scripts are in `useProjectScripts`. */
export function useProjectBuilds(projectPath: string) {
  const { runs, choices } = useStore(useMac().builds.store)
  const xcodeRuns = runs.filter(isXcodeRun)

  return {
    /** The newest first. */
    runs: xcodeRuns.filter(({ request }) => request.projectPath === projectPath),
    /** The Mac's one build in progress, which may be another project's. */
    activeRun: xcodeRuns.find(isBuildActive),
    choice: choices[projectPath] ?? NO_CHOICE,
  }
}
