import type { MarkedToken, Token, Tokens } from 'marked'

import { findLanguage } from '../languages'
import { appendLines, type CodeSlice } from '../slices'
import { type Run, toRuns } from './inline'

export interface CodeBlock {
  type: 'code'
  label: string
  slices: CodeSlice[]
}

/** Each item of a list is a block of its own, so a long list costs no more than long prose. */
export interface ItemBlock {
  type: 'item'
  number?: number
  isChecked?: boolean
  children: MarkdownBlock[]
}

export interface TableBlock {
  type: 'table'
  /** The first is the header. */
  rows: Run[][][]
  alignments: Tokens.Table['align']
}

export type MarkdownBlock =
  | { type: 'paragraph'; runs: Run[] }
  | { type: 'heading'; depth: number; runs: Run[] }
  | { type: 'quote'; children: MarkdownBlock[] }
  | { type: 'rule' }
  | CodeBlock
  | ItemBlock
  | TableBlock

export function startCode(infoString = ''): CodeBlock {
  const [label = ''] = infoString.trim().split(/[\s:]/)
  return { type: 'code', label, slices: [] }
}

export function extendCode(code: CodeBlock, lines: string[]): CodeBlock {
  if (lines.length === 0) return code

  return { ...code, slices: appendLines(code.slices, lines, findLanguage(code.label)?.syntax) }
}

function toItems({ items, start }: Tokens.List): ItemBlock[] {
  return items.map((item, index) => ({
    type: 'item',
    number: start === '' ? undefined : start + index,
    isChecked: item.checked,
    children: toBlocks(item.tokens),
  }))
}

function toTable({ header, rows, align }: Tokens.Table): TableBlock {
  const toCells = (cells: Tokens.TableCell[]) => cells.map((cell) => toRuns(cell.tokens))
  return { type: 'table', rows: [header, ...rows].map(toCells), alignments: align }
}

function readToken(token: MarkedToken): MarkdownBlock[] {
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return [{ type: 'paragraph', runs: toRuns(token.tokens ?? []) }]
    case 'html':
      return [{ type: 'paragraph', runs: [{ text: token.raw.trim() }] }]
    case 'heading':
      return [{ type: 'heading', depth: token.depth, runs: toRuns(token.tokens) }]
    case 'blockquote':
      return [{ type: 'quote', children: toBlocks(token.tokens) }]
    case 'hr':
      return [{ type: 'rule' }]
    case 'code':
      return [extendCode(startCode(token.lang), token.text.split('\n'))]
    case 'list':
      return toItems(token)
    case 'table':
      return [toTable(token)]
    default:
      return []
  }
}

export function toBlocks(tokens: Token[]): MarkdownBlock[] {
  return tokens.flatMap((token) => readToken(token as MarkedToken))
}
