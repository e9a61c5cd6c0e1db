import { isBuildActive, toFarperchError } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { describeMissingChoice, NO_CHOICE } from '../../services/builds/choiceService'
import { describeBlockingRun, describeOffline } from '../../services/builds/describeRun'
import { isXcodeRun } from '../../services/builds/runStates'
import { useMac } from '../common/useMac'
import { useConnection } from '../connection/useConnection'

/** A project's Xcode runs and choices. Its scripts are in `useProjectScripts`. */
export function useProjectBuilds(projectPath: string) {
  const { runs, choices } = useStore(useMac().builds.store)
  const xcodeRuns = runs.filter(isXcodeRun)

  return {
    /** Sorted newest first. */
    runs: xcodeRuns.filter(({ request }) => request.projectPath === projectPath),
    /** The Mac's one build in progress, which may be another project's. */
    activeRun: xcodeRuns.find(isBuildActive),
    choice: choices[projectPath] ?? NO_CHOICE,
  }
}

/** Returns why the project cannot build now, or undefined. Also fills in its default choices. */
export function useBuildBlocker(projectPath: string): string | undefined {
  const { builds } = useMac()
  const { offlineReason } = useConnection()
  const { activeRun, choice } = useProjectBuilds(projectPath)
  const suggestion = useQuery({
    queryKey: ['buildSuggestion', projectPath, choice.simulatorId],
    queryFn: () => builds.choices.suggest(projectPath),
  })
  const missingChoice = describeMissingChoice(choice)

  if (offlineReason) return describeOffline(offlineReason, 'build')
  if (activeRun) return describeBlockingRun(activeRun)
  if (!missingChoice) return undefined
  if (suggestion.isFetching) return 'Asking Xcode for schemes and simulators…'

  return suggestion.error ? toFarperchError(suggestion.error).message : `${missingChoice} to build.`
}
