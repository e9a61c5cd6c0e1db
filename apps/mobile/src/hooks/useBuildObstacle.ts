import { useCallback } from 'react'

import { describeMissingChoice } from '../services/builds/choiceService'
import { describeMacObstacle } from '../services/builds/runWords'
import { useConnection } from './useConnection'
import { useMac } from './useMac'
import { useMacLoad } from './useMacLoad'
import { useProjectBuilds } from './useProjectBuilds'

/** Fills in the project's obvious choices, and says why it cannot be built now, if it cannot. */
export function useBuildObstacle(projectPath: string): string | undefined {
  const { buildChoices } = useMac()
  const { offlineReason } = useConnection()
  const { activeRun, choice } = useProjectBuilds(projectPath)
  const suggestion = useMacLoad(
    useCallback(() => buildChoices.suggest(projectPath), [buildChoices, projectPath]),
  )
  const macObstacle = describeMacObstacle(offlineReason, activeRun)
  const missingChoice = describeMissingChoice(choice)

  if (macObstacle) return macObstacle
  if (!missingChoice) return undefined
  if (suggestion.status === 'loading') return 'Asking Xcode for schemes and simulators…'

  return suggestion.status === 'failed' ? suggestion.error.message : `${missingChoice} to build.`
}
