import { shallow } from 'zustand/vanilla/shallow'

import type { Turn } from '../../../types/chat'
import { isLive } from '../replyStates'
import type { Block, BlockContent } from './blocks'
import { listClosingBlocks } from './closingBlocks'
import { listPassages, type Passage } from './passages'
import { createProseReader, type ProseReader } from './proseBlocks'

function isSameBlock(one: Block, other: Block): boolean {
  return one.kind === 'lookups' && other.kind === 'lookups'
    ? shallow(one.tools, other.tools)
    : shallow(one, other)
}

export type TurnReader = (turn: Turn, isLastTurn: boolean) => Block[]

/** Reads one turn as it grows. A block that has not changed stays the same object, so is not redrawn. */
export function createTurnReader(turnId: string): TurnReader {
  const proseReaders = new Map<number, ProseReader>()
  const knownBlocks = new Map<string | number, Block>()
  let last: { turn: Turn; isLastTurn: boolean; blocks: Block[] } | undefined

  function place(name: string | number, content: BlockContent): Block {
    const block = { ...content, key: `${turnId}/${name}`, turnId }
    const known = knownBlocks.get(name)
    if (known && isSameBlock(known, block)) return known

    knownBlocks.set(name, block)
    return block
  }

  function readPassage({ position, content }: Passage, isArriving: boolean): Block[] {
    if (content.kind !== 'text') return [place(position, content)]

    const readProse =
      proseReaders.get(position) ?? createProseReader(turnId, `${turnId}/${position}`)
    proseReaders.set(position, readProse)
    return readProse(content.pieces, isArriving)
  }

  return (turn, isLastTurn) => {
    if (last?.turn === turn && last.isLastTurn === isLastTurn) return last.blocks

    const passages = listPassages(turn.reply)
    const arriving = isLive(turn.reply) ? passages.at(-1) : undefined
    const blocks = [place('prompt', { kind: 'prompt', prompt: turn.prompt })].concat(
      ...passages.map((passage) => readPassage(passage, passage === arriving)),
      listClosingBlocks(turn, isLastTurn).map((content) => place(content.kind, content)),
    )
    last = { turn, isLastTurn, blocks }
    return blocks
  }
}
