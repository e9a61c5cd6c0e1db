import type { SlashCommand } from '@farperch/protocol'

import { foldForSearch } from '../../db/foldForSearch'

/** Only this much before the cursor is read, so a keystroke costs the same in a draft of any size. */
const MAX_TRIGGER_LENGTH = 200

/** A second slash makes it a path. */
const COMMAND_SO_FAR = /^\s*\/([^\s/]*)$/
/** An @ inside a word belongs to an address. */
const MENTION_SO_FAR = /(?:^|[\s(])@([^\s@]*)$/
/** From the cursor to the word's end, without the punctuation that closes it. */
const REST_OF_WORD = /^\S*[^\s.,;:!?)]/

export interface Typing {
  text: string
  cursor: number
}

/** A `/command` or an `@file` that is being typed at the cursor. */
export interface Trigger {
  kind: 'command' | 'file'
  /** What follows the sign. */
  query: string
}

/** An edit leaves alone what follows the cursor, so the cursor is known before the field reports it. */
export function followEdit({ text, cursor }: Typing, edited: string): Typing {
  return { text: edited, cursor: Math.max(0, cursor + edited.length - text.length) }
}

export function findTrigger({ text, cursor }: Typing): Trigger | undefined {
  const recent = text.slice(Math.max(0, cursor - MAX_TRIGGER_LENGTH), cursor)

  const command = cursor <= MAX_TRIGGER_LENGTH ? COMMAND_SO_FAR.exec(recent)?.[1] : undefined
  if (command !== undefined) return { kind: 'command', query: command }

  const file = MENTION_SO_FAR.exec(recent)?.[1]
  return file === undefined ? undefined : { kind: 'file', query: file }
}

/** Puts the finished word in the place of the whole word at the cursor. */
export function completeTrigger({ text, cursor }: Typing, trigger: Trigger, word: string): Typing {
  const signAt = cursor - trigger.query.length - 1
  const rest = text.slice(cursor).replace(REST_OF_WORD, '')
  const isBeforePunctuation = /^\S/.test(rest)

  const start = text.slice(0, signAt) + word + (isBeforePunctuation ? '' : ' ')
  return { text: start + rest.replace(/^ /, ''), cursor: start.length }
}

/** Makes room for another word, unless there is some already. */
export const endWithSpace = (text: string) => (/\S/.test(text.slice(-1)) ? `${text} ` : text)
const startWithSpace = (text: string) => (/^\S/.test(text) ? ` ${text}` : text)

export function startMention({ text, cursor }: Typing): Typing {
  const start = `${endWithSpace(text.slice(0, cursor))}@`
  // Joined to the next word, the query would be autocorrected as part of it.
  const rest = startWithSpace(text.slice(cursor))
  return { text: start + rest, cursor: start.length }
}

/** The earlier the query stands in a name, the higher that command comes. */
export function matchCommands(commands: SlashCommand[], query: string): SlashCommand[] {
  const wanted = foldForSearch(query)
  const placeIn = ({ name }: SlashCommand) => foldForSearch(name).indexOf(wanted)

  return commands
    .filter((command) => placeIn(command) >= 0)
    .sort((one, other) => placeIn(one) - placeIn(other))
}
