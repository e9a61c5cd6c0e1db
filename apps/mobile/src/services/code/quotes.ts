import { shorten } from '@farperch/protocol'

import type { Quote } from '../../types/draft'
import { fileNameOf } from '../common/paths'
import { findLanguageOfFile } from './languages'

// Quotes are appended to a prompt as plain Markdown and parsed back out of it, so they also show as
// chips in a prompt that comes from the queue or the agent's history.

/** Longer code is cut. The agent can read the rest, and the prompt keeps room for the question. */
const MAX_QUOTED_CODE_LENGTH = 2000

const WRITTEN_QUOTE =
  /(?:^|\n\n)From ([^\n]+):\n(`{3,})([^\s`]*)\n([^]*?)\n\2((?:\n> [^\n]*)*)(?=\n\n|$)/g
const FILE_AND_LINES = /:\d+(–\d+)?( \(.*\))?$/

interface QuotingText {
  text: string
  quotes?: Quote[]
}

/** `path` is relative to the project, and lines count from 1. */
export function quoteLines(path: string, first: number, last: number, code: string): Quote {
  return {
    source: first === last ? `${path}:${first}` : `${path}:${first}–${last}`,
    text: shorten(code, MAX_QUOTED_CODE_LENGTH),
    language: findLanguageOfFile(path)?.id,
  }
}

export const isFromFile = ({ source }: Quote) => FILE_AND_LINES.test(source)

/** The source without its folders: "Tide.swift:8–10". */
export const labelOfQuote = (quote: Quote) =>
  isFromFile(quote) ? fileNameOf(quote.source) : quote.source

function findFence(code: string): string {
  let fence = '```'
  while (code.includes(fence)) fence += '`'
  return fence
}

function writeQuote({ source, text, language = '', comment = '' }: Quote): string {
  const fence = findFence(text)
  const commentLines = comment.trim() === '' ? [] : comment.trim().split('\n')

  return [
    `From ${source.replaceAll('\n', ' ')}:`,
    fence + language,
    text,
    fence,
    ...commentLines.map((line) => `> ${line}`),
  ].join('\n')
}

/** Ignores `text`, which changes as lines are edited or a script prints more. */
export const isSameQuote = (one: Quote, other: Quote) =>
  one.source === other.source && one.comment === other.comment

/** The text that the agent gets. */
export function joinQuotes({ text, quotes = [] }: QuotingText): string {
  return [text.trim(), ...quotes.map(writeQuote)].filter(Boolean).join('\n\n')
}

/** The reverse of `joinQuotes`. */
export function splitQuotes(promptText: string): Required<QuotingText> {
  const quotes: Quote[] = []
  let wordsEnd = promptText.length

  for (const match of [...promptText.matchAll(WRITTEN_QUOTE)].reverse()) {
    const [written, source = '', , language, text = '', commentLines = ''] = match
    if (match.index + written.length !== wordsEnd) break

    const comment = commentLines.replaceAll('\n> ', '\n').slice(1)
    quotes.unshift({ source, text, ...(language && { language }), ...(comment && { comment }) })
    wordsEnd = match.index
  }
  return { text: promptText.slice(0, wordsEnd), quotes }
}
