import { foldForSearch } from '../../../db/foldForSearch'
import type { SearchTarget } from '../../../stores/transcriptStore'
import { listRuns, plainTextOf } from '../../code/markdown/blocks'
import { findWords } from '../../common/searchWords'
import type { Block } from './blocks'

export interface MatchPosition {
  /** The key of the block that contains the most search words. */
  key: string
  /** The first match's vertical position in that block, from 0 to 1. */
  depth: number
}

/** Includes link targets, because the search runs on a reply's Markdown source. */
function searchTextOf(block: Block): string {
  if (block.kind === 'prompt') return block.prompt.text
  if (block.kind !== 'prose') return ''

  const targets = listRuns(block.markdown).flatMap(({ url, file }) => url ?? file?.path ?? [])
  return [plainTextOf(block.markdown), ...targets].join(' ')
}

function countWords(block: Block, words: string[]): number {
  const text = foldForSearch(searchTextOf(block))
  return words.filter((word) => text.includes(word)).length
}

/** Assumes that all lines have the same height, as they do in code. */
function measureDepth(text: string, words: string[]): number {
  const linesBefore = text.slice(0, findWords(text, words)[0]?.start ?? 0).split('\n')
  const column = linesBefore.pop()?.length ?? 0
  const lines = text.split('\n')
  const lineLength = lines[linesBefore.length]?.length ?? 0

  return (linesBefore.length + column / (lineLength + 1)) / lines.length
}

export function findMatchPosition(
  blocks: Block[],
  { turnId, role, words }: SearchTarget,
): MatchPosition | undefined {
  const turnBlocks = blocks.filter((block) => block.turnId === turnId)
  const message = role === 'user' ? turnBlocks.slice(0, 1) : turnBlocks.slice(1)
  const wordCounts = message.map((block) => countWords(block, words))
  const most = wordCounts.reduce((one, other) => Math.max(one, other), 0)
  const block = message[wordCounts.indexOf(most)]

  return block && { key: block.key, depth: measureDepth(searchTextOf(block), words) }
}
