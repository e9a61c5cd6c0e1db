import { Lexer, type MarkedToken } from 'marked'

import { type CodeBlock, extendCode, type MarkdownBlock, startCode, toBlocks } from './blocks'
import { steadyTail } from './steadyTail'

/** The lexer slows down more than in step with its input, so it is fed this much at a time. */
const BITE_LENGTH = 4096
/** A single paragraph or table longer than this is broken in two. */
const MAX_BLOCK_LENGTH = 32_768

const OPENING_FENCE = /^( {0,3})(`{3,}|~{3,})(.*)\n/
const ITEM_NUMBER = /\d+/
const ENDED_BY_BLANK_LINE = ['paragraph', 'heading', 'table', 'blockquote', 'hr']

interface OpenFence {
  code: CodeBlock
  indent: RegExp
  closing: RegExp
}

/** Markdown that is still arriving. Only its unfinished end is ever lexed again. */
interface MarkdownStream {
  /** Blocks that no later text can change. */
  settled: MarkdownBlock[]
  /** The text after them. Inside a fence, that is only the unfinished line. */
  pending: string
  fence?: OpenFence
}

export const EMPTY_STREAM: MarkdownStream = { settled: [], pending: '' }

const lex = (text: string) =>
  Lexer.lex(text).filter((token) => token.type !== 'space') as MarkedToken[]

function settleFence({ settled, pending }: MarkdownStream, fence: OpenFence): MarkdownStream {
  const lines = pending.split('\n')
  const closingIndex = lines.slice(0, -1).findIndex((line) => fence.closing.test(line))
  // With no closing line the index is -1, which leaves out just the unfinished line.
  const codeLines = lines.slice(0, closingIndex).map((line) => line.replace(fence.indent, ''))
  const code = extendCode(fence.code, codeLines)

  if (closingIndex === -1) {
    return { settled, pending: lines.at(-1) ?? '', fence: { ...fence, code } }
  }

  return settleProse({
    settled: [...settled, code],
    pending: lines.slice(closingIndex + 1).join('\n'),
  })
}

function openFence([, indent = '', marker = '', infoString]: RegExpExecArray): OpenFence {
  return {
    code: startCode(infoString),
    indent: new RegExp(`^ {0,${indent.length}}`),
    closing: new RegExp(`^ {0,3}${marker}+\\s*$`),
  }
}

function settleProse(stream: MarkdownStream): MarkdownStream {
  // An unfinished line can still change what the lines before it mean.
  const wholeLines = stream.pending.slice(0, stream.pending.lastIndexOf('\n') + 1)
  const tokens = lex(wholeLines)
  const last = tokens.at(-1)
  if (last && ENDED_BY_BLANK_LINE.includes(last.type) && wholeLines.endsWith('\n\n')) {
    return {
      settled: [...stream.settled, ...toBlocks(tokens)],
      pending: stream.pending.slice(wholeLines.length),
    }
  }

  const lastSource = (last?.type === 'list' ? last.items.at(-1) : last)?.raw.trimEnd()
  const lastStart = lastSource ? wholeLines.lastIndexOf(lastSource) : -1
  if (lastStart === -1) return stream

  const blocks = toBlocks(tokens)
  const unsettled = last?.type === 'def' ? undefined : blocks.pop()
  const settled = blocks.length > 0 ? [...stream.settled, ...blocks] : stream.settled
  const pending = stream.pending.slice(lastStart)

  const opening = last?.type === 'code' && OPENING_FENCE.exec(pending)
  if (opening) {
    return settleFence({ settled, pending: pending.slice(opening[0].length) }, openFence(opening))
  }

  // Lexed alone, a list's last item would lose count where every item is written "1.".
  const number = unsettled?.type === 'item' ? unsettled.number : undefined
  return {
    settled,
    pending: number === undefined ? pending : pending.replace(ITEM_NUMBER, String(number)),
  }
}

function appendBite(before: MarkdownStream, bite: string): MarkdownStream {
  const stream = { ...before, pending: before.pending + bite }
  if (stream.pending.length > MAX_BLOCK_LENGTH && !stream.fence) {
    return { settled: finish(stream), pending: '' }
  }
  if (!bite.includes('\n')) return stream

  return stream.fence ? settleFence(stream, stream.fence) : settleProse(stream)
}

/** The text must have plain `\n` line ends. */
export function appendMarkdown(stream: MarkdownStream, text: string): MarkdownStream {
  let extended = stream
  for (let start = 0; start < text.length; start += BITE_LENGTH) {
    extended = appendBite(extended, text.slice(start, start + BITE_LENGTH))
  }
  return extended
}

/** The blocks after the settled ones, as they should look now. */
export function readTail({ pending, fence }: MarkdownStream, isArriving: boolean): MarkdownBlock[] {
  if (!fence) return toBlocks(lex(isArriving ? steadyTail(pending) : pending))

  const mayBeClosingFence = /^\s*[`~]*\s*$/.test(pending)
  return [extendCode(fence.code, mayBeClosingFence ? [] : [pending.replace(fence.indent, '')])]
}

function finish(stream: MarkdownStream): MarkdownBlock[] {
  return [...stream.settled, ...readTail(stream, false)]
}

export function parseMarkdown(text: string): MarkdownBlock[] {
  return finish(appendMarkdown(EMPTY_STREAM, text.replaceAll('\r', '')))
}
