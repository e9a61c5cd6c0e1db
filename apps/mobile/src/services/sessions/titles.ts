import { countCharacters, FarperchError, shorten } from '@farperch/protocol'

import { labelOfQuote, splitQuotes } from '../code/quotes'
import { toOneLine } from '../common/toOneLine'

const MAX_TITLE_LENGTH = 80
const CODE_FENCE = /^```\w*$/m

/** A title made from a prompt, or from an agent's words. Code that follows them is left out. */
export function toTitle(text: string): string {
  const { text: words, quotes } = splitQuotes(text)
  const passages = [
    ...words.split(CODE_FENCE),
    ...quotes.map((quote) => quote.comment ?? labelOfQuote(quote)),
  ]
  const firstPassage = passages.map(toOneLine).find(Boolean)
  return shorten(firstPassage ?? '', MAX_TITLE_LENGTH)
}

/** A title that the user typed. It is rejected, and never cut. */
export function readOwnTitle(text: string): string {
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
