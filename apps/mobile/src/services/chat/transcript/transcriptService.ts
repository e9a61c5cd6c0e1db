import { readProse } from '../../../db/readProse'
import type { TurnTable } from '../../../db/turnTable'
import type { SessionStore } from '../../../stores/sessionStore'
import type { Landing, TranscriptStore } from '../../../stores/transcriptStore'
import type { Turn } from '../../../types/chat'
import type { RunInBackground } from '../../common/toasts'
import type { Connection } from '../../connection/connection'
import type { LiveTurns } from '../liveTurns'
import { markCutOff } from '../replyStates'
import type { TurnService } from '../turnService'

export const PAGE_TURNS = 12

interface Dependencies {
  connection: Connection
  turnTable: TurnTable
  transcriptStore: TranscriptStore
  sessionStore: SessionStore
  liveTurns: LiveTurns
  turnService: TurnService
  runInBackground: RunInBackground
}

export type TranscriptService = Awaited<ReturnType<typeof createTranscriptService>>

/** Loads the current session a page at a time, so that a long one opens as fast as a short one. */
export async function createTranscriptService(dependencies: Dependencies) {
  const { connection, turnTable, transcriptStore, sessionStore } = dependencies
  const { liveTurns, turnService, runInBackground } = dependencies
  const freshen = (turns: Turn[]) => turns.map((turn) => liveTurns.find(turn.id) ?? turn)

  /** An agent can say more after its turn has ended. */
  function followLastTurn(): void {
    const { turns, hasLater } = transcriptStore.getState()
    const last = turns.at(-1)
    if (!last || hasLater) return

    // An unsettled turn is followed already, unless a deletion that failed has let go of it.
    if (!last.reply.isSettled && liveTurns.find(last.id)) return

    liveTurns.track(last)
    liveTurns.changeReply(last.id, markCutOff)
    runInBackground(turnService.follow(last.id))
  }

  /** Shows the end of the current session or, with a landing, that message. */
  async function load(landing?: Landing): Promise<void> {
    const sessionId = sessionStore.getState().current.id
    const turns = await (landing
      ? turnTable.listFrom({ id: landing.turnId, sessionId }, PAGE_TURNS)
      : turnTable.listLatest(sessionId, PAGE_TURNS))
    if (sessionId !== sessionStore.getState().current.id) return

    const isFullPage = turns.length === PAGE_TURNS
    transcriptStore.setState(({ loadCount }) => ({
      sessionId,
      turns: freshen(turns),
      hasEarlier: landing !== undefined || isFullPage,
      hasLater: landing !== undefined && isFullPage,
      landing,
      loadCount: loadCount + 1,
    }))
    followLastTurn()
  }

  async function loadEarlier(): Promise<void> {
    const [first] = transcriptStore.getState().turns
    if (!first || !transcriptStore.getState().hasEarlier) return

    const earlier = await turnTable.listBefore(first, PAGE_TURNS)
    const { turns } = transcriptStore.getState()
    if (turns[0]?.id !== first.id) return

    transcriptStore.setState({
      turns: [...freshen(earlier), ...turns],
      hasEarlier: earlier.length === PAGE_TURNS,
    })
  }

  async function loadLater(): Promise<void> {
    const last = transcriptStore.getState().turns.at(-1)
    if (!last || !transcriptStore.getState().hasLater) return

    const [, ...later] = await turnTable.listFrom(last, PAGE_TURNS + 1)
    const { turns } = transcriptStore.getState()
    if (turns.at(-1)?.id !== last.id) return

    transcriptStore.setState({
      turns: [...turns, ...freshen(later)],
      hasLater: later.length === PAGE_TURNS,
    })
    followLastTurn()
  }

  function append(turn: Turn): void {
    const { sessionId, turns, hasLater } = transcriptStore.getState()
    if (sessionId !== turn.sessionId || turns.some(({ id }) => id === turn.id)) return

    if (hasLater) runInBackground(load())
    else transcriptStore.setState({ turns: [...freshen(turns), turn] })
  }

  function showChanges(): void {
    const { turns } = transcriptStore.getState()
    const fresh = freshen(turns)
    if (fresh.some((turn, index) => turn !== turns[index])) {
      transcriptStore.setState({ turns: fresh })
    }
  }

  function readReplyText(turnId: string): string {
    return readProse(
      transcriptStore.getState().turns.find(({ id }) => id === turnId)?.reply.parts ?? [],
    )
  }

  liveTurns.onFrame(showChanges)
  turnService.onNewTurn(append)
  connection.onConnect(followLastTurn)
  sessionStore.subscribe(({ current }, before) => {
    if (current.id !== before.current.id) runInBackground(load())
  })
  await load()

  return { readReplyText, load, loadEarlier, loadLater }
}
