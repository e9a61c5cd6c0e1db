import { listChangedPositions } from '../../../db/partList'
import { isOpenText, type Part } from '../../../types/chat'
import type { Block } from './blocks'
import { isStepPart } from './steps'

/** This limit bounds the work for each chunk, and the height of an expanded row. */
const MAX_GROUP_STEPS = 50

/** Parts that are converted together: consecutive text, consecutive steps, or any single part. */
interface PartGroup {
  start: number
  end: number
  blocks: Block[]
}

function findEnd(parts: Part[], start: number): number {
  let end = start + 1
  if (isStepPart(parts[start])) {
    while (isStepPart(parts[end]) && end - start < MAX_GROUP_STEPS) end += 1
    // An approval stays with the call that it is about.
    while (parts[end]?.kind === 'approval') end += 1
  }
  while (isOpenText(parts[end - 1]) && parts[end]?.kind === 'text') end += 1
  return end
}

/**
 * Converts each version of a reply's parts to blocks, redoing only the groups that changed. The
 * next call mutates the returned array, so copy it to keep it.
 */
export function createPartGroupReader(
  readGroup: (parts: Part[], start: number, end: number) => Block[],
) {
  const groups: (PartGroup & { firstBlock: number })[] = []
  let last: { parts: Part[]; blocks: Block[] } = { parts: [], blocks: [] }

  function read(parts: Part[], start: number): PartGroup {
    const end = findEnd(parts, start)
    return { start, end, blocks: readGroup(parts, start, end) }
  }

  return (parts: Part[]): Block[] => {
    if (parts === last.parts) return last.blocks

    // The part just after a group counts too, because it may join that group.
    const changed = [...listChangedPositions(last.parts, parts), parts.length]
    const [firstChanged = 0] = changed
    const isIntact = ({ start, end }: PartGroup) => !changed.some((at) => at >= start && at <= end)

    const later = groups.splice(groups.findLastIndex(({ end }) => end < firstChanged) + 1)
    const intact = new Map(later.filter(isIntact).map((group) => [group.start, group]))
    let firstBlock = later[0]?.firstBlock ?? 0
    last.blocks.length = firstBlock

    const added: Block[][] = []
    for (let start = later[0]?.start ?? 0; start < parts.length;) {
      const group = intact.get(start) ?? read(parts, start)
      groups.push({ ...group, firstBlock })
      added.push(group.blocks)
      firstBlock += group.blocks.length
      start = group.end
    }

    last = { parts, blocks: last.blocks.concat(...added) }
    return last.blocks
  }
}
