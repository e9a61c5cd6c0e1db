import { resolvePath } from '../../common/paths'
import { type MarkdownBlock, plainTextOf } from './blocks'
import { toCodeBlock } from './codeBlock'
import type { Run } from './inline'
import { parseMarkdown } from './markdownStream'

const BYTE_ORDER_MARK = /^\ufeff/
const FRONT_MATTER = /^(---|\+\+\+) *\n(?=\S)([^]*?)\n\1 *(?:\n|$)/
/** Comments, and the tags that READMEs use for layout. Any other, such as `<your-key>`, stays. */
const LAYOUT_HTML =
  /^<(!--[^]*--|\/?(p|div|span|a|img|picture|source|h\d|b|i|em|strong|sub|sup|kbd|details|summary)(\s[^>]*)?)>$/
const NOT_IN_ANCHORS = /[^\p{L}\p{N}_ -]/gu

/** A file's lines are wrapped for a wide editor, so its paragraphs are reflowed on a phone. */
const joinLines = (run: Run) =>
  run.isHardBreak ? run : { ...run, text: run.text.replaceAll('\n', ' ') }

function tidyParagraph(block: MarkdownBlock): MarkdownBlock[] {
  if (block.type !== 'paragraph') return [block]

  const runs = block.content.filter(({ isCode, text }) => isCode ?? !LAYOUT_HTML.test(text))
  const start = runs.findIndex(({ text }) => text.trim() !== '')
  return start === -1 ? [] : [{ ...block, content: runs.slice(start).map(joinLines) }]
}

/** Front matter shows as code. Link definitions are left out, as the file's author expects. */
export function parseMarkdownFile(fileText: string): MarkdownBlock[] {
  const text = fileText.replaceAll('\r', '').replace(BYTE_ORDER_MARK, '')
  const [frontMatter = '', fence, fields] = FRONT_MATTER.exec(text) ?? []
  const blocks = parseMarkdown(text.slice(frontMatter.length))
    .filter(({ type }) => type !== 'definition')
    .flatMap(tidyParagraph)
  if (fields === undefined) return blocks

  return [{ ...toCodeBlock(fields, fence === '---' ? 'yaml' : 'toml'), containers: [] }, ...blocks]
}

/** As on GitHub, a link starts at its file's folder or, with a leading slash, at the project's. */
export function resolveLink(link: string, from: { path: string; projectPath: string }): string {
  const startsAtProject = link.startsWith('/') && !link.startsWith(`${from.projectPath}/`)

  return startsAtProject
    ? resolvePath(from.projectPath, `.${link}`)
    : resolvePath(resolvePath(from.path, '..'), link)
}

/** The index of the heading that `#anchor` names by GitHub's rules, or -1. */
export function findHeading(blocks: MarkdownBlock[], anchor: string): number {
  return blocks.findIndex((block) => {
    if (block.type !== 'heading') return false

    const slug = plainTextOf(block).toLowerCase().replace(NOT_IN_ANCHORS, '').replaceAll(' ', '-')
    return [slug, encodeURIComponent(slug).toLowerCase()].includes(anchor.toLowerCase())
  })
}
