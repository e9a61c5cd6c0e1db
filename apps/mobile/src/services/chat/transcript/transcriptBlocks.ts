import type { TranscriptState } from '../../../stores/transcriptStore'
import type { Block } from './blocks'
import { createTurnReader, type TurnReader } from './turnBlocks'

/** Turns a transcript into list rows, remembering its work from one call to the next. */
export function createTranscriptReader() {
  const turnReaders = new Map<string, TurnReader>()

  return ({ turns, hasLater }: Pick<TranscriptState, 'turns' | 'hasLater'>): Block[] => {
    const lastTurn = hasLater ? undefined : turns.at(-1)
    const [first = [], ...others] = turns.map((turn) => {
      const readTurn = turnReaders.get(turn.id) ?? createTurnReader(turn.id)
      turnReaders.set(turn.id, readTurn)
      return readTurn(turn, turn === lastTurn)
    })
    // `concat` copies natively, where `flat` would visit every block on every frame.
    return first.concat(...others)
  }
}
