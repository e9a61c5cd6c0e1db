import { countOf, shorten } from '@farperch/protocol'

import type { LastMessage, Session } from '../../db/sessionTable'
import type { Activity } from '../../stores/activityStore'
import type { Tone } from '../../theme'
import type { Draft } from '../../types/draft'
import { splitQuotes } from '../code/quotes'
import { toOneLine } from '../common/toOneLine'

/** This is more than a row can show, even on a tablet. */
const MAX_PREVIEW_LENGTH = 200

const FENCED_CODE = /```[^]*?(?:```|$)/g
const LIST_OR_TABLE = /^\s*(?:\||[-*] |\d+\. )/
const LINK = /!?\[([^\]]*)\]\([^)]*\)/g
const MARKDOWN_MARKS = /^(?:#+|>|[-*]) |\*\*|`/gm

const toLine = (text: string) => toOneLine(shorten(text, MAX_PREVIEW_LENGTH))

export function previewDraft({ text, quotes = [], images }: Draft): string {
  const attached = images.length > 0 ? countOf(images.length, 'image') : ''
  return toLine(text) || (quotes[0]?.source ?? attached)
}

/** Previews the last paragraph, because a reply starts with a plan and ends with the result. */
function previewReply(markdown: string): string {
  const paragraphs = markdown.replace(FENCED_CODE, '\n\n').split('\n\n')
  const isProse = (paragraph: string) => paragraph.trim() !== '' && !LIST_OR_TABLE.test(paragraph)
  const last = shorten(paragraphs.findLast(isProse) ?? markdown, MAX_PREVIEW_LENGTH * 2)

  return toLine(last.replace(LINK, '$1').replace(MARKDOWN_MARKS, ''))
}

export function previewMessage({ role, text }: LastMessage): string {
  if (role === 'agent') return previewReply(text)

  return `You: ${previewDraft({ ...splitQuotes(text), images: [], filePaths: [] }) || 'Image'}`
}

/** The session's most urgent state, if it has any. */
export function describeSessionState(
  { isUnread }: Session,
  activity?: Activity,
): { label: string; tone: Tone } | undefined {
  if (activity === 'waiting') return { label: 'Needs you', tone: 'warning' }
  if (activity === 'unconfirmed') return { label: 'Not confirmed', tone: 'warning' }
  if (activity === 'working') return { label: 'Working', tone: 'accent' }

  return isUnread ? { label: 'Unread', tone: 'good' } : undefined
}
