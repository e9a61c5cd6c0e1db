import { shallow } from 'zustand/vanilla/shallow'

import type { Part, ToolPart, Turn } from '../../db/turnShapes'
import { isLive } from '../turns/replyStates'
import type { Block, BlockContent } from './blocks'
import { listClosingBlocks } from './closingBlocks'
import { createProseReader, type ProseReader } from './proseBlocks'

const isLookup = (part?: Part): part is ToolPart =>
  part?.kind === 'tool' && (part.action === 'read' || part.action === 'search')

function takeLookups(parts: Part[], start: number): ToolPart[] {
  const lookups: ToolPart[] = []
  for (let part = parts[start]; isLookup(part); part = parts[start + lookups.length])
    lookups.push(part)
  return lookups
}

function describeTool({ reply }: Turn, tool: ToolPart, index: number): BlockContent | undefined {
  const lookups = takeLookups(reply.parts, index)
  if (lookups.length > 0)
    return isLookup(reply.parts[index - 1]) ? undefined : { kind: 'lookups', tools: lookups }

  // While its approval waits, that card already shows the command or the diff.
  const isAskedAbout = (part: Part) =>
    part.kind === 'approval' && part.toolId === tool.toolId && !part.outcome
  if (tool.status === 'running' && reply.parts.some(isAskedAbout)) return undefined

  return { kind: 'tool', tool, isLive: tool.status === 'running' && !reply.isSettled }
}

function describeActivity(turn: Turn, part: Part, index: number): BlockContent | undefined {
  switch (part.kind) {
    case 'tool':
      return describeTool(turn, part, index)
    case 'approval':
      return { kind: 'approval', approval: part }
    case 'question':
      return { kind: 'question', question: part }
    case 'plan':
    case 'notice':
      return part
    default:
      return { kind: 'thought', text: part.text }
  }
}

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

  function readPart(turn: Turn, part: Part, index: number): Block[] {
    if (part.kind !== 'text') {
      const content = describeActivity(turn, part, index)
      return content ? [place(index, content)] : []
    }

    const readProse = proseReaders.get(index) ?? createProseReader(turnId, `${turnId}/${index}`)
    proseReaders.set(index, readProse)
    return readProse(part.text, isLive(turn.reply) && part === turn.reply.parts.at(-1))
  }

  return (turn, isLastTurn) => {
    if (last?.turn === turn && last.isLastTurn === isLastTurn) return last.blocks

    const blocks = [place('prompt', { kind: 'prompt', prompt: turn.prompt })].concat(
      ...turn.reply.parts.map((part, index) => readPart(turn, part, index)),
      listClosingBlocks(turn, isLastTurn).map((content) => place(content.kind, content)),
    )
    last = { turn, isLastTurn, blocks }
    return blocks
  }
}
