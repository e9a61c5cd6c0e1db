/** Just enough of a language to know whether a line starts inside a comment or a string. */
export interface Syntax {
  /** Matches each opener, and all that could hide one: line comments and one-line strings. */
  outside: RegExp
  /** The multi-line comments and strings, by opening token. */
  constructs: Record<string, Construct | undefined>
}

interface Construct {
  /** Matches the closer, any escape that could hide it and, where it nests, the opener. */
  inside: RegExp
  closer: string
}

const blockComment: Construct = { inside: /\*\//g, closer: '*/' }
const nestingComment: Construct = { inside: /\/\*|\*\//g, closer: '*/' }
const tripleQuotes: Construct = { inside: /\\.|"""/g, closer: '"""' }

const LINE_COMMENT = String.raw`//.*`
const QUOTED = String.raw`"(?:[^"\\\n]|\\.)*"`
const SINGLE_QUOTED = String.raw`'(?:[^'\\\n]|\\.)*'`
const ESCAPE = String.raw`\\.`
const COMMENT_START = String.raw`/\*`

const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'), 'g')

export const swiftLike: Syntax = {
  outside: anyOf(COMMENT_START, '"""', LINE_COMMENT, QUOTED),
  constructs: { '/*': nestingComment, '"""': tripleQuotes },
}

export const cLike: Syntax = {
  outside: anyOf(COMMENT_START, LINE_COMMENT, QUOTED, SINGLE_QUOTED),
  constructs: { '/*': blockComment },
}

export const scriptLike: Syntax = {
  outside: anyOf(COMMENT_START, '`', LINE_COMMENT, QUOTED, SINGLE_QUOTED, ESCAPE),
  constructs: { '/*': blockComment, '`': { inside: /\\.|`/g, closer: '`' } },
}

export const pythonLike: Syntax = {
  outside: anyOf('"""', "'''", '#.*', QUOTED, SINGLE_QUOTED),
  constructs: { '"""': tripleQuotes, "'''": { inside: /\\.|'''/g, closer: "'''" } },
}

export const markupLike: Syntax = {
  outside: /<!--/g,
  constructs: { '<!--': { inside: /-->/g, closer: '-->' } },
}

export const markdownLike: Syntax = {
  outside: /```/g,
  constructs: { '```': { inside: /```/g, closer: '```' } },
}
