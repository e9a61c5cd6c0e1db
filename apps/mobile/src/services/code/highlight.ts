import { decodeXML } from 'entities/decode'
import hljs from 'highlight.js/lib/core'

import type { Tone } from '../../theme'
import type { Language } from './languages'
import type { CodeSlice } from './slices'

export interface Span {
  text: string
  tone?: Tone
}

/** Past this, a slice holds minified code or data, and colouring it would stall the phone. */
const MAX_HIGHLIGHTED_LENGTH = 8000

const TAG_OR_TEXT = /<span class="(?:hljs-)?([\w-]+)[^>]*>|<\/span>|([^<]+)/g

const TONES: Record<string, Tone | undefined> = {
  keyword: 'failed',
  meta: 'failed',
  name: 'failed',
  deletion: 'failed',
  'selector-tag': 'failed',
  type: 'accent',
  built_in: 'accent',
  attr: 'accent',
  attribute: 'accent',
  section: 'accent',
  link: 'accent',
  'selector-class': 'accent',
  string: 'good',
  regexp: 'good',
  addition: 'good',
  code: 'good',
  number: 'warning',
  literal: 'warning',
  symbol: 'warning',
  variable: 'warning',
  bullet: 'warning',
  comment: 'faint',
  quote: 'faint',
  subst: 'primary',
}

/** Parses the HTML that highlight.js returns into spans, line by line. */
function readSpans(html: string): Span[][] {
  let line: Span[] = []
  const lines = [line]
  const openTones: (Tone | undefined)[] = []

  function addText(text: string): void {
    text.split('\n').forEach((piece, index) => {
      if (index > 0) lines.push((line = []))
      if (piece) line.push({ text: decodeXML(piece), tone: openTones.at(-1) })
    })
  }

  for (const [tag, scope, text] of html.matchAll(TAG_OR_TEXT)) {
    const isTypeName = scope === 'title' && tag.includes('class_')

    if (text) addText(text)
    else if (scope) openTones.push(TONES[isTypeName ? 'type' : scope] ?? openTones.at(-1))
    else openTones.pop()
  }
  return lines
}

/** Returns the spans for each line of the slice. */
export function highlightSlice({ lines, opener }: CodeSlice, language?: Language): Span[][] {
  const code = `${opener}\n${lines.join('\n')}`
  if (!language || code.length > MAX_HIGHLIGHTED_LENGTH) return lines.map((text) => [{ text }])

  if (!hljs.getLanguage(language.id)) hljs.registerLanguage(language.id, language.grammar)
  const { value } = hljs.highlight(code, { language: language.id, ignoreIllegals: true })

  // The first line was there only to carry the opener.
  return readSpans(value).slice(1)
}
