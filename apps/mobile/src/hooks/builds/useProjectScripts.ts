import { isBuildActive } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { isScript, mainPathOf } from '../../services/builds/runStates'
import { projectKey } from '../../services/connection/queries'
import { useMac } from '../common/useMac'

/** No event tells this phone that another phone's script has ended. */
const OTHER_PHONES_POLL_MS = 2000

export function useProjectScripts(projectPath: string) {
  const { builds, projects } = useMac()
  const mainPath = useStore(projects.store, (state) => mainPathOf(state.projects, projectPath))
  const { runs, commands } = useStore(builds.store)
  const scriptRuns = runs.filter(isScript)
  const isFromOtherPhone = ({ runId }: { runId: string }) => !runs.some(({ id }) => id === runId)

  const packageScripts = useQuery({
    queryKey: projectKey(projectPath, 'packageScripts'),
    queryFn: () => builds.scripts.fetchPackageScripts(projectPath),
  })
  const runningOnMac = useQuery({
    queryKey: ['runningScripts'],
    queryFn: builds.scripts.fetchRunning,
    refetchInterval: ({ state }) =>
      state.data?.some(isFromOtherPhone) ? OTHER_PHONES_POLL_MS : false,
  })

  return {
    packageScripts,
    savedCommands: commands.filter((saved) => saved.projectPath === mainPath),
    /** Includes other projects' scripts, because they count towards the same limit. */
    running: scriptRuns.filter(isBuildActive),
    runningForOtherPhones: runningOnMac.data?.filter(isFromOtherPhone) ?? [],
    ended: scriptRuns.filter(
      (run) => !isBuildActive(run) && run.request.projectPath === projectPath,
    ),
  }
}
