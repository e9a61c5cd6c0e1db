import { shallow } from 'zustand/vanilla/shallow'

import type { Part, Turn } from '../../../types/chat'
import { listImageNames, type MarkdownBlock } from '../../code/markdown/blocks'
import { createMarkdownStream } from '../../code/markdown/markdownStream'
import { isLive, isUnfinished } from '../replyStates'
import type { Block, BlockContent } from './blocks'
import { listClosingBlocks } from './closingBlocks'
import { createPartGroupReader } from './partGroups'
import { groupSteps, isStepPart, type Step } from './steps'

/** What a reply's blocks depend on, besides its parts. */
interface Phase {
  isStreaming: boolean
  canRun: boolean
}

const isSameStep = (one: Step, other?: Step) =>
  one.part === other?.part && one.state === other.state && one.approval === other.approval

function isSameBlock(one: Block, other: Block): boolean {
  if (one.kind !== 'steps' || other.kind !== 'steps') return shallow(one, other)

  return (
    one.steps.length === other.steps.length &&
    one.steps.every((step, index) => isSameStep(step, other.steps[index]))
  )
}

const isRunningStep = (block?: Block) =>
  block?.kind === 'steps' && block.steps[0]?.state === 'running'

type ProseReader = (pieces: string[], isStreaming: boolean) => Block[]

/** Parses consecutive text parts incrementally, as they stream in. */
function createProseReader(turnId: string, start: number): ProseReader {
  const stream = createMarkdownStream(toBlock)
  /** The first block that mentions each image. The image is shown only there. */
  const firstMentions = new Map<string, number>()
  let readUpTo = { piece: 0, length: 0 }
  let last = { isStreaming: false, blocks: stream.read(false) }

  function toBlock(markdown: MarkdownBlock, index: number): Block {
    const imageNames = listImageNames(markdown).filter(
      (name) => (firstMentions.get(name) ?? index) === index,
    )
    for (const name of imageNames) firstMentions.set(name, index)

    return { kind: 'prose', key: `${turnId}/${start}/${index}`, turnId, markdown, imageNames }
  }

  return (pieces, isStreaming) => {
    const newText = pieces.slice(readUpTo.piece).join('').slice(readUpTo.length)
    readUpTo = { piece: pieces.length - 1, length: pieces.at(-1)?.length ?? 0 }
    if (newText === '' && isStreaming === last.isStreaming) return last.blocks

    stream.append(newText)
    last = { isStreaming, blocks: stream.read(isStreaming) }
    return last.blocks
  }
}

export type TurnReader = (turn: Turn, isLastTurn: boolean) => Block[]

/** Converts a turn to blocks. An unchanged block keeps its identity, so it does not re-render. */
export function createTurnReader(turnId: string): TurnReader {
  const proseReaders = new Map<number, ProseReader>()
  const knownBlocks = new Map<string | number, Block>()
  let groupReader: { phase: Phase; read: (parts: Part[]) => Block[] } | undefined
  let last: { turn: Turn; isLastTurn: boolean; blocks: Block[] } | undefined

  function toCachedBlock(name: string | number, content: BlockContent): Block {
    const block = { ...content, key: `${turnId}/${name}`, turnId }
    const known = knownBlocks.get(name)
    if (known && isSameBlock(known, block)) return known

    knownBlocks.set(name, block)
    return block
  }

  function readGroup(all: Part[], start: number, end: number, phase: Phase): Block[] {
    const parts = all.slice(start, end)
    const [first] = parts
    if (!first) return []

    if (isStepPart(first)) {
      return groupSteps(parts.filter(isStepPart), start, phase.canRun).map(({ name, steps }) =>
        toCachedBlock(name, { kind: 'steps', steps }),
      )
    }
    if (first.kind === 'text') {
      const readProse = proseReaders.get(start) ?? createProseReader(turnId, start)
      const pieces = parts.filter((part) => part.kind === 'text').map(({ text }) => text)
      proseReaders.set(start, readProse)
      return readProse(pieces, phase.isStreaming && end === all.length)
    }
    if (first.kind === 'steer') {
      const prompt = { text: first.text, images: first.images ?? [], filePaths: [] }
      return [knownBlocks.get(start) ?? toCachedBlock(start, { kind: 'prompt', prompt })]
    }
    if (first.kind === 'question') {
      // An unanswered question is pinned above the composer instead.
      return first.outcome ? [toCachedBlock(start, { kind: 'question', question: first })] : []
    }
    // The changes card is a closing block, so that it stays below any late work.
    if (first.kind === 'changes') return []

    return [toCachedBlock(start, first)]
  }

  function readParts({ reply }: Turn): Block[] {
    const phase = { isStreaming: isLive(reply), canRun: isUnfinished(reply) }
    if (!groupReader || !shallow(phase, groupReader.phase)) {
      const read = createPartGroupReader((parts, start, end) => readGroup(parts, start, end, phase))
      groupReader = { phase, read }
    }
    return groupReader.read(reply.parts)
  }

  return (turn, isLastTurn) => {
    if (last?.turn === turn && last.isLastTurn === isLastTurn) return last.blocks

    const body = readParts(turn)
    // A running step already says what the agent is doing.
    const closing = listClosingBlocks(turn, isLastTurn)
      .filter(({ kind }) => kind !== 'progress' || !isRunningStep(body.at(-1)))
      .map((content) => toCachedBlock(content.kind, content))

    const blocks = [toCachedBlock('prompt', { kind: 'prompt', prompt: turn.prompt })].concat(
      body,
      closing,
    )
    last = { turn, isLastTurn, blocks }
    return blocks
  }
}
