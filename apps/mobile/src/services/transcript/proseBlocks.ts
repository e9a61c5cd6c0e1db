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

  return (text, isArriving) => {
    if (text.length === last.length && isArriving === last.isArriving) return last.blocks

    stream = appendMarkdown(stream, text.slice(last.length))
    for (const markdown of stream.settled.slice(settled.length))
      settled.push(toBlock(markdown, settled.length))

    const tail = readTail(stream, isArriving).map((markdown, index) =>
      toBlock(markdown, settled.length + index),
    )
    last = { length: text.length, isArriving, blocks: settled.concat(tail) }
    return last.blocks
  }
}
