/** From Xcode before each script, or from a script's own `export -p`, `set -x` or `env`. */
const ASSIGNMENT = /^(?:[\s+]*(?:export|declare -x) [\w.-]+\\?=|(?:\++ )?[A-Za-z_]\w*=)/
const NEXT_COMMAND = /^ {4}\/|^\*\* /
const ESCAPED_OR_QUOTED = /\\.|'[^']*'|"(?:\\.|[^"\\])*"/g
/** A quote in the middle of a word, as in "it's", opens nothing. */
const OPEN_QUOTE = /(?<=^|=)["']|'$/
const KEY_START = /-----BEGIN[\\ ]/
const KEY_END = /-----END[\\ ]/

/** How a line leaves its value, which goes on in the next line if any of these is set. */
const CLOSED = { openQuote: '', endsInBackslash: false, isInKey: false }

function readValue(text: string, before: typeof CLOSED): typeof CLOSED {
  const unquoted = (before.openQuote + text).replace(ESCAPED_OR_QUOTED, '_')

  return {
    openQuote: OPEN_QUOTE.exec(unquoted)?.[0] ?? '',
    endsInBackslash: unquoted.endsWith('\\'),
    isInKey: (before.isInKey || KEY_START.test(text)) && !KEY_END.test(text),
  }
}

/** Tells, line by line, what is part of a dump of the environment, which may hold secrets. */
export function createDumpDetector(): (text: string) => boolean {
  let value = CLOSED

  return (text) => {
    const isOpen = value.openQuote !== '' || value.endsInBackslash || value.isInKey
    const isDump = (isOpen && !NEXT_COMMAND.test(text)) || ASSIGNMENT.test(text)
    value = isDump ? readValue(text, value) : CLOSED
    return isDump
  }
}
