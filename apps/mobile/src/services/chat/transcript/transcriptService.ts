import { readProse } from '../../../db/readProse'
import type { TurnTable } from '../../../db/turnTable'
import type { SessionStore } from '../../../stores/sessionStore'
import type { SearchTarget, TranscriptStore } from '../../../stores/transcriptStore'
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
  const withLiveTurns = (turns: Turn[]) => turns.map((turn) => liveTurns.find(turn.id) ?? turn)
  let latestReading: Promise<unknown> | undefined

  /** An agent can say more after its turn has ended. */
  function followLastTurn(): void {
    const { turns, hasLater } = transcriptStore.getState()
    const last = turns.at(-1)
    if (!last || hasLater) return

    // An unsettled turn is already followed, unless a failed deletion has untracked it.
    if (!last.reply.isSettled && liveTurns.find(last.id)) return

    liveTurns.track(last)
    liveTurns.changeReply(last.id, markCutOff)
    runInBackground(turnService.follow(last.id))
  }

  async function readLastPage(sessionId: string) {
    const turns = await turnTable.listLatest(sessionId, PAGE_TURNS)
    return { turns, hasEarlier: turns.length === PAGE_TURNS, hasLater: false }
  }

  async function readPagesAround(sessionId: string, turnId: string) {
    const later = await turnTable.listFrom({ id: turnId, sessionId }, PAGE_TURNS)
    if (!later[0]) return readLastPage(sessionId)

    const earlier = await turnTable.listBefore(later[0], PAGE_TURNS)
    return {
      turns: [...earlier, ...later],
      hasEarlier: earlier.length === PAGE_TURNS,
      hasLater: later.length === PAGE_TURNS,
    }
  }

  /** Loads the end of the current session or, given a search result, the pages around it. */
  async function load(searchTarget?: SearchTarget): Promise<void> {
    const sessionId = sessionStore.getState().current.id
    const reading = searchTarget
      ? readPagesAround(sessionId, searchTarget.turnId)
      : readLastPage(sessionId)
    latestReading = reading
    const pages = await reading
    if (reading !== latestReading) return

    transcriptStore.setState(({ loadCount }) => ({
      ...pages,
      sessionId,
      turns: withLiveTurns(pages.turns),
      searchTarget,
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
      turns: [...withLiveTurns(earlier), ...turns],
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
      turns: [...turns, ...withLiveTurns(later)],
      hasLater: later.length === PAGE_TURNS,
    })
    followLastTurn()
  }

  function append(turn: Turn): void {
    const { sessionId, turns, hasLater } = transcriptStore.getState()
    if (sessionId !== turn.sessionId || turns.some(({ id }) => id === turn.id)) return

    if (!hasLater) {
      transcriptStore.setState({ turns: [...withLiveTurns(turns), turn], searchTarget: undefined })
    } else if (turn.reply.status === 'sending') {
      // Only the user's own Send leaves an earlier page. A turn that the queue starts does not.
      runInBackground(load())
    }
  }

  function showChanges(): void {
    const { turns } = transcriptStore.getState()
    const fresh = withLiveTurns(turns)
    if (fresh.some((turn, index) => turn !== turns[index])) {
      transcriptStore.setState({ turns: fresh })
    }
  }

  function readReplyText(turnId: string): string {
    return readProse(
      transcriptStore.getState().turns.find(({ id }) => id === turnId)?.reply.parts ?? [],
    )
  }

  /** The Mac's scaled copy of an image. If it has none yet, it makes one from the file at `path`. */
  function fetchImage(imageId: string, path?: string) {
    const { sessionId = '' } = transcriptStore.getState()
    return connection.call('agent.image', { sessionId, imageId, path })
  }

  liveTurns.onFrame(showChanges)
  turnService.onNewTurn(append)
  connection.onConnect(followLastTurn)
  sessionStore.subscribe(({ current }, before) => {
    if (current.id !== before.current.id) runInBackground(load())
  })
  await load()

  return { readReplyText, fetchImage, load, loadEarlier, loadLater }
}
