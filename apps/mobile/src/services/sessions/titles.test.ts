import { parseTitle, toTitle } from './titles'

test('a title stops where the prompt’s code starts', () => {
  expect(toTitle('Fix these errors:\r\n\r\n```\r\nmain.swift:3\r\n```')).toBe('Fix these errors:')
})

test('a prompt that starts with code is titled by that code', () => {
  expect(toTitle('```swift\nlet tide = 1\n```')).toBe('let tide = 1')
})

test.each(['🌊', '👩‍👩‍👧', '🇮🇸', 'e\u0301'])('%s counts as one character of a title', (character) => {
  expect(() => parseTitle(character.repeat(81))).toThrow('This one has 81.')
})

test.each([
  ['Why?\n\nFrom Sources/Tide.swift:8:\n```\nlet a\n```', 'Why?'],
  ['From Sources/Tide.swift:8:\n```\nlet a\n```', 'Tide.swift:8'],
])('a prompt with a quote, %j, is titled %s', (text, title) => {
  expect(toTitle(text)).toBe(title)
})
