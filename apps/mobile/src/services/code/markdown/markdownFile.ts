import { type MarkdownBlock, plainTextOf } from './blocks'
import { toCodeBlock } from './codeBlock'
import { parseMarkdown } from './markdownStream'

const FRONT_MATTER = /^(---|\+\+\+) *\n(?=\S)([^]*?)\n\1 *(?:\n|$)/
const NOT_IN_ANCHORS = /[^\p{L}\p{N}_ -]/gu

/** Front matter shows as code. Link definitions are left out, as the file's author expects. */
export function parseMarkdownFile(fileText: string): MarkdownBlock[] {
  const text = fileText.replaceAll('\r', '')
  const [frontMatter = '', fence, fields] = FRONT_MATTER.exec(text) ?? []
  const blocks = parseMarkdown(text.slice(frontMatter.length)).filter(
    ({ type }) => type !== 'definition',
  )
  if (fields === undefined) return blocks

  return [{ ...toCodeBlock(fields, fence === '---' ? 'yaml' : 'toml'), containers: [] }, ...blocks]
}

/** The index of the heading that `#anchor` names by GitHub's rules, or -1. */
export function findHeading(blocks: MarkdownBlock[], anchor: string): number {
  return blocks.findIndex((block) => {
    if (block.type !== 'heading') return false

    const slug = plainTextOf(block).toLowerCase().replace(NOT_IN_ANCHORS, '').replaceAll(' ', '-')
    return [slug, encodeURIComponent(slug).toLowerCase()].includes(anchor.toLowerCase())
  })
}
