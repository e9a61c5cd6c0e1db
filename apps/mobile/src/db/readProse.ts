import { isOpenText, type Part } from '../types/chat'

/** Returns a reply's text, without its thoughts and cards. */
export function readProse(parts: Part[]): string {
  const paragraphs: string[] = []
  for (const [index, part] of parts.entries()) {
    if (part.kind !== 'text') continue

    const start = isOpenText(parts[index - 1]) ? paragraphs.pop() : undefined
    paragraphs.push((start ?? '') + part.text)
  }
  return paragraphs.map((paragraph) => paragraph.trim()).join('\n\n')
}
