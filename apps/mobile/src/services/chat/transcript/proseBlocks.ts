import { createMarkdownStream } from '../../code/markdown/markdownStream'
import type { Block } from './blocks'

export type ProseReader = (pieces: string[], isArriving: boolean) => Block[]

/** Reads one stretch of prose as it grows, doing work only for what is new. */
export function createProseReader(turnId: string, passageKey: string): ProseReader {
  const stream = createMarkdownStream<Block>((markdown, index) => ({
    kind: 'prose',
    key: `${passageKey}/${index}`,
    turnId,
    markdown,
  }))
  let readUpTo = { piece: 0, length: 0 }
  let last = { isArriving: false, blocks: stream.read(false) }

  function takeNewText(pieces: string[]): string {
    const text = pieces.slice(readUpTo.piece).join('').slice(readUpTo.length)
    readUpTo = { piece: pieces.length - 1, length: pieces.at(-1)?.length ?? 0 }
    return text
  }

  return (pieces, isArriving) => {
    const newText = takeNewText(pieces)
    if (newText === '' && isArriving === last.isArriving) return last.blocks

    stream.append(newText)
    last = { isArriving, blocks: stream.read(isArriving) }
    return last.blocks
  }
}
