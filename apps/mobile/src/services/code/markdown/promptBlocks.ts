import { splitLongText } from '../../common/splitLongText'
import { type CodeBlock, toCodeBlock } from './codeBlock'
import type { Run } from './inline'

const FENCED_CODE = /^ *(`{3,})([^`\n]*)\n([^]*?)(?:\n *\1`* *$|(?![^]))/gm
const CODE_SPAN = /`{1,3}([^`\n]+)`{1,3}/

export type PromptBlock = CodeBlock | { type: 'words'; runs: Run[] }

function readWords(text: string): PromptBlock[] {
  return splitLongText(text.trim()).map((piece) => ({
    type: 'words',
    runs: piece.split(CODE_SPAN).map((part, index) => ({ text: part, isCode: index % 2 === 1 })),
  }))
}

/** Only a prompt's code is styled. People type `*`, `_` and `#` without meaning Markdown. */
export function parsePrompt(typed: string): PromptBlock[] {
  const text = typed.replaceAll('\r', '')
  const blocks: PromptBlock[] = []
  let end = 0

  for (const { 0: fenced, 2: label, 3: code = '', index } of text.matchAll(FENCED_CODE)) {
    blocks.push(...readWords(text.slice(end, index)), toCodeBlock(code, label))
    end = index + fenced.length
  }
  return [...blocks, ...readWords(text.slice(end))]
}
