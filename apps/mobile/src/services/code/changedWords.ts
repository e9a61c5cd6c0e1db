import type { DiffLine } from '@farperch/protocol'

import type { Extent } from './lineLayout'

const WORD_OR_SIGN = /\w+|\W/gu
const SIGNS = { context: ' ', removed: '-', added: '+' }
const REMOVED_THEN_ADDED = /(-+)(\+*)/g

/** Where N lines were replaced by N others, maps each line's index to its counterpart. */
export function pairRewrittenLines(lines: DiffLine[]): Map<number, DiffLine | undefined> {
  const signs = lines.map(({ kind }) => SIGNS[kind]).join('')
  const pairs = new Map<number, DiffLine | undefined>()

  for (const run of signs.matchAll(REMOVED_THEN_ADDED)) {
    const [, removed = '', added = ''] = run
    if (removed.length !== added.length) continue

    for (let index = run.index; index < run.index + removed.length; index += 1) {
      const addedIndex = index + removed.length
      pairs.set(index, lines[addedIndex])
      pairs.set(addedIndex, lines[index])
    }
  }
  return pairs
}

function takeSharedStart(words: string[], others: string[]): string[] {
  const firstApart = words.findIndex((word, index) => word !== others[index])
  return firstApart === -1 ? words : words.slice(0, firstApart)
}

/** Returns the range between the two versions' common prefix and suffix, if they have either. */
export function findChangedWords(text: string, otherVersion: string): Extent[] {
  const words = text.match(WORD_OR_SIGN) ?? []
  const others = otherVersion.match(WORD_OR_SIGN) ?? []

  const head = takeSharedStart(words, others)
  const tail = takeSharedStart(
    words.slice(head.length).reverse(),
    others.slice(head.length).reverse(),
  )
  if ([...head, ...tail].join('').trim() === '') return []

  return [{ start: head.join('').length, end: text.length - tail.join('').length }]
}
