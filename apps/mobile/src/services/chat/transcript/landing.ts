import { foldForSearch } from '../../../db/foldForSearch'
import type { Landing } from '../../../stores/transcriptStore'
import { listRuns, plainTextOf } from '../../code/markdown/blocks'
import type { Block } from './blocks'

/** The search reads a reply's Markdown, so it also matches where a link leads. */
function searchTextOf(block: Block): string {
  if ('prompt' in block) return block.prompt.text
  if (block.kind !== 'prose') return ''

  const targets = listRuns(block.markdown).map(({ url, file }) => url ?? file?.path ?? '')
  return [plainTextOf(block.markdown), ...targets].join(' ')
}

/** The block of the found message that holds the most of the search's words. */
export function findLandingBlock(
  blocks: Block[],
  { turnId, role, words }: Landing,
): Block | undefined {
  const [prompt, ...reply] = blocks.filter((block) => block.turnId === turnId)
  if (role === 'user') return prompt

  const wordCounts = reply.map((block) => {
    const text = foldForSearch(searchTextOf(block))
    return words.filter((word) => text.includes(word)).length
  })
  const most = wordCounts.reduce((one, other) => Math.max(one, other), 0)
  return reply[wordCounts.indexOf(most)]
}
