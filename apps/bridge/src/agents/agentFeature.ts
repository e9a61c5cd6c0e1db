import { type agentCalls, deskChatCalls, turnCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'
import { createAgentHandlers } from './handlers'
import { createLiveSessions } from './liveSessions'
import { createRoster } from './roster'
import { openSessionFolders } from './sessionFolders'
import { openTurnArchive } from './turnArchive'

export async function createAgentFeature(
  context: FeatureContext,
): Promise<Feature<typeof agentCalls & typeof turnCalls & typeof deskChatCalls>> {
  const { dataFolder, roots, sleepGuard } = context
  const roster = createRoster(context)
  const sessionFolders = await openSessionFolders(dataFolder)
  const archive = await openTurnArchive(dataFolder, sessionFolders)

  const dependencies = { roster, roots, sleepGuard, archive, sessionFolders }
  const sessions = createLiveSessions(dependencies)

  async function report(): Promise<string[]> {
    const agents = await roster.list()
    return agents.map(({ label, reason }) =>
      reason ? `  ✗ ${reason}` : `  ✓ ${label} is installed.`,
    )
  }

  function close(): void {
    sessions.closeAll()
    archive.close()
    sessionFolders.close()
  }

  return { handlers: createAgentHandlers(sessions, dependencies), report, close }
}
