import type { Links } from 'marked'

import {
  canExtendLine,
  closeBlock,
  extendLine,
  type ParserState,
  readLine,
  START,
} from './blockParser'
import type { MarkdownBlock, SourceBlock } from './blocks'
import { MAX_INLINE_LENGTH, readRuns, type Run } from './inline'

/** A longer line is parsed incrementally, instead of from its start on each chunk. */
const LONG_LINE_LENGTH = MAX_INLINE_LENGTH

/** A line that could still become a fence, a rule, a list item or a heading. */
const ONLY_A_MARKER = /^[-=*_+#>\s]*(?:[`~]{1,2}|(?:```|~~~).*|\d+[.)]?\s*|\[[ xX]?\]?\s*)?$/
const MAY_CLOSE_FENCE = /^[\s>]*[`~]*$/
const LAST_ROWS_OF_PIPES = /(^|\n)\|.*(\n\|.*)?$/
const LAST_MARKS = /[*`\s]{1,8}$/
const HALF_A_LINK = /!?\[([^\]]*)\]\([^)]*$/
const BRACKETED = /\[([^[\]]+)\]/g

/** Normalises a reference label in the same way as marked. */
const foldLabel = (label: string) =>
  label.trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase().toLowerCase()

function listReferences(block: SourceBlock): string[] {
  const texts = block.type === 'table' ? block.rows.flat() : []
  if ('content' in block) texts.push(block.content)

  return [...texts.join('\n').matchAll(BRACKETED)].map(([, label = '']) => foldLabel(label))
}

/** Hides a half-written table or link, and closes open code and bold, so that no marks flicker. */
function previewParagraph(content: string): string {
  const shown = content.replace(LAST_ROWS_OF_PIPES, '').replace(HALF_A_LINK, '$1')
  const words = shown.replace(LAST_MARKS, '')
  const aroundCode = words.split('`')
  const prose = aroundCode.filter((_, index) => index % 2 === 0).join(' ')
  const isInCode = aroundCode.length % 2 === 0
  const isInBold = prose.split('**').length % 2 === 0

  return words + (isInCode ? '`' : '') + (isInBold ? '**' : '')
}

function listLastBlocks(state: ParserState, line: string): SourceBlock[] {
  return closeBlock(line === '' ? state : readLine(state, line)).finished
}

/** The blocks after the finished ones, while more text may come. */
function previewBlocks(state: ParserState, line: string): SourceBlock[] {
  const isUndecided = state.fence
    ? MAY_CLOSE_FENCE.test(line)
    : ONLY_A_MARKER.test(line) || state.open?.type === 'table'
  const { finished, open } = isUndecided ? state : readLine(state, line)
  if (open?.type !== 'paragraph') return open ? [...finished, open] : finished

  const content = previewParagraph(open.content)
  if (content === '') return finished

  return [...finished, content === open.content ? open : { ...open, content }]
}

/**
 * Reads Markdown as it arrives, with plain `\n` line ends. How it was cut into chunks makes no
 * difference. `toRow` is called only for a block that is new or has changed.
 */
export function createMarkdownStream<Row>(toRow: (block: MarkdownBlock, index: number) => Row) {
  const finishedRows: Row[] = []
  const definitions = Object.create(null) as Links
  /** The finished blocks that use each label, to parse again if it is defined further down. */
  const referrers = new Map<string, Map<number, SourceBlock>>()
  let knownRows = new WeakMap<SourceBlock, Row>()
  let knownCells = new WeakMap<string[], Run[][]>()

  let state = START
  /** The unfinished line, unless it is long and so is in the state already. */
  let line = ''
  let isInLongLine = false

  function readCells(row: string[]): Run[][] {
    const cells = knownCells.get(row) ?? row.map((cell) => readRuns(cell, definitions))
    knownCells.set(row, cells)
    return cells
  }

  function readBlock(block: SourceBlock): MarkdownBlock {
    if (block.type === 'table') return { ...block, rows: block.rows.map(readCells) }

    return 'content' in block ? { ...block, content: readRuns(block.content, definitions) } : block
  }

  function rowOf(block: SourceBlock, index: number): Row {
    const row = knownRows.get(block) ?? toRow(readBlock(block), index)
    knownRows.set(block, row)
    return row
  }

  function recordDefinition(block?: SourceBlock): void {
    if (block?.type !== 'definition') return

    const { href } = block
    const label = foldLabel(block.label)
    if (definitions[label]?.href === href) return

    definitions[label] = { href, title: null }
    knownRows = new WeakMap()
    knownCells = new WeakMap()
    for (const [index, referrer] of referrers.get(label) ?? []) {
      finishedRows[index] = toRow(readBlock(referrer), index)
    }
  }

  function advance(next: ParserState): void {
    for (const block of next.finished) {
      const index = finishedRows.length
      finishedRows.push(rowOf(block, index))
      for (const label of listReferences(block)) {
        referrers.set(
          label,
          (referrers.get(label) ?? new Map<number, SourceBlock>()).set(index, block),
        )
      }
    }
    recordDefinition(next.open)

    state = { ...next, finished: [] }
  }

  function addToLine(text: string): void {
    if (isInLongLine) return advance(extendLine(state, text))

    line += text
    if (line.length <= LONG_LINE_LENGTH) return

    const started = readLine(state, line.slice(0, LONG_LINE_LENGTH))
    if (!canExtendLine(started)) return

    advance(started)
    advance(extendLine(state, line.slice(LONG_LINE_LENGTH)))
    line = ''
    isInLongLine = true
  }

  function endLine(): void {
    if (!isInLongLine) advance(readLine(state, line))
    line = ''
    isInLongLine = false
  }

  function append(text: string): void {
    text.split('\n').forEach((piece, index) => {
      if (index > 0) endLine()
      addToLine(piece)
    })
  }

  function read(isStreaming: boolean): Row[] {
    const tail = isStreaming ? previewBlocks(state, line) : listLastBlocks(state, line)
    if (!isStreaming) recordDefinition(tail.at(-1))

    return finishedRows.concat(
      tail.map((block, offset) => rowOf(block, finishedRows.length + offset)),
    )
  }

  return { append, read }
}

export function parseMarkdown(text: string): MarkdownBlock[] {
  const stream = createMarkdownStream((block) => block)
  stream.append(text.replaceAll('\r', ''))
  return stream.read(false)
}
