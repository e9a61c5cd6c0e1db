import { findLanguage, type Language } from '../languages'
import { appendLines, type CodeSlice } from '../slices'

/** A longer line is minified code or data. It is split, as iOS cannot render a very wide Text. */
const MAX_SHOWN_LINE_LENGTH = 500
const LINE_PIECE = new RegExp(`[^]{1,${MAX_SHOWN_LINE_LENGTH}}`, 'gu')

export interface CodeBlock {
  type: 'code'
  /** What follows the opening fence. Its first word names the language. */
  label: string
  /** The code exactly as it was written. */
  text: string
  slices: CodeSlice[]
}

const languageOf = ({ label }: CodeBlock) => findLanguage(label.split(/[\s:]/)[0] ?? '')

const breakIfLong = (line: string) =>
  line.length > MAX_SHOWN_LINE_LENGTH ? (line.match(LINE_PIECE) ?? []) : line

/** Returns undefined for minified code, because highlighting it is slow and useless. */
export function languageOfSlice(code: CodeBlock, { lines }: CodeSlice): Language | undefined {
  return lines.some((line) => line.length >= MAX_SHOWN_LINE_LENGTH) ? undefined : languageOf(code)
}

export function startCode(label = ''): CodeBlock {
  return { type: 'code', label: label.trim(), text: '', slices: [] }
}

export function addCodeLines<Code extends CodeBlock>(code: Code, lines: string[]): Code {
  const lineBreak = code.slices.length > 0 ? '\n' : ''
  return {
    ...code,
    text: code.text + lineBreak + lines.join('\n'),
    slices: appendLines(code.slices, lines.flatMap(breakIfLong), languageOf(code)?.syntax),
  }
}

export function extendLastCodeLine<Code extends CodeBlock>(code: Code, text: string): Code {
  const { lines = [], opener = '' } = code.slices.at(-1) ?? {}
  const before = [...code.slices.slice(0, -1), { opener, lines: lines.slice(0, -1) }]
  const pieces = [(lines.at(-1) ?? '') + text].flatMap(breakIfLong)

  return {
    ...code,
    text: code.text + text,
    slices: appendLines(before, pieces, languageOf(code)?.syntax),
  }
}

export const toCodeBlock = (text: string, label?: string) =>
  addCodeLines(startCode(label), text.split('\n'))
