import { listChangedPositions } from '../../../db/partList'
import { isOpenText, type Part } from '../../../types/chat'
import type { Block } from './blocks'
import { isStepPart } from './steps'

/** This limit bounds the work for each chunk, and the height of an expanded row. */
const MAX_PASSAGE_STEPS = 50

/** Parts that are converted together: consecutive text, consecutive steps, or any single part. */
interface Passage {
  start: number
  end: number
  blocks: Block[]
}

function findEnd(parts: Part[], start: number): number {
  let end = start + 1
  if (isStepPart(parts[start])) {
    while (isStepPart(parts[end]) && end - start < MAX_PASSAGE_STEPS) end += 1
    // An approval stays with the call that it is about.
    while (parts[end]?.kind === 'approval') end += 1
  }
  while (isOpenText(parts[end - 1]) && parts[end]?.kind === 'text') end += 1
  return end
}

/**
 * Converts each version of a reply's parts to blocks, redoing only the ranges that changed. The
 * next call mutates the returned array, so copy it to keep it.
 */
export function createPassageReader(
  readPassage: (parts: Part[], start: number, end: number) => Block[],
) {
  const passages: (Passage & { firstBlock: number })[] = []
  let last: { parts: Part[]; blocks: Block[] } = { parts: [], blocks: [] }

  function read(parts: Part[], start: number): Passage {
    const end = findEnd(parts, start)
    return { start, end, blocks: readPassage(parts, start, end) }
  }

  return (parts: Part[]): Block[] => {
    if (parts === last.parts) return last.blocks

    // The part after a passage's end counts too, as it may join that passage.
    const changed = [...listChangedPositions(last.parts, parts), parts.length]
    const [firstChanged = 0] = changed
    const isIntact = ({ start, end }: Passage) => !changed.some((at) => at >= start && at <= end)

    const later = passages.splice(passages.findLastIndex(({ end }) => end < firstChanged) + 1)
    const intact = new Map(later.filter(isIntact).map((passage) => [passage.start, passage]))
    let firstBlock = later[0]?.firstBlock ?? 0
    last.blocks.length = firstBlock

    const added: Block[][] = []
    for (let start = later[0]?.start ?? 0; start < parts.length;) {
      const passage = intact.get(start) ?? read(parts, start)
      passages.push({ ...passage, firstBlock })
      added.push(passage.blocks)
      firstBlock += passage.blocks.length
      start = passage.end
    }

    last = { parts, blocks: last.blocks.concat(...added) }
    return last.blocks
  }
}
