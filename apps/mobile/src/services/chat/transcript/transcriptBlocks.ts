import type { TranscriptState } from '../../../stores/transcriptStore'
import type { Turn } from '../../../types/chat'
import type { Block } from './blocks'
import { createTurnReader, type TurnReader } from './turnBlocks'

/** Converts a transcript to list rows, and caches them between calls. */
export function createTranscriptReader() {
  const turnReaders = new Map<string, TurnReader>()
  let earlier: { turns: Turn[]; blocks: Block[] } = { turns: [], blocks: [] }

  function readTurn(turn: Turn, isLastTurn: boolean): Block[] {
    const read = turnReaders.get(turn.id) ?? createTurnReader(turn.id)
    turnReaders.set(turn.id, read)
    return read(turn, isLastTurn)
  }

  /** A chunk changes only the last turn, so the rows before it are kept as one list. */
  function readEarlier(turns: Turn[]): Block[] {
    const isSame =
      turns.length === earlier.turns.length &&
      turns.every((turn, index) => turn === earlier.turns[index])
    if (!isSame) earlier = { turns, blocks: turns.flatMap((turn) => readTurn(turn, false)) }

    return earlier.blocks
  }

  return ({ turns, hasLater }: Pick<TranscriptState, 'turns' | 'hasLater'>): Block[] => {
    const last = turns.at(-1)
    return last ? readEarlier(turns.slice(0, -1)).concat(readTurn(last, !hasLater)) : []
  }
}
