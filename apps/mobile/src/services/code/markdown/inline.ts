import { type FileMention, takeStart } from '@farperch/protocol'
import { decodeHTMLStrict } from 'entities/decode'
import {
  Lexer,
  type Links,
  type MarkedToken,
  type Token,
  type TokenizerExtensionFunction,
  type Tokens,
} from 'marked'

import { readFileLink, readFileName } from './fileLinks'

/** A piece of text in one style. */
export interface Run {
  text: string
  isBold?: boolean
  isItalic?: boolean
  isStruck?: boolean
  isCode?: boolean
  /** Only ever an http, https or mailto address. */
  url?: string
  /** The file on the Mac that a link leads to. Its path may be relative. */
  file?: FileMention
  /** The heading of the same document that a link leads to, without its #. */
  anchor?: string
  /** An explicit line break, as opposed to a plain newline in the source. */
  isHardBreak?: boolean
}

type Style = Omit<Run, 'text'>

/** The lexer's time grows faster than linearly, so its input is limited to this length. */
export const MAX_INLINE_LENGTH = 2000
/** Paragraphs break well before the maximum, so the lexer sees emphasis near the break close. */
const LATEST_BREAK = 1400
const BREAKS_BEST_FIRST = [/\n/g, /[.!?] |[。！？]/g, / /g]

const SAFE_TO_OPEN = /^(https?:\/\/|mailto:)/i
const LINE_BREAK_TAG = /^<br\s*\/?>$/i
/** A slash by itself is no path: it stands between two styled words, as in "Run/Stop". */
const ENDS_INSIDE_WORD_OR_PATH = /([a-z\d]|.\/)$/i
const CJK = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/
const STARTS_WITH_CJK = new RegExp(`^[*~[]+${CJK.source}`)
const PAIRED_MARKS = /^(\*\*?|~~)(?![\s*])((?:`[^`]*`|[^*`])*?(?:`[^`]*`|[^\s*`\\]))\1(?!\*)/
const TYPES_OF_MARKS: Record<string, string> = { '*': 'em', '**': 'strong', '~~': 'del' }
const HARD_BREAK: Run = { text: '\n', isHardBreak: true }
const STYLES = { em: { isItalic: true }, strong: { isBold: true }, del: { isStruck: true } }

/** CommonMark wants a space between emphasised punctuation and a word. CJK text has no spaces. */
const readCjkEmphasis: TokenizerExtensionFunction = function (source) {
  const [raw, marks = '', text = ''] = PAIRED_MARKS.exec(source) ?? []
  const type = TYPES_OF_MARKS[marks]
  return raw && type ? { type, raw, text, tokens: this.lexer.inlineTokens(text) } : undefined
}

const CJK_EXTENSIONS = { inline: [readCjkEmphasis], renderers: {}, childTokens: {} }

function lex(text: string, definitions?: Links): Token[] {
  const lexer = new Lexer({ gfm: true, extensions: CJK.test(text) ? CJK_EXTENSIONS : null })
  if (definitions) lexer.tokens.links = definitions
  return lexer.inlineTokens(text)
}

function readTarget(href: string): Style | undefined {
  if (SAFE_TO_OPEN.test(href)) return { url: href }
  if (href.startsWith('#')) return { anchor: href.slice(1) }

  const file = readFileLink(href)
  return file && { file }
}

/** The marks in `5~10 to 20~30`, `2*3*4` and `__init__` belong to the text. */
function readEmphasis(
  token: Tokens.Em | Tokens.Strong | Tokens.Del,
  style: Style,
  isInsideWord: boolean,
): Run[] {
  const marks = token.raw.slice(0, (token.raw.length - token.text.length) / 2)
  const isText = isInsideWord || marks === '~' || /^__[a-z_]+__$/.test(token.raw)
  if (!isText) return toRuns(token.tokens, { ...style, ...STYLES[token.type] })

  return [{ ...style, text: marks }, ...toRuns(token.tokens, style), { ...style, text: marks }]
}

/** A link that cannot be opened shows as it was written, and so does `handlers[0](event)`. */
function readLink(token: Tokens.Link, style: Style, isInsideWord: boolean): Run[] {
  const target = readTarget(token.href)
  if (!target || (isInsideWord && !target.url)) return [{ ...style, text: token.raw }]

  return toRuns(token.tokens, { ...style, ...target })
}

function readToken(token: MarkedToken, style: Style, isInsideWord: boolean): Run[] {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return readEmphasis(token, style, isInsideWord)
    case 'link':
      return readLink(token, style, isInsideWord)
    // Fetching a remote image would tell a stranger's server that the reply was read.
    case 'image':
      return [{ ...readTarget(token.href), ...style, text: `[${token.text || 'Image'}]` }]
    case 'codespan':
      return [{ ...style, isCode: true, text: token.text }]
    case 'escape':
      return [{ ...style, text: token.text }]
    case 'text':
      return [{ ...style, text: decodeHTMLStrict(token.raw) }]
    case 'br':
      return [HARD_BREAK]
    // Raw HTML stays text, except `<br>`, which is the only way to break a line in a table cell.
    default:
      return [LINE_BREAK_TAG.test(token.raw) ? HARD_BREAK : { ...style, text: token.raw }]
  }
}

function toRuns(tokens: Token[], style: Style): Run[] {
  return tokens.flatMap((token, index) => {
    const before = tokens[index - 1]?.raw.slice(-2) ?? ''
    const isInsideWord = ENDS_INSIDE_WORD_OR_PATH.test(before) && !STARTS_WITH_CJK.test(token.raw)
    return readToken(token as MarkedToken, style, isInsideWord)
  })
}

export function readRuns(source: string, definitions?: Links): Run[] {
  const text = source.trim()
  return text.length > MAX_INLINE_LENGTH ? [{ text }] : toRuns(lex(text, definitions), {})
}

/** Where to break a paragraph that is too long: outside emphasis, code and links if it can be. */
export function findParagraphBreak(text: string): number {
  const plainText = lex(text.slice(0, MAX_INLINE_LENGTH))
    .map(({ type, raw }) => (type === 'text' ? raw : 'x'.repeat(raw.length)))
    .join('')
    .slice(0, LATEST_BREAK)

  for (const pattern of BREAKS_BEST_FIRST) {
    const last = [...plainText.matchAll(pattern)].at(-1)
    if (last) return last.index + last[0].length
  }
  return takeStart(text, LATEST_BREAK).length
}

/** The file that the run links to or, as code, may name. */
export const fileOfRun = ({ file, isCode, text }: Run) =>
  file ?? (isCode ? readFileName(text) : undefined)
