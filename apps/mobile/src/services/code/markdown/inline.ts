import { decodeHTMLStrict } from 'entities/decode'
import type { MarkedToken, Token } from 'marked'

/** A stretch of text in one style. */
export interface Run {
  text: string
  isBold?: boolean
  isItalic?: boolean
  isStruck?: boolean
  isCode?: boolean
  /** Only ever an http, https or mailto address. */
  url?: string
}

type Style = Omit<Run, 'text'>

const SAFE_TO_OPEN = /^(https?:\/\/|mailto:)/i

const linkedTo = (url: string, style: Style): Style =>
  SAFE_TO_OPEN.test(url) ? { ...style, url } : style

function readToken(token: MarkedToken, style: Style): Run[] {
  switch (token.type) {
    case 'strong':
      return toRuns(token.tokens, { ...style, isBold: true })
    case 'em':
      return toRuns(token.tokens, { ...style, isItalic: true })
    case 'del':
      return toRuns(token.tokens, { ...style, isStruck: true })
    case 'link':
      return toRuns(token.tokens, linkedTo(token.href, style))
    // Fetching an image would tell a stranger's server that the reply was read.
    case 'image':
      return [{ ...linkedTo(token.href, style), text: `[${token.text || 'Image'}]` }]
    case 'codespan':
      return [{ ...style, isCode: true, text: token.text }]
    case 'escape':
      return [{ ...style, text: token.text }]
    case 'text':
      return [{ ...style, text: decodeHTMLStrict(token.raw) }]
    case 'br':
      return [{ text: '\n' }]
    case 'checkbox':
      return []
    // Raw HTML, above all, stays text.
    default:
      return [{ ...style, text: token.raw }]
  }
}

export function toRuns(tokens: Token[], style: Style = {}): Run[] {
  return tokens.flatMap((token) => readToken(token as MarkedToken, style))
}
