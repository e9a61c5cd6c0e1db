import {
  measureReply,
  type ReplyExtent,
  type TurnOutline,
  withoutWhitespace,
} from '@farperch/protocol'

import type { Turn } from '../../types/chat'

/** A reply this long is unlikely to repeat by chance, unlike "Done." */
const DISTINCTIVE_REPLY_LENGTH = 40

const SCORES = { sameReply: 4, overlappingReply: 3, oneHasNoReply: 1 }

/** A prompt and its reply as the agent's history would list them, both without whitespace. */
interface Exchange {
  turnId: string
  prompt: string
  replyText: string
  stepCount: number
}

/** A linked list of pairs that are in order on both sides, with the total score so far. */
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
  /** Set if the phone has the start of this turn, and lacks only the rest of its reply. */
  known?: ReplyExtent
  /** The phone's turn to insert it before. If undefined, it is appended. */
  nextTurnId?: string
}

/** A steering message starts a new exchange, and a turn with no prompt continues the last one. */
function listExchanges(turns: Turn[]): Exchange[] {
  const exchanges: Exchange[] = []

  function begin(turnId: string, text: string): Exchange {
    const exchange = { turnId, prompt: withoutWhitespace(text), replyText: '', stepCount: 0 }
    exchanges.push(exchange)
    return exchange
  }

  for (const { id, prompt, reply } of turns) {
    const hasPrompt = prompt.text !== '' || prompt.images.length > 0
    let current = (hasPrompt ? undefined : exchanges.at(-1)) ?? begin(id, prompt.text)

    for (const part of reply.parts) {
      if (part.kind === 'steer') current = begin(id, part.text)
      if (part.kind === 'text') current.replyText += withoutWhitespace(part.text)
      if (part.kind === 'tool') current.stepCount += 1
    }
  }
  return exchanges
}

/** Returns the prompt with and without the attachments and notes that follow the typed text. */
const listWordings = ({ prompt, typedLength }: TurnOutline) =>
  [prompt, prompt.slice(0, typedLength)].map(withoutWhitespace)

/**
 * Scores how alike two replies are, where 0 is no match. One may be a prefix of the other, after a
 * stop or after more work on the Mac.
 */
function scoreReplies({ replyText }: Exchange, { reply }: TurnOutline): number {
  if (replyText.length === reply.length && replyText.endsWith(reply.end)) return SCORES.sameReply
  if (replyText === '' || reply.length === 0) return SCORES.oneHasNoReply

  const overlap =
    reply.start.startsWith(replyText) ||
    replyText.includes(reply.start) ||
    replyText.endsWith(reply.end)
  return overlap ? SCORES.overlappingReply : 0
}

/** An agent may expand a slash command, or wrap a prompt in context of its own. */
function isRewriteOf(exchange: Exchange, outline: TurnOutline, wording = ''): boolean {
  const sharedLength = Math.min(exchange.replyText.length, outline.reply.length)
  if (sharedLength >= DISTINCTIVE_REPLY_LENGTH) return true

  const isCommand = exchange.prompt.startsWith('/')
  const typed = exchange.prompt.slice(isCommand ? 1 : 0).toLowerCase()
  // A compacted history can begin with a reply whose prompt is gone.
  const includesTyped = wording === '' || wording.toLowerCase().includes(typed)
  return includesTyped && (isCommand || sharedLength > 0)
}

/** Returns a lookup of the history turns whose prompt may match an exchange's, last first. */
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

/** The phone and the agent share no ids, so turns are paired by aligning their text. */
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
 * An agent's history can record late work as a separate turn, under a late answer or a note to
 * itself. The phone has that text at the end of the previous turn.
 */
function pairLateWork(exchanges: Exchange[], history: TurnOutline[], pairs: Pairs): void {
  let index = -1
  let unpairedText = ''

  for (const outline of history) {
    const { length, start } = outline.reply
    const pairedIndex = pairs.get(outline)

    if (pairedIndex !== undefined) {
      index = pairedIndex
      unpairedText = exchanges[index]?.replyText.slice(length) ?? ''
    } else if (length > 0 && unpairedText.startsWith(start)) {
      pairs.set(outline, index)
      unpairedText = unpairedText.slice(length)
    } else {
      unpairedText = ''
    }
  }
}

function hasGrown({ replyText, stepCount }: Exchange, { reply }: TurnOutline): boolean {
  return (
    reply.length > replyText.length || reply.stepCount > stepCount || !replyText.includes(reply.end)
  )
}

/** Lists what the phone lacks of the agent's history, in order. It never removes a turn. */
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

    // An unsettled reply is completed by following it on the bridge instead.
    if (hasGrown(exchange, outline) && !unsettledIds.has(exchange.turnId)) {
      const known = measureReply(exchange.replyText, exchange.stepCount)
      const next = exchanges.slice(index).find(({ turnId }) => turnId !== exchange.turnId)
      missing.push({ outline, known, nextTurnId: next?.turnId })
    }
    nextTurnId = exchange.turnId
  }
  return missing.reverse()
}
