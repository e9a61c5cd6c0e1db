import { MAX_PIECE_LINES } from '../../common/splitLongText'
import type { Leaf, SourceBlock } from './blocks'
import { addCodeLines, extendLastCodeLine, startCode, toCodeBlock } from './codeBlock'
import {
  type Container,
  continueContainers,
  isBlank,
  RULE,
  startContainers,
  unindent,
} from './containers'
import { findParagraphBreak, MAX_INLINE_LENGTH } from './inline'
import { readRow, startTable } from './tables'

// Reads Markdown's blocks a line at a time, and never goes back. marked's own block lexer cannot
// resume inside a list, a table or a fence, so each chunk would cost more than the one before.

/** A longer table continues in a new block with the same header, so the list can virtualise it. */
const MAX_TABLE_ROWS = 50
const CODE_INDENT = 4

const OPENING_FENCE = /^( {0,3})(`{3,}(?!.*`)|~{3,})([^]*)$/
const CLOSING_FENCE = /^ {0,3}(`+|~+)\s*$/
const HEADING = /^ {0,3}(#{1,6})(?:\s+([^]*))?$/
const CLOSING_HASHES = /\s#+\s*$/
const HEADING_UNDERLINE = /^ {0,3}(=+|-+)\s*$/
/** The address has a dot, a slash or a #, so "[error]: timeout" defines nothing. */
const DEFINITION = /^ {0,3}\[([^\]^][^\]]*)\]: *<?(?=\S*[./#])([^\s>]+)>?(?: +["'(].*["')])?\s*$/

export interface ParserState {
  /** The blocks that the last step finished. No later text changes them. */
  finished: SourceBlock[]
  /** The block that the next line may add to. */
  open?: SourceBlock
  containers: Container[]
  /** The opening fence, if `open` is a fenced code block. */
  fence?: { marker: string; indent: number }
  /** Blank lines, which belong to indented code only if more of it follows. */
  blankLineCount?: number
}

type OpenBlock<Type> = Extract<SourceBlock, { type: Type }>

export const START: ParserState = { finished: [], containers: [] }

export function closeBlock({ finished, open, containers }: ParserState): ParserState {
  return { finished: open ? [...finished, open] : finished, containers }
}

function openBlock(state: ParserState, leaf: Leaf<string>): ParserState {
  const { finished, containers } = closeBlock(state)
  return {
    finished,
    open: { ...leaf, containers },
    containers: containers.map((container) => ({ ...container, startsHere: false })),
  }
}

/** A very long paragraph continues in a new block, which bounds the work for each chunk. */
function writeParagraph(before: ParserState, text: string): ParserState {
  let state = before
  let rest = text

  while (state.open?.type === 'paragraph') {
    const content = state.open.content + rest
    if (content.length <= MAX_INLINE_LENGTH) return { ...state, open: { ...state.open, content } }

    const end = findParagraphBreak(content)
    const full = { ...state, open: { ...state.open, content: content.slice(0, end) } }
    state = openBlock(full, { type: 'paragraph', content: '' })
    rest = content.slice(end)
  }
  return state
}

/** Starts one of the blocks that need no blank line before them, if this line is one. */
function interrupt(state: ParserState, line: string): ParserState | undefined {
  const [, indent = '', marker, label] = OPENING_FENCE.exec(line) ?? []
  if (marker) {
    return { ...openBlock(state, startCode(label)), fence: { marker, indent: indent.length } }
  }

  const [, hashes, title = ''] = HEADING.exec(line) ?? []
  const content = title.replace(CLOSING_HASHES, '')
  if (hashes) return openBlock(state, { type: 'heading', depth: hashes.length, content })

  return RULE.test(line) ? openBlock(state, { type: 'rule' }) : undefined
}

function startBlock(state: ParserState, line: string): ParserState {
  const { rest, isIndented } = unindent(line, CODE_INDENT)
  if (isIndented && !isBlank(rest)) return openBlock(state, toCodeBlock(rest))

  const [, label, href] = DEFINITION.exec(line) ?? []
  if (label && href) return openBlock(state, { type: 'definition', label, href, text: line.trim() })

  return (
    interrupt(state, line) ??
    writeParagraph(openBlock(state, { type: 'paragraph', content: '' }), line.trimStart())
  )
}

/** An underline makes the paragraph a heading, and a delimiter row makes its last line a header. */
function convertParagraph(
  state: ParserState,
  open: OpenBlock<'paragraph'>,
  line: string,
): ParserState | undefined {
  if (HEADING_UNDERLINE.test(line)) {
    return { ...state, open: { ...open, type: 'heading', depth: line.includes('=') ? 1 : 2 } }
  }

  const headerStart = open.content.lastIndexOf('\n') + 1
  const table = startTable(open.content.slice(headerStart), line)
  if (!table) return undefined
  if (headerStart === 0) return { ...state, open: { ...table, containers: open.containers } }

  return openBlock(
    { ...state, open: { ...open, content: open.content.slice(0, headerStart) } },
    table,
  )
}

function continueTable(
  state: ParserState,
  open: OpenBlock<'table'>,
  line: string,
): ParserState | undefined {
  if (!line.includes('|') || interrupt(state, line)) return undefined

  const row = readRow(line, open.alignments.length)
  return open.rows.length > MAX_TABLE_ROWS
    ? openBlock(state, { ...open, rows: [...open.rows.slice(0, 1), row] })
    : { ...state, open: { ...open, rows: [...open.rows, row] } }
}

function continueCode(
  state: ParserState,
  open: OpenBlock<'code'>,
  line: string,
): ParserState | undefined {
  const { fence, blankLineCount = 0 } = state
  const { rest, isIndented } = unindent(line, fence?.indent ?? CODE_INDENT)

  if (fence && CLOSING_FENCE.test(line) && line.includes(fence.marker)) return closeBlock(state)
  if (!fence && isBlank(line)) return { ...state, blankLineCount: blankLineCount + 1 }
  if (!fence && !isIndented) return undefined

  const lines = [...Array<string>(blankLineCount).fill(''), rest]
  return { ...state, open: addCodeLines(open, lines), blankLineCount: 0 }
}

function continueBlock(state: ParserState, line: string): ParserState | undefined {
  switch (state.open?.type) {
    case 'paragraph':
      return convertParagraph(state, state.open, line)
    case 'table':
      return continueTable(state, state.open, line)
    case 'code':
      return continueCode(state, state.open, line)
    default:
      return undefined
  }
}

export function readLine(before: ParserState, line: string): ParserState {
  const state = { ...before, finished: [] }
  const paragraph = state.open?.type === 'paragraph' ? state.open : undefined

  const kept = continueContainers(state.containers, line, state.fence !== undefined)
  const keepsAll = kept.containers.length === state.containers.length
  const isCode = keepsAll && state.fence
  const { containers, rest } = isCode
    ? kept
    : startContainers(kept, state.containers, keepsAll && paragraph !== undefined)
  const moved = { ...state, containers }
  if (containers.length > kept.containers.length) return startBlock(moved, rest)

  const continued = keepsAll && continueBlock(state, rest)
  if (continued) return continued
  if (isBlank(rest)) return closeBlock(moved)
  if (!paragraph || DEFINITION.test(rest)) return startBlock(moved, rest)
  // iOS renders a very tall Text as blank.
  if (paragraph.content.split('\n').length >= MAX_PIECE_LINES) {
    return startBlock(moved, rest.trimStart())
  }

  // A paragraph's later lines may leave out its quote marks and indents.
  const lineBreak = paragraph.content === '' ? '' : '\n'
  return interrupt(moved, rest) ?? writeParagraph(state, lineBreak + rest.trimStart())
}

/** Whether `extendLine` can add to the line that was read last. */
export const canExtendLine = ({ open, blankLineCount = 0 }: ParserState) =>
  open?.type === 'paragraph' || (open?.type === 'code' && blankLineCount === 0)

export function extendLine(before: ParserState, text: string): ParserState {
  const state = { ...before, finished: [] }

  return state.open?.type === 'code'
    ? { ...state, open: extendLastCodeLine(state.open, text) }
    : writeParagraph(state, text)
}
