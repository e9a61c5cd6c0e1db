import type { FileMention } from '@farperch/protocol'

/** ":42", ":42:7", ":42-50", "#L42", "#L42C7" or "#L42-L50". */
const LINE_SUFFIX = /(?::(\d+)(?::\d+)?(?:[-–]\d+)?|#L(\d+)(?:C\d+)?(?:-L?\d+(?:C\d+)?)?)$/
const FILE_SCHEME = /^file:\/\/(localhost)?(?=\/)/i
/** A scheme is lower case with no dot, so "Makefile:3" and "main.swift:3" are not URLs. */
const OTHER_SCHEME = /^([a-z][a-z\d+-]*:|[A-Za-z]+:\D|\/\/)/
const ENCODED_BYTES = /(%[\da-f]{2})+/gi
const PATH_CHARACTERS = /^[^\s"'`*?<>|=,;:(){}$\\]+( [^\s"'`*?<>|=,;:(){}$\\]+)*$/
const ENDS_LIKE_A_FILE = /(\.[a-z][a-z\d]*|\.[A-Z]{3,4}|\/\w+|^[A-Z][a-z]+file)$/

function splitLine(text: string): FileMention {
  const suffix = LINE_SUFFIX.exec(text)
  if (!suffix) return { path: text }

  return { path: text.slice(0, suffix.index), line: Number(suffix[1] ?? suffix[2]) }
}

function decodeBytes(encoded: string): string {
  try {
    return decodeURIComponent(encoded)
  } catch {
    // The percent sign was part of the name, as in "100%done.md".
    return encoded
  }
}

/** The file that a link's address names, if it names one. */
export function readFileLink(href: string): FileMention | undefined {
  const address = href.replace(FILE_SCHEME, '')
  if (OTHER_SCHEME.test(address)) return undefined

  const file = splitLine(address)
  const path = file.path.replace(/[#?].*/, '').replace(ENCODED_BYTES, decodeBytes)
  return path === '' ? undefined : { ...file, path }
}

/** The file that inline code would name. Only the Mac can say whether there is one. */
export function readFileName(code: string): FileMention | undefined {
  const file = splitLine(code)
  return PATH_CHARACTERS.test(file.path) && ENDS_LIKE_A_FILE.test(file.path) ? file : undefined
}
