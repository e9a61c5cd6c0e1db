import {
  measureReply,
  type ReplyExtent,
  type TurnOutline,
  withoutWhitespace,
} from '@farperch/protocol'

import type { Turn } from '../../types/chat'

/** A reply this long is not said twice by chance, as "Done." is. */
const DISTINCTIVE_REPLY_LENGTH = 40

const SCORES = { sameReply: 4, overlappingReply: 3, oneHasNoReply: 1 }

/** A prompt and its reply as the agent's history would hold them, both without whitespace. */
interface Exchange {
  turnId: string
  prompt: string
  words: string
  stepCount: number
}

/** The last of a run of pairs that are in order on both sides, with the whole run's score. */
interface Pairing {
  exchangeIndex: number
  outline: TurnOutline
  total: number
  previous?: Pairing
}

/** For each turn of the history that the phone has, the index of its exchange. */
type Pairs = Map<TurnOutline, number>

export interface MissingTurn {
  outline: TurnOutline
  /** Set when the phone has the start of this turn, and lacks only the rest of its reply. */
  known?: ReplyExtent
  /** The phone's turn that it goes ahead of. With none, it goes at the end. */
  nextTurnId?: string
}

/** A steering message is a prompt of its own to the agent, and a turn with no prompt continues the last. */
function listExchanges(turns: Turn[]): Exchange[] {
  const exchanges: Exchange[] = []

  function begin(turnId: string, text: string): Exchange {
    const exchange = { turnId, prompt: withoutWhitespace(text), words: '', stepCount: 0 }
    exchanges.push(exchange)
    return exchange
  }

  for (const { id, prompt, reply } of turns) {
    const hasPrompt = prompt.text !== '' || prompt.images.length > 0
    let current = (hasPrompt ? undefined : exchanges.at(-1)) ?? begin(id, prompt.text)

    for (const part of reply.parts) {
      if (part.kind === 'steer') current = begin(id, part.text)
      if (part.kind === 'text') current.words += withoutWhitespace(part.text)
      if (part.kind === 'tool') current.stepCount += 1
    }
  }
  return exchanges
}

/** With and without the attachments and notes that follow what was typed. */
const listWordings = ({ prompt, typedLength }: TurnOutline) =>
  [prompt, prompt.slice(0, typedLength)].map(withoutWhitespace)

/** Either reply may be the start of the other, after a stop or more work at the desk. 0 rules a pair out. */
function scoreReplies({ words }: Exchange, { reply }: TurnOutline): number {
  if (words.length === reply.length && words.endsWith(reply.end)) return SCORES.sameReply
  if (words === '' || reply.length === 0) return SCORES.oneHasNoReply

  const overlap =
    reply.start.startsWith(words) || words.includes(reply.start) || words.endsWith(reply.end)
  return overlap ? SCORES.overlappingReply : 0
}

/** An agent may expand a slash command, or wrap a prompt in context of its own. */
function isRewriteOf(exchange: Exchange, outline: TurnOutline, wording = ''): boolean {
  const sharedLength = Math.min(exchange.words.length, outline.reply.length)
  if (sharedLength >= DISTINCTIVE_REPLY_LENGTH) return true

  const isCommand = exchange.prompt.startsWith('/')
  const typed = exchange.prompt.slice(isCommand ? 1 : 0).toLowerCase()
  // A compacted history can begin with a reply whose prompt is gone.
  const holdsTyped = wording === '' || wording.toLowerCase().includes(typed)
  return holdsTyped && (isCommand || sharedLength > 0)
}

/** Gives a function that lists the turns of the history whose prompt may be an exchange's, last first. */
function indexByPrompt(history: TurnOutline[]) {
  const entries = history
    .map((outline, index) => ({ outline, index, wordings: listWordings(outline) }))
    .reverse()
  const byWording = new Map<string, typeof entries>()
  for (const entry of entries) {
    for (const wording of new Set(entry.wordings)) {
      if (!byWording.has(wording)) byWording.set(wording, [])
      byWording.get(wording)?.push(entry)
    }
  }

  return (exchange: Exchange) =>
    byWording.get(exchange.prompt) ??
    entries.filter(({ outline, wordings }) => isRewriteOf(exchange, outline, wordings[0]))
}

/** The two sides share no ids, so this finds the best-scoring way to pair them by their words. */
function pairTurns(exchanges: Exchange[], history: TurnOutline[]): Pairs {
  const listCandidates = indexByPrompt(history)
  /** At `n`, the best pairing so far that uses only the history's first `n` turns. */
  const best: (Pairing | undefined)[] = []

  for (const [exchangeIndex, exchange] of exchanges.entries()) {
    for (const { outline, index } of listCandidates(exchange)) {
      while (best.length <= index + 1) best.push(best.at(-1))

      const previous = best[index]
      const total = (previous?.total ?? 0) + scoreReplies(exchange, outline)
      let end = index + 1
      while (end < best.length && (best[end]?.total ?? 0) < total) end += 1
      best.fill({ exchangeIndex, outline, total, previous }, index + 1, end)
    }
  }

  const pairs: Pairs = new Map()
  for (let pair = best.at(-1); pair; pair = pair.previous) {
    pairs.set(pair.outline, pair.exchangeIndex)
  }
  return pairs
}

/**
 * An agent can file what it said after a turn's end as a turn of its own, under a late answer or a
 * note to itself. The phone has those words at the end of the turn before.
 */
function pairLateWork(exchanges: Exchange[], history: TurnOutline[], pairs: Pairs): void {
  let index = -1
  let unpairedWords = ''

  for (const outline of history) {
    const { length, start } = outline.reply
    const pairedIndex = pairs.get(outline)

    if (pairedIndex !== undefined) {
      index = pairedIndex
      unpairedWords = exchanges[index]?.words.slice(length) ?? ''
    } else if (length > 0 && unpairedWords.startsWith(start)) {
      pairs.set(outline, index)
      unpairedWords = unpairedWords.slice(length)
    } else {
      unpairedWords = ''
    }
  }
}

function hasGrown({ words, stepCount }: Exchange, { reply }: TurnOutline): boolean {
  return reply.length > words.length || reply.stepCount > stepCount || !words.includes(reply.end)
}

/** What the phone lacks of the agent's history, in that history's order. Nothing is ever taken away. */
export function findMissingTurns(history: TurnOutline[], turns: Turn[]): MissingTurn[] {
  const exchanges = listExchanges(
    turns.filter(({ reply }) => reply.lastSeq > 0 || !reply.isSettled),
  )
  const pairs = pairTurns(exchanges, history)
  pairLateWork(exchanges, history, pairs)

  const unsettledIds = new Set(turns.flatMap(({ id, reply }) => (reply.isSettled ? [] : id)))
  const missing: MissingTurn[] = []
  let nextTurnId: string | undefined

  for (const outline of [...history].reverse()) {
    const index = pairs.get(outline) ?? -1
    const exchange = exchanges[index]
    if (!exchange) {
      missing.push({ outline, nextTurnId })
      continue
    }

    // An unsettled reply gets its rest from the bridge's own copy.
    if (hasGrown(exchange, outline) && !unsettledIds.has(exchange.turnId)) {
      const known = measureReply(exchange.words, exchange.stepCount)
      const next = exchanges.slice(index).find(({ turnId }) => turnId !== exchange.turnId)
      missing.push({ outline, known, nextTurnId: next?.turnId })
    }
    nextTurnId = exchange.turnId
  }
  return missing.reverse()
}
