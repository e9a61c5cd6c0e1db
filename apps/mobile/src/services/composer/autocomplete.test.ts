import { fc } from '../../../../../test/support/properties'
import {
  completeTrigger,
  findTrigger,
  followEdit,
  matchCommands,
  startMention,
} from './autocomplete'
import { listMentioned, toMention } from './mentions'

const anyText = fc.string({
  unit: fc.constantFrom('a', 'é', '🌊', '@', '/', '(', ' ', '\n', '\r\n'),
})
const anyName = fc.string({
  unit: fc.constantFrom('a', 'é', '.', ' ', '"', '+', '['),
  minLength: 1,
})
const typingBetween = (before, after = '') => ({ text: before + after, cursor: before.length })

test.each([
  ['/', { kind: 'command', query: '' }],
  [' /Rev', { kind: 'command', query: 'Rev' }],
  ['@', { kind: 'file', query: '' }],
  ['see\r\n@Sources/Marée', { kind: 'file', query: 'Sources/Marée' }],
  ['/review (@main', { kind: 'file', query: 'main' }],
])('%j is a trigger', (text, trigger) => {
  expect(findTrigger(typingBetween(text))).toEqual(trigger)
})

test.each(['', '/review ', '/Users/dev', 'and/or', 'see /', 'dev@example', '@State '])(
  '%j is no trigger',
  (text) => {
    expect(findTrigger(typingBetween(text))).toBeUndefined()
  },
)

test('the cursor follows whatever is typed, pasted or deleted before it', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, edited, after) => {
      const typing = followEdit(typingBetween(before, after), edited + after)

      expect(typing).toEqual(typingBetween(edited, after))
    }),
  )
})

test('the @ button starts a mention wherever the cursor is', () => {
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      const typing = startMention(typingBetween(before, after))

      expect(findTrigger(typing)).toEqual({ kind: 'file', query: '' })
    }),
  )
})

test('a mention started before a word gets a space after it', () => {
  expect(startMention(typingBetween('is ', 'slow'))).toEqual(typingBetween('is @', ' slow'))
})

test('completing a trigger changes nothing around it', () => {
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      const typing = typingBetween(`${before} @ma`, ` ${after}`)

      const completed = completeTrigger(typing, findTrigger(typing), '@main.swift')

      expect(completed).toEqual(typingBetween(`${before} @main.swift `, after))
    }),
  )
})

test.each([
  ['rces/Old.swift is slow', '@main.swift is slow'],
  ['rces/Old.swift, please', '@main.swift, please'],
])('a file picked inside a mention replaces all of it: %s', (after, text) => {
  const typing = typingBetween('@Sou', after)

  expect(completeTrigger(typing, findTrigger(typing), '@main.swift').text).toBe(text)
})

test.each([
  ['see @Notes.md.', 1],
  ['see @Notes.md.bak', 0],
])('%j mentions Notes.md %d times', (text, count) => {
  expect(listMentioned({ text, filePaths: ['/Tides/Notes.md'] })).toHaveLength(count)
})

test('a mention of any file name is found again', () => {
  fc.assert(
    fc.property(anyText, anyName, anyName, (words, folder, name) => {
      const filePaths = [`/Tides/${folder}/${name}`]
      const text = `${words}${toMention(`${folder}/${name}`)} ${words}`

      expect(listMentioned({ text, filePaths, images: [] })).toEqual(filePaths)
    }),
  )
})

test('commands match in any case, those that start with the query first', () => {
  const commands = ['security-review', 'compact', 'review'].map((name) => ({
    name,
    description: '',
  }))

  const names = matchCommands(commands, 'REV').map(({ name }) => name)

  expect(names).toEqual(['review', 'security-review'])
})
