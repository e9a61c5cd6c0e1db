import type { Prompt } from '../../types/chat'

/** How a file is written in a prompt. */
export const toMention = (path: string) => (/\s/.test(path) ? `@"${path}"` : `@${path}`)

/** Any ending of the path counts, because the draft may have moved to another project since. */
function isMentioned(text: string, path: string): boolean {
  const names = path.split('/')
  return names.some((_, index) => text.includes(toMention(names.slice(index).join('/'))))
}

/** The picked files whose mention the user has not since deleted. */
export function listMentioned({ text, filePaths }: Prompt): string[] {
  return filePaths.filter((path) => isMentioned(text, path))
}
