import { Lexer } from 'marked'

import { fc } from '../../../../../../test/support/properties'
import { toBlocks } from './blocks'
import { appendMarkdown, EMPTY_STREAM, parseMarkdown, readTail } from './markdownStream'

const TABLE = '| Tide | m |\n| --- | --: |\n| High | 4.2 |\n| Low | 0.6 |'
const FENCE = '```swift\nlet a = 1\n\n/* open\nclosed */\n```'
const PIECES = [
  'Plain **bold** and `code`.',
  'Two\nlines',
  '#hashtag',
  '## Heading',
  'Underlined\n===',
  '- one\n- two\n  - nested\n- one',
  '1. first\n1. second\n1. third',
  '- [x] done\n- [ ] open',
  '1. step\n\n   ```sh\n   make\n   ```\n2. next',
  '> quoted\n> more',
  '---',
  '    indented code',
  '~~~\n```\n~~~',
  '<div>html</div>',
  TABLE,
  FENCE,
]

/** What is on screen after each chunk. */
function showAsItArrives(text, chunkLength = 1) {
  const frames = []
  let stream = EMPTY_STREAM
  for (let start = 0; start < text.length; start += chunkLength) {
    stream = appendMarkdown(stream, text.slice(start, start + chunkLength))
    frames.push([...stream.settled, ...readTail(stream, true)])
  }
  return { frames, stream, final: [...stream.settled, ...readTail(stream, false)] }
}

const runsOf = (text) => parseMarkdown(text)[0].runs
const codeOf = (block) => block.slices.flatMap(({ lines }) => lines).join('\n')

test('text that arrives in chunks reads the same as when it is lexed whole', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...PIECES), { maxLength: 6 }),
      fc.integer({ min: 1, max: 40 }),
      (pieces, chunkLength) => {
        const text = pieces.join('\n\n')
        expect(showAsItArrives(text, chunkLength).final).toEqual(toBlocks(Lexer.lex(text)))
      },
    ),
  )
})

test('no word is lost or doubled, whatever marks stand around it', () => {
  const marks = fc.constantFrom(
    '\n',
    '\n\n',
    '- ',
    '1. ',
    '> ',
    '# ',
    '\n```\n',
    '**',
    '`',
    '  ',
    'word ',
  )

  fc.assert(
    fc.property(
      fc.array(marks, { maxLength: 30, size: 'max' }),
      fc.integer({ min: 1, max: 9 }),
      (pieces, chunkLength) => {
        const text = pieces.join('')
        expect(JSON.stringify(showAsItArrives(text, chunkLength).final).match(/word/g)).toEqual(
          text.match(/word/g),
        )
      },
    ),
  )
})

test.each([
  ['table', TABLE],
  ['code', FENCE],
])('a half-arrived %s is never shown as anything else', (type, text) => {
  const types = showAsItArrives(text)
    .frames.flat()
    .map((block) => block.type)

  expect([...new Set(types)]).toEqual([type])
})

test('a closing fence never shows as code', () => {
  expect(showAsItArrives(FENCE).frames.flat().map(codeOf).join('')).not.toContain('`')
})

test('bold is shown as bold before its closing stars come', () => {
  expect(showAsItArrives('It is **very').frames.at(-1)[0].runs.at(-1)).toEqual({
    text: 'very',
    isBold: true,
  })
})

test.each([
  ['prose', 'A paragraph.\n\n'.repeat(500)],
  ['a list', '- An item\n'.repeat(500)],
  ['a code block', `\`\`\`\n${'let a = 1\n'.repeat(500)}`],
])('only the end of long %s is left to lex again', (_name, text) => {
  expect(appendMarkdown(EMPTY_STREAM, text).pending.length).toBeLessThan(20)
})

test('CRLF reads like LF', () => {
  expect(parseMarkdown(FENCE.replaceAll('\n', '\r\n'))).toEqual(parseMarkdown(FENCE))
})

test('raw HTML stays text', () => {
  expect(
    runsOf('A <b onclick="x">tag</b>')
      .map(({ text }) => text)
      .join(''),
  ).toBe('A <b onclick="x">tag</b>')
})

test('an image is only a link to itself', () => {
  expect(runsOf('![chart](https://example.com/a.png)')).toEqual([
    { text: '[chart]', url: 'https://example.com/a.png' },
  ])
})

test.each(['http://example.com', 'HTTPS://example.com', 'mailto:team@example.com'])(
  'a link to %s can open',
  (url) => {
    expect(runsOf(`[here](${url})`)).toEqual([{ text: 'here', url }])
  },
)

test.each(['javascript:alert(1)', 'farperch://build', 'file:///etc/hosts', 'tel:1'])(
  'a link to %s is plain text',
  (url) => {
    expect(runsOf(`[here](${url})`)).toEqual([{ text: 'here' }])
  },
)
