import type { MarkdownBlock } from '../../code/markdown/blocks'
import { appendMarkdown, EMPTY_STREAM, readTail } from '../../code/markdown/markdownStream'
import type { Block } from './blocks'

export type ProseReader = (pieces: string[], isArriving: boolean) => Block[]

/** Reads one stretch of prose as it grows, doing work only for what is new. */
export function createProseReader(turnId: string, passageKey: string): ProseReader {
  const settled: Block[] = []
  let stream = EMPTY_STREAM
  let readUpTo = { piece: 0, length: 0 }
  let last = { isArriving: false, blocks: settled }

  function takeNewText(pieces: string[]): string {
    const text = pieces.slice(readUpTo.piece).join('').slice(readUpTo.length)
    readUpTo = { piece: pieces.length - 1, length: pieces.at(-1)?.length ?? 0 }
    return text
  }

  function toBlock(markdown: MarkdownBlock, index: number): Block {
    return { kind: 'prose', key: `${passageKey}/${index}`, turnId, markdown }
  }

  /** A list item is lexed again until the next one's line is whole, but need not be drawn again. */
  function reuseIfSame(markdown: MarkdownBlock, index: number): Block {
    const block = toBlock(markdown, index)
    const shown = last.blocks[index]
    return shown && JSON.stringify(shown) === JSON.stringify(block) ? shown : block
  }

  return (pieces, isArriving) => {
    const newText = takeNewText(pieces)
    if (newText === '' && isArriving === last.isArriving) return last.blocks

    stream = appendMarkdown(stream, newText)
    for (const markdown of stream.settled.slice(settled.length)) {
      settled.push(toBlock(markdown, settled.length))
    }

    const tail = readTail(stream, isArriving).map((markdown, offset, all) => {
      const index = settled.length + offset
      return offset < all.length - 1 ? reuseIfSame(markdown, index) : toBlock(markdown, index)
    })
    last = { isArriving, blocks: settled.concat(tail) }
    return last.blocks
  }
}
