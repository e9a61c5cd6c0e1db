import type { SlashCommand } from '@farperch/protocol'

import { foldForSearch } from '../../db/foldForSearch'

/** Only this much text before the cursor is read, so typing stays fast in a long draft. */
const MAX_TRIGGER_LENGTH = 200

/** Matches a slash command. Text with a second slash is a path. */
const COMMAND_SO_FAR = /^\s*\/([^\s/]*)$/
/** Matches a mention. An @ inside a word is part of an email address. */
const MENTION_SO_FAR = /(?:^|[\s(])@([^\s@]*)$/
/** Matches from the cursor to the end of the word, without trailing punctuation. */
const REST_OF_WORD = /^\S*[^\s.,;:!?)]/

export interface Typing {
  text: string
  cursor: number
}

/** A `/command` or an `@file` that is being typed at the cursor. */
export interface Trigger {
  kind: 'command' | 'file'
  /** The text after the `/` or `@`. */
  query: string
}

/** Infers the cursor before the field reports it: an edit never changes the text after it. */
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

/** Replaces the whole word at the cursor with the completion. */
export function completeTrigger({ text, cursor }: Typing, trigger: Trigger, word: string): Typing {
  const signAt = cursor - trigger.query.length - 1
  const rest = text.slice(cursor).replace(REST_OF_WORD, '')
  const isBeforePunctuation = /^\S/.test(rest)

  const start = text.slice(0, signAt) + word + (isBeforePunctuation ? '' : ' ')
  return { text: start + rest.replace(/^ /, ''), cursor: start.length }
}

export const endWithSpace = (text: string) => (/\S/.test(text.slice(-1)) ? `${text} ` : text)
const startWithSpace = (text: string) => (/^\S/.test(text) ? ` ${text}` : text)

export function startMention({ text, cursor }: Typing): Typing {
  const start = `${endWithSpace(text.slice(0, cursor))}@`
  // Without a space, autocorrect would treat the query and the next word as one.
  const rest = startWithSpace(text.slice(cursor))
  return { text: start + rest, cursor: start.length }
}

/** Ranks commands by how early the query appears in their name. */
export function matchCommands(commands: SlashCommand[], query: string): SlashCommand[] {
  const wanted = foldForSearch(query)
  const matchIndex = ({ name }: SlashCommand) => foldForSearch(name).indexOf(wanted)

  return commands
    .filter((command) => matchIndex(command) >= 0)
    .sort((one, other) => matchIndex(one) - matchIndex(other))
}
