import type { MarkdownBlock } from '../markdown/blocks'
import { appendMarkdown, EMPTY_STREAM, readTail } from '../markdown/markdownStream'
import type { Block } from './blocks'

export type ProseReader = (text: string, isArriving: boolean) => Block[]

/** Reads one text part as it grows, doing work only for what is new. */
export function createProseReader(turnId: string, partKey: string): ProseReader {
  const settled: Block[] = []
  let stream = EMPTY_STREAM
  let last = { length: 0, isArriving: false, blocks: settled }

  function toBlock(markdown: MarkdownBlock, index: number): Block {
    return { kind: 'prose', key: `${partKey}/${index}`, turnId, markdown }
  }

  /** A list item is lexed again until the next one's line is whole, but need not be drawn again. */
  function reuseIfSame(markdown: MarkdownBlock, index: number): Block {
    const block = toBlock(markdown, index)
    const shown = last.blocks[index]
    return shown && JSON.stringify(shown) === JSON.stringify(block) ? shown : block
  }

  return (text, isArriving) => {
    if (text.length === last.length && isArriving === last.isArriving) return last.blocks

    stream = appendMarkdown(stream, text.slice(last.length))
    for (const markdown of stream.settled.slice(settled.length))
      settled.push(toBlock(markdown, settled.length))

    const tail = readTail(stream, isArriving).map((markdown, offset, all) => {
      const index = settled.length + offset
      return offset < all.length - 1 ? reuseIfSame(markdown, index) : toBlock(markdown, index)
    })
    last = { length: text.length, isArriving, blocks: settled.concat(tail) }
    return last.blocks
  }
}
