import { basename } from 'node:path'

import { TARGET_SUFFIX } from './diagnostics'

export const SCRIPT_STEP = 'PhaseScriptExecution'

const STEP_NAME = /^[A-Z][A-Za-z]+(?=[ \\])/
/** Xcode puts a backslash before a space that is part of a name. */
const BETWEEN_WORDS = /(?<!\\) /
const ESCAPE = /\\(.)/g
const SOURCE_FILE = /\.(?:swift|mm?|c|cc|cpp|metal)$/

/** Steps that occur hundreds of times in a build and say nothing about its progress. */
const HOUSEKEEPING =
  /^(?:Copy|Cp|CreateBuildDirectory|Emit|Extract|MkDir|ProcessProductPackaging|Register|ScanDependencies|SwiftDriver|SwiftMerge|SymLink|Touch|WriteAuxiliaryFile)/

export interface Step {
  /** Such as "SwiftCompile". */
  name: string
  /** Such as "SwiftCompile Tide.swift". */
  summary: string
  isHousekeeping: boolean
}

function findSubject(name: string, words: string[]): string | undefined {
  if (name === SCRIPT_STEP) return words[0]

  const paths = words.filter((word) => word.startsWith('/'))
  const path = paths.find((each) => SOURCE_FILE.test(each)) ?? paths[0]
  return path && basename(path)
}

/** Parses a log line as the start of a build step. Returns undefined for any other line. */
export function parseStep(text: string): Step | undefined {
  if (!STEP_NAME.test(text) || !TARGET_SUFFIX.test(text)) return undefined

  const [name = '', ...words] = text
    .replace(TARGET_SUFFIX, '')
    .split(BETWEEN_WORDS)
    .map((word) => word.replace(ESCAPE, '$1'))
  const subject = findSubject(name, words)
  // A batch step is redundant, since each of its files then gets its own step.
  const isBatch = words.some((word) => word.startsWith('Compiling '))

  return {
    name,
    summary: subject ? `${name} ${subject}` : name,
    isHousekeeping: isBatch || HOUSEKEEPING.test(name),
  }
}
