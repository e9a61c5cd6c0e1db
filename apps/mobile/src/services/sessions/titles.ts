import { countCharacters, FarperchError, shorten } from '@farperch/protocol'

import { labelOfQuote, splitQuotes } from '../code/quotes'
import { toOneLine } from '../common/toOneLine'

const MAX_TITLE_LENGTH = 80
const CODE_FENCE = /^```\w*$/m

/** Makes a title from a prompt or from an agent's text, leaving out any code that follows. */
export function toTitle(text: string): string {
  const { text: prose, quotes } = splitQuotes(text)
  const candidates = [
    ...prose.split(CODE_FENCE),
    ...quotes.map((quote) => quote.comment ?? labelOfQuote(quote)),
  ]
  const first = candidates.map(toOneLine).find(Boolean)
  return shorten(first ?? '', MAX_TITLE_LENGTH)
}

/** Validates a title that the user typed. One that is too long is rejected, not truncated. */
export function parseTitle(text: string): string {
  const title = toOneLine(text)
  if (title === '') throw new FarperchError('bad_request', 'A title can’t be blank.')

  const length = countCharacters(title)
  if (length > MAX_TITLE_LENGTH) {
    throw new FarperchError(
      'too_large',
      `A title can be at most ${MAX_TITLE_LENGTH} characters. This one has ${length}.`,
    )
  }

  return title
}
