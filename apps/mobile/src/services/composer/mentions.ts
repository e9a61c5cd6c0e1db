import type { Prompt } from '../../types/chat'

/** How a file is written in a prompt. */
export const toMention = (path: string) => (/\s/.test(path) ? `@"${path}"` : `@${path}`)

/** What follows a mention may be punctuation, but not more of a file's name. */
const MORE_OF_A_NAME = /^\.?[\w/-]/

function hasMention(text: string, path: string): boolean {
  const [, ...followers] = text.split(toMention(path))
  return followers.some((follower) => !MORE_OF_A_NAME.test(follower))
}

/** Returns the longest suffix of the path that the text mentions. */
function findMention(text: string, path: string): string | undefined {
  const names = path.split('/')
  const suffixes = names.map((_, index) => names.slice(index).join('/'))
  return suffixes.find((suffix) => hasMention(text, suffix))
}

/**
 * Lists the picked files that the text still mentions. Mentions resolve against the draft's current
 * project, which may differ from the one that they were picked in.
 */
export function listMentioned({ text, filePaths }: Prompt, projectPath?: string): string[] {
  return filePaths.flatMap((path) => {
    const mention = findMention(text, path)
    if (mention === undefined) return []

    return projectPath && mention !== path ? `${projectPath}/${mention}` : path
  })
}
