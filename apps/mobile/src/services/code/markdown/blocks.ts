import { isImagePath } from '../../common/paths'
import type { CodeBlock } from './codeBlock'
import type { Container } from './containers'
import { fileOfRun, type Run } from './inline'

const HAS_EXTENSION = /\.\w/
const BETWEEN_WORDS = /\.?(?:[\s"'“”‘’()[\]:;,!?：，。]+|$)/

export type Alignment = 'left' | 'center' | 'right'

export interface TableBlock<Inline = Run[]> {
  type: 'table'
  /** The first row is the header. */
  rows: Inline[][]
  alignments: Alignment[]
}

export type Leaf<Inline> =
  | { type: 'paragraph'; content: Inline }
  | { type: 'heading'; depth: number; content: Inline }
  /** The target of a reference link such as `[docs][1]`. */
  | { type: 'definition'; label: string; href: string; text: string }
  | { type: 'rule' }
  | CodeBlock
  | TableBlock<Inline>

/** Blocks are never nested, so a list or a quote of any size is many small rows. */
export type MarkdownBlock<Inline = Run[]> = Leaf<Inline> & {
  /** The quotes and list items that the block is in, outermost first. */
  containers: Container[]
}

/** A block whose emphasis, code spans and links have not been read yet. */
export type SourceBlock = MarkdownBlock<string>

export function listRuns(block: MarkdownBlock): Run[] {
  if (block.type === 'table') return block.rows.flat(2)

  return 'content' in block ? block.content : []
}

function listPaths(run: Run): string[] {
  if (run.url || !HAS_EXTENSION.test(run.file?.path ?? run.text)) return []
  if (!run.file && !run.isCode) return run.text.split(BETWEEN_WORDS)

  const file = fileOfRun(run)
  return file ? [file.path] : []
}

/** Lists the images that a paragraph names. Tables are skipped, as one may name dozens. */
export function listImageNames(block: MarkdownBlock): string[] {
  if (block.type !== 'paragraph') return []

  return [...new Set(block.content.flatMap(listPaths).filter(isImagePath))]
}

const joinRuns = (runs: Run[]) => runs.map(({ text }) => text).join('')

/** What the block shows, without its styles. */
export function plainTextOf(block: MarkdownBlock): string {
  if (block.type === 'table') {
    return block.rows.map((cells) => cells.map(joinRuns).join('\t')).join('\n')
  }

  return 'text' in block ? block.text : joinRuns(listRuns(block))
}

function markerOf({ type, startsHere, number, isChecked }: Container): string {
  if (type === 'quote') return '> '
  if (!startsHere) return '    '
  if (isChecked !== undefined) return isChecked ? '[x] ' : '[ ] '

  return number === undefined ? '• ' : `${number}. `
}

export function toPlainText(blocks: MarkdownBlock[]): string {
  const texts = blocks.map((block) => {
    const gap = block.containers.some(({ type }) => type === 'item') ? '\n' : '\n\n'
    return gap + block.containers.map(markerOf).join('') + plainTextOf(block)
  })
  return texts.join('').replace(/^\n+/, '')
}
