import type { TurnTable } from '../../db/turnTable'
import type { ComposerServices } from '../composer/createComposer'
import type { SessionService } from '../sessions/sessionService'
import type { LiveTurns } from './liveTurns'
import type { TranscriptService } from './transcript/transcriptService'

interface Dependencies {
  turnTable: TurnTable
  liveTurns: LiveTurns
  sessions: SessionService
  composer: Pick<ComposerServices, 'drafts' | 'imageFiles'>
  transcript: TranscriptService
}

/** Moves a prompt that the agent never got out of the chat and back into the draft. */
export function createUnsentEditor({
  turnTable,
  liveTurns,
  sessions,
  composer,
  transcript,
}: Dependencies) {
  return async function editUnsent(turnId: string): Promise<void> {
    const turn = liveTurns.find(turnId) ?? (await turnTable.find(turnId))
    if (turn?.reply.failure?.cause !== 'unsent') return

    // The draft is saved first, so that a failed write loses nothing.
    await composer.drafts.restore(turn.sessionId, turn.prompt)
    liveTurns.discard(turnId)
    await turnTable.remove(turnId)

    await sessions.refresh(turn.sessionId)
    await transcript.load()
    await Promise.all(turn.prompt.images.map(composer.imageFiles.remove))
  }
}
