import { isOpenText, type Part, type Reply } from '../../../types/chat'
import { type Allowance, isLookup, pairApprovals } from './approvals'
import type { BlockContent } from './blocks'

type Content = BlockContent | { kind: 'text'; pieces: string[] }

/** A card, or a stretch of prose. `position` is that of its first part, so it never changes. */
export interface Passage {
  position: number
  content: Content
}

function describePart(part: Part, reply: Reply, allowance?: Allowance): Content {
  switch (part.kind) {
    case 'text':
      return { kind: 'text', pieces: [part.text] }
    case 'thought':
      return { kind: 'thought', text: part.text }
    case 'tool': {
      if (isLookup(part)) return { kind: 'lookups', tools: [part] }

      const isLive = part.status === 'running' && !reply.isSettled
      return { kind: 'tool', tool: part, isLive, allowance }
    }
    case 'approval':
      return { kind: 'approval', approval: part }
    case 'question':
      return { kind: 'question', question: part }
    case 'plan':
    case 'notice':
      return part
  }
}

/** Gathers the parts that are shown as one. */
export function listPassages(reply: Reply): Passage[] {
  const { hidden, allowances } = pairApprovals(reply.parts)
  const passages: Passage[] = []

  reply.parts.forEach((part, position, parts) => {
    if (hidden.has(part)) return

    const last = passages.at(-1)?.content
    if (last?.kind === 'text' && part.kind === 'text' && isOpenText(parts[position - 1])) {
      last.pieces.push(part.text)
    } else if (last?.kind === 'lookups' && part.kind === 'tool' && isLookup(part)) {
      last.tools.push(part)
    } else {
      passages.push({ position, content: describePart(part, reply, allowances.get(part)) })
    }
  })
  return passages
}
