import { FarperchError, shorten } from '@farperch/protocol'

import { toOneLine } from '../text/toOneLine'

const MAX_TITLE_LENGTH = 80

/** A title made from a prompt, or from an agent's words. */
export const toTitle = (text: string) => shorten(toOneLine(text), MAX_TITLE_LENGTH)

/** A title that the user typed. It is refused, and never cut. */
export function readOwnTitle(text: string): string {
  const title = toOneLine(text)
  if (title === '') throw new FarperchError('bad_request', 'A title can’t be blank.')
  if (title.length > MAX_TITLE_LENGTH) {
    throw new FarperchError(
      'too_large',
      `A title can be at most ${MAX_TITLE_LENGTH} characters. This one has ${title.length}.`,
    )
  }

  return title
}
