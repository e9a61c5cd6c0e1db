// A reply can have 10,000 parts, so applying a chunk must not scan them. Each version of a reply's
// parts is a plain array, and the versions share an index that is kept here.
import type { Part, RequestPart } from '../types/chat'

interface Index {
  positionsByKey: Map<string, number>
  requestPositions: number[]
  /** The position of each write so far, in order. */
  writes: number[]
}

const versions = new WeakMap<Part[], { index: Index; writeCount: number }>()

export const isRequest = (part?: Part): part is RequestPart =>
  part?.kind === 'approval' || part?.kind === 'question'

export const toolKey = (toolId: string) => `tool ${toolId}`
export const requestKey = (requestId: string) => `request ${requestId}`

/** A part with a key replaces the earlier one that has it. */
function keyOf(part: Part): string | undefined {
  if (part.kind === 'tool') return toolKey(part.toolId)
  if (part.kind === 'notice') return part.noticeId && `notice ${part.noticeId}`
  if (isRequest(part)) return requestKey(part.requestId)

  return part.kind === 'plan' ? 'plan' : undefined
}

function addToIndex(index: Index, part: Part, position: number): void {
  const key = keyOf(part)
  if (key) index.positionsByKey.set(key, position)
  if (isRequest(part)) index.requestPositions.push(position)
}

function buildIndex(parts: Part[]): Index {
  const index: Index = { positionsByKey: new Map(), requestPositions: [], writes: [] }
  parts.forEach((part, position) => addToIndex(index, part, position))

  versions.set(parts, { index, writeCount: 0 })
  return index
}

const indexOf = (parts: Part[]) => versions.get(parts)?.index ?? buildIndex(parts)

/** Only the newest version may add to the shared index. An older one starts its own. */
function writableIndexOf(parts: Part[]): Index {
  const index = indexOf(parts)
  return versions.get(parts)?.writeCount === index.writes.length ? index : buildIndex(parts)
}

function write(parts: Part[], part: Part, position: number): Part[] {
  const index = writableIndexOf(parts)
  const isNew = position === parts.length
  if (isNew) addToIndex(index, part, position)

  const next = isNew ? parts.concat([part]) : parts.slice()
  next[position] = part
  versions.set(next, { index, writeCount: index.writes.push(position) })
  return next
}

/** Replaces the part that has the same key, or appends if there is none. */
export function putPart(parts: Part[], part: Part): Part[] {
  const position = writableIndexOf(parts).positionsByKey.get(keyOf(part) ?? '')
  return write(parts, part, position ?? parts.length)
}

export const replaceLastPart = (parts: Part[], part: Part) => write(parts, part, parts.length - 1)

export function findPart(parts: Part[], key: string): Part | undefined {
  const position = indexOf(parts).positionsByKey.get(key)
  return position === undefined ? undefined : parts[position]
}

export function listRequests(parts: Part[]): RequestPart[] {
  return indexOf(parts)
    .requestPositions.map((position) => parts[position])
    .filter(isRequest)
}

/** Lists the positions where `later` differs from `earlier`, in ascending order. */
export function listChangedPositions(earlier: Part[], later: Part[]): number[] {
  const from = versions.get(earlier)
  const to = versions.get(later)
  if (!from || from.index !== to?.index || from.writeCount > to.writeCount) {
    return [...later.keys()].filter((position) => later[position] !== earlier[position])
  }

  const written = new Set(to.index.writes.slice(from.writeCount, to.writeCount))
  return [...written].sort((one, other) => one - other)
}
