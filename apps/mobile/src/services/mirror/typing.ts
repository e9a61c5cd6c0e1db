import {
  CHARACTER_KEY,
  type MacInput,
  MAX_INPUT_TEXT_LENGTH,
  type Modifier,
} from '@farperch/protocol'

const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`
const EMOJI_SUFFIX = String.raw`\ufe0f|\u20e3|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.`
/** What one press of Delete removes: a whole emoji, or else one character. */
const DELETABLE = new RegExp(`${FLAG}|.(?:${EMOJI_SUFFIX}){0,16}`, 'gsu')

// eslint-disable-next-line no-control-regex -- every control character but tab and newline
const UNTYPABLE = /[\x00-\x08\x0b-\x1f\x7f\ufeff]/g

const KEYS_BY_CHARACTER: Partial<Record<string, string>> = { '\n': 'return', '\t': 'tab' }
const SHIFTED = '~!@#$%^&*()_+{}|:"<>?ABCDEFGHIJKLMNOPQRSTUVWXYZ'
const UNSHIFTED = "`1234567890-=[]\\;',./abcdefghijklmnopqrstuvwxyz"

const split = (text: string): string[] => text.match(DELETABLE) ?? []

/** React Native has no switch for iOS's smart punctuation, so its work is undone here. */
function plain(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/—/g, '--')
    .replace(/\r\n?/g, '\n')
    .replace(UNTYPABLE, '')
}

/**
 * Finds the deletions and typing that turn `before` into `after`. Chinese, Japanese and Korean
 * keyboards need this, because they rewrite text that is already in the field.
 */
export function findEdit(before: string, after: string): { deleted: number; added: string } {
  const old = split(plain(before))
  const current = split(plain(after))
  const firstChange = old.findIndex((character, index) => character !== current[index])
  const kept = firstChange === -1 ? old.length : firstChange

  return { deleted: old.length - kept, added: current.slice(kept).join('') }
}

export function toTypingEvents(text: string): MacInput[] {
  const events: MacInput[] = []

  for (const character of split(text)) {
    const key = KEYS_BY_CHARACTER[character]
    const last = events.at(-1)
    const fitsLast =
      last?.kind === 'text' && last.text.length + character.length <= MAX_INPUT_TEXT_LENGTH

    if (key) events.push({ kind: 'key', key, modifiers: [] })
    else if (fitsLast) last.text += character
    else events.push({ kind: 'text', text: character })
  }
  return events
}

/** The reverse of `toTypingEvents`: what the text would be after the event. */
export function applyTyping(text: string, event: MacInput): string {
  if (event.kind === 'text') return text + event.text
  if (event.kind !== 'key' || event.modifiers.length > 0) return text
  if (event.key === 'delete') return split(text).slice(0, -1).join('')

  const isOfKey = (character: string) => KEYS_BY_CHARACTER[character] === event.key
  return text + (Object.keys(KEYS_BY_CHARACTER).find(isOfKey) ?? '')
}

/** The key that types this character on a US keyboard, if one does. */
export function findKey(character: string): { key: string; modifiers: Modifier[] } | undefined {
  const namedKey = character === ' ' ? 'space' : KEYS_BY_CHARACTER[character]
  if (namedKey) return { key: namedKey, modifiers: [] }
  if (CHARACTER_KEY.test(character)) return { key: character, modifiers: [] }

  const key = UNSHIFTED[SHIFTED.indexOf(character)]
  return key ? { key, modifiers: ['shift'] } : undefined
}
