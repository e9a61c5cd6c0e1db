import type { Prompt } from '../../types/chat'

/** How a file is written in a prompt. */
export const toMention = (path: string) => (/\s/.test(path) ? `@"${path}"` : `@${path}`)

/** What follows a mention may be punctuation, but not more of a file's name. */
const MORE_OF_A_NAME = /^\.?[\w/-]/

function hasMention(text: string, path: string): boolean {
  const [, ...followers] = text.split(toMention(path))
  return followers.some((follower) => !MORE_OF_A_NAME.test(follower))
}

/** The longest ending of the path that the text mentions. */
function findMention(text: string, path: string): string | undefined {
  const names = path.split('/')
  const endings = names.map((_, index) => names.slice(index).join('/'))
  return endings.find((ending) => hasMention(text, ending))
}

/**
 * The picked files whose mention the user has not since deleted. A mention means the file in the
 * project that the draft is in now, which may not be the one that it was picked in.
 */
export function listMentioned({ text, filePaths }: Prompt, projectPath?: string): string[] {
  return filePaths.flatMap((path) => {
    const mention = findMention(text, path)
    if (mention === undefined) return []

    return projectPath && mention !== path ? `${projectPath}/${mention}` : path
  })
}
