/** From Xcode before each script, or from a script's own `export -p`, `set -x` or `env`. */
const ASSIGNMENT = /^(?:[\s+]*(?:export|declare -x) [\w.-]+\\?=|(?:\++ )?[A-Za-z_]\w*=)/
const NEXT_COMMAND = /^ {4}\/|^\*\* /
const ESCAPED_OR_QUOTED = /\\.|'[^']*'|"(?:\\.|[^"\\])*"/g
/** A value goes on in the next line after an open quote or a backslash. */
const OPEN_END = /['\\]$/
const KEY_START = /-----BEGIN[\\ ]/
const KEY_END = /-----END[\\ ]/

/** Tells, line by line, what is part of a dump of the environment, which may hold secrets. */
export function createDumpDetector(): (text: string) => boolean {
  let openEnd: string | undefined
  let isInKey = false

  return (text) => {
    const continuesValue = (openEnd !== undefined || isInKey) && !NEXT_COMMAND.test(text)
    const isDump = continuesValue || ASSIGNMENT.test(text)
    if (!isDump) {
      openEnd = undefined
      isInKey = false
      return false
    }

    const withOpenQuote = openEnd === "'" ? `'${text}` : text
    openEnd = OPEN_END.exec(withOpenQuote.replace(ESCAPED_OR_QUOTED, ''))?.[0]
    isInKey = (isInKey || KEY_START.test(text)) && !KEY_END.test(text)
    return true
  }
}
