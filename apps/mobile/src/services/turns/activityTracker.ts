import type { Chunk } from '@farperch/protocol'
import { shallow } from 'zustand/vanilla/shallow'

import type { Activity, ActivityStore } from '../../stores/activityStore'
import type { SessionService } from '../sessions/sessionService'
import type { LiveTurns } from './liveTurns'
import { readActivity } from './replyStates'

interface Dependencies {
  activityStore: ActivityStore
  liveTurns: LiveTurns
  sessions: SessionService
}

const mayHaveChangedFiles = (chunk: Chunk) =>
  chunk.kind === 'tool' &&
  chunk.status !== 'running' &&
  (chunk.action === 'edit' || chunk.action === 'command')

/** Sums up the live turns for the screens that do not show them. */
export function createActivityTracker({ activityStore, liveTurns, sessions }: Dependencies) {
  function refresh(): void {
    const bySession: Record<string, Activity> = {}
    for (const { sessionId, reply } of liveTurns.list()) {
      const activity = readActivity(reply)
      if (activity) bySession[sessionId] = activity
    }
    if (!shallow(bySession, activityStore.getState().bySession)) {
      activityStore.setState({ bySession })
    }
  }

  function noteChunk(chunk: Chunk): void {
    const projectPath = mayHaveChangedFiles(chunk) && sessions.find(chunk.sessionId)?.projectPath
    if (!projectPath) return

    const { editCounts } = activityStore.getState()
    activityStore.setState({
      editCounts: { ...editCounts, [projectPath]: (editCounts[projectPath] ?? 0) + 1 },
    })
  }

  return { refresh, noteChunk }
}
