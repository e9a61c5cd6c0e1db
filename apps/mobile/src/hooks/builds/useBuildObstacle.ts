import { toFarperchError } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'

import { describeMissingChoice } from '../../services/builds/choiceService'
import { describeBlockingRun, describeOffline } from '../../services/builds/runWords'
import { useMac } from '../common/useMac'
import { useConnection } from '../connection/useConnection'
import { useProjectBuilds } from './useProjectBuilds'

/** Fills in the project's obvious choices, and says why it cannot be built now, if it cannot. */
export function useBuildObstacle(projectPath: string): string | undefined {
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
