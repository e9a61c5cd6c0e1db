import { countCharacters, countOf, MAX_PROMPT_IMAGES, MAX_PROMPT_LENGTH } from '@farperch/protocol'

import type { Draft } from '../../types/draft'
import { joinQuotes } from '../code/quotes'

const COUNTER_FROM_LENGTH = 18_000

interface SendContext {
  agentLabel: string
  /** Absent until the agent has said. */
  acceptsImages?: boolean
  offlineReason?: string
}

/** Space around a prompt is not sent, so it does not count. */
function lengthOf(draft: Draft): number {
  const text = joinQuotes(draft)
  // Counting takes time at each keystroke, and far from the limit an upper bound will do.
  return text.length < COUNTER_FROM_LENGTH ? text.length : countCharacters(text)
}

export const isBlankDraft = (draft: Draft) => joinQuotes(draft) === '' && draft.images.length === 0

/** "19,250 / 20,000", and nothing while the limit is far off. */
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
