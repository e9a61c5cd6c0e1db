import { isOpenText, type Part } from '../types/chat'

/** What a reply says, without its thoughts and cards. */
export function readProse(parts: Part[]): string {
  const passages: string[] = []
  for (const [index, part] of parts.entries()) {
    if (part.kind !== 'text') continue

    const start = isOpenText(parts[index - 1]) ? passages.pop() : undefined
    passages.push((start ?? '') + part.text)
  }
  return passages.map((passage) => passage.trim()).join('\n\n')
}
