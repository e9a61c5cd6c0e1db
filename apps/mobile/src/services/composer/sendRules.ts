import { countCharacters, countOf, MAX_PROMPT_IMAGES, MAX_PROMPT_LENGTH } from '@farperch/protocol'

import type { Draft } from '../../types/draft'
import { joinQuotes } from '../code/quotes'

const COUNTER_FROM_LENGTH = 18_000

interface SendContext {
  agentLabel: string
  /** Undefined until the agent has reported its capabilities. */
  acceptsImages?: boolean
  offlineReason?: string
}

/** Leading and trailing whitespace is not sent, so it does not count. */
function lengthOf(draft: Draft): number {
  const text = joinQuotes(draft)
  // Counting characters on each keystroke is slow. Far from the limit, an upper bound is enough.
  return text.length < COUNTER_FROM_LENGTH ? text.length : countCharacters(text)
}

export const isBlankDraft = (draft: Draft) => joinQuotes(draft) === '' && draft.images.length === 0

/** Returns "19,250 / 20,000", or undefined while the draft is far below the limit. */
export function describeLength(draft: Draft): string | undefined {
  const length = lengthOf(draft)
  if (length < COUNTER_FROM_LENGTH) return undefined

  return `${length.toLocaleString('en-US')} / ${MAX_PROMPT_LENGTH.toLocaleString('en-US')}`
}

/** Why the draft can't be sent, with no full stop. */
export function findSendBlocker(
  draft: Draft,
  { agentLabel, acceptsImages = true, offlineReason }: SendContext,
): string | undefined {
  if (offlineReason) return offlineReason

  const excess = lengthOf(draft) - MAX_PROMPT_LENGTH
  if (excess > 0) return `${countOf(excess, 'character')} too long`

  const excessImages = draft.images.length - MAX_PROMPT_IMAGES
  if (excessImages > 0) return `${countOf(excessImages, 'image')} too many`
  if (draft.images.length > 0 && !acceptsImages) return `${agentLabel} doesn’t take images`

  return undefined
}
