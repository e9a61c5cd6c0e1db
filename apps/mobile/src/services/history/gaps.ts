import type { SentPrompt } from '../../db/turnTable'
import { toOneLine } from '../common/toOneLine'

/** Such as "[Request interrupted by user]", which an agent keeps as if it were a prompt. */
const AGENT_NOTE = /^\[[^\]]*\]$/
const ONLY_ATTACHMENTS = /^(\[|$)/

/** Turns in a row that the phone lacks. */
interface Gap<Turn> {
  turns: Turn[]
  /** The phone's turn that comes after them, if one does. */
  nextTurnId?: string
}

function isReplayOf(sent: string, prompt = ''): boolean {
  // Every prompt starts with the empty text of one that was only images.
  return sent === '' ? ONLY_ATTACHMENTS.test(prompt) : prompt.startsWith(sent)
}

function findFrom(prompts: string[], start: number, sent: string): number | undefined {
  for (let index = start; index < prompts.length; index += 1) {
    if (isReplayOf(sent, prompts[index])) return index
  }
  return undefined
}

/**
 * What the phone lacks of an agent's history. The two share no ids, so prompts are paired in
 * order. An agent may leave one out, or add its attachments' names.
 */
export function findGaps<Turn extends { prompt: string }>(
  history: Turn[],
  sentPrompts: SentPrompt[],
): Gap<Turn>[] {
  const prompts = history.map(({ prompt }) => toOneLine(prompt))
  const gaps: Gap<Turn>[] = []
  let start = 0

  for (const { turnId, text } of sentPrompts) {
    const paired = findFrom(prompts, start, toOneLine(text))
    if (paired === undefined) continue

    const turns = history.slice(start, paired)
    if (turns.some(({ prompt }) => !AGENT_NOTE.test(prompt))) {
      gaps.push({ turns, nextTurnId: turnId })
    }
    start = paired + 1
  }

  if (start < history.length) gaps.push({ turns: history.slice(start) })
  return gaps
}
