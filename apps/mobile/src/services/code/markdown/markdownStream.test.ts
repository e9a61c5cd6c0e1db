import { Lexer } from 'marked'

import { fc } from '../../../../../../test/support/properties'
import { listImageNames, plainTextOf } from './blocks'
import { createMarkdownStream, parseMarkdown } from './markdownStream'

const TABLE = '| Tide | m |\n| --- | --: |\n| High | 4.2 |\n| Low | 0.6 |'
const FENCE = '```swift\nlet a = 1\n\n/* open\nclosed */\n```'
const WELL_FORMED = [
  'Two\nlines',
  '#hashtag',
  '## Heading ##',
  'Underlined\n===',
  'Before\n- a list',
  'It was\n2024. Then',
  '- one\n- two\n  - nested\n\n    again\n- one',
  '* lazy\nline',
  '1. first\n1. second\n1. third',
  '- [x] done\n- [ ] open',
  '1. step\n\n   ```sh\n   make\n   ```\n2. next',
  '> quoted\n> more\n>\n> - item\n> > deeper',
  '> ```\n> code\n> ```',
  '* * *',
  '# Code\n\n    indented\n\n    code',
  '~~~\n```\n~~~',
  'Above\na | b\n:-: | -\n1 | 2',
  TABLE,
  FENCE,
]
const MARKS = [
  ...['\n', '\n\n', '- ', '1. ', '> ', '# ', '  ', '\t', '```', '\n```\n', '\n---\n', '\n-|-\n'],
  ...[
    '**',
    '*',
    '_',
    '~',
    '`',
    '|',
    '[1]',
    '\n[1]: http://a.b\n',
    '😀',
    '结',
    'word ',
    'word '.repeat(230),
  ],
]

const anyText = fc
  .array(fc.constantFrom(...MARKS), { maxLength: 30, size: 'max' })
  .map((pieces) => pieces.join(''))
const repeatLines = (count, write) =>
  Array.from({ length: count }, (_, index) => write(index)).join('\n')
const textOf = (blocks) => blocks.map(plainTextOf).join('\n')

/** What is on screen after each chunk, and at the end. */
function showAsItArrives(text, chunkLength = 1) {
  const stream = createMarkdownStream((block) => block)
  const frames = []
  for (let start = 0; start < text.length; start += chunkLength) {
    stream.append(text.slice(start, start + chunkLength))
    frames.push(stream.read(true))
  }
  return { frames, final: stream.read(false) }
}

/** Each block's type, depth and text, as marked's own block lexer reads them. */
function outline(tokens, depth = 0) {
  return tokens.flatMap((token) => {
    if (token.type === 'space' || token.type === 'checkbox') return []
    if (token.type === 'hr') return [['rule', depth, '']]
    if (token.type === 'list') return token.items.flatMap((item) => outline(item.tokens, depth + 1))
    if (token.type === 'blockquote') return outline(token.tokens, depth + 1)
    if (token.type !== 'table') {
      return [[token.type.replace('text', 'paragraph'), depth, token.text.trim()]]
    }

    const rows = [token.header, ...token.rows].map((cells) =>
      cells.map(({ text }) => text).join('\t'),
    )
    return [['table', depth, rows.join('\n')]]
  })
}

test('well-formed Markdown has the blocks that marked finds in it', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...WELL_FORMED), { maxLength: 6 }), (pieces) => {
      const text = pieces.join('\n\n')
      const blocks = parseMarkdown(text).map((block) => [
        block.type,
        block.containers.length,
        plainTextOf(block),
      ])

      expect(blocks).toEqual(outline(Lexer.lex(text.replace(/\[[x ]\] /g, ''))))
    }),
  )
})

test('a reply reads the same however it was cut into chunks', () => {
  fc.assert(
    fc.property(anyText, fc.integer({ min: 1, max: 30 }), (text, chunkCount) => {
      expect(showAsItArrives(text, Math.ceil(text.length / chunkCount)).final).toEqual(
        parseMarkdown(text),
      )
    }),
  )
})

test('no text is lost or duplicated, whatever marks surround it', () => {
  const wordsIn = (text) => text.replace(/[^word😀结]/gu, '')

  fc.assert(
    fc.property(anyText, (text) => {
      const shown = parseMarkdown(text).map(
        (block) => (block.type === 'code' ? block.label : '') + plainTextOf(block),
      )

      expect(wordsIn(shown.join(' '))).toBe(wordsIn(text))
    }),
  )
})

test('a table of 500 rows keeps them all, each under the header', () => {
  const rows = repeatLines(500, (index) => `| Tide ${index} | ${'very '.repeat(12)}high |`)
  const tables = parseMarkdown(`| Tide | Height |\n| - | - |\n${rows}`)

  expect(textOf(tables).match(/^Tide \d+\t/gm)).toHaveLength(500)
  expect(tables.every((table) => plainTextOf(table).startsWith('Tide\tHeight'))).toBe(true)
})

test('a table whose columns are padded to hundreds of characters is still a table', () => {
  const rows = [
    ['a', 'b'],
    ['-'.repeat(600), '-'],
    ['1', '2'],
  ]
  const text = rows.map(([first, second]) => `| ${first.padEnd(600)} | ${second} |`).join('\n')

  expect(textOf(parseMarkdown(text))).toBe('a\tb\n1\t2')
})

test('a row with too many cells keeps them in its last', () => {
  expect(textOf(parseMarkdown('a | b\n-- | --\n`x || y` | 2 | 3'))).toBe('a\tb\nx || y\t2 | 3')
})

test('a fence of 800 lines in a list item stays code', () => {
  const code = repeatLines(
    800,
    (index) => `\tlet _height${index}_ = tide * factor * 1000 // in millimetres`,
  )

  const [, block] = parseMarkdown(`- Add:\n  \`\`\`\n${code.replace(/^/gm, '  ')}\n  \`\`\``)

  expect(block).toMatchObject({ type: 'code', text: code })
})

test('minified code is shown in pieces, and copied whole', () => {
  const code = 'a=b(c);'.repeat(400)

  const [block] = showAsItArrives(`\`\`\`js\n${code}\n\`\`\``, 12).final

  expect(block.slices[0].lines.map((line) => line.length)).toEqual([500, 500, 500, 500, 500, 300])
  expect(block.text).toBe(code)
})

test('a very long paragraph breaks between sentences, outside its emphasis', () => {
  const pieces = parseMarkdown('The **tide. It turns** at six. '.repeat(200)).map(plainTextOf)

  expect(pieces.length).toBeGreaterThan(1)
  expect(pieces.join(' ')).toBe('The tide. It turns at six. '.repeat(200).trim())
})

test('a paragraph of many short lines is cut into blocks that iOS can draw', () => {
  const blocks = parseMarkdown(repeatLines(150, String))

  expect(blocks.map((block) => plainTextOf(block).split('\n').length)).toEqual([60, 60, 30])
})

test('a thousand quote marks nest eight deep, and the rest stay text', () => {
  const [block] = parseMarkdown(`${'>'.repeat(1000)} deep`)

  expect([block.containers.length, plainTextOf(block)]).toEqual([8, `${'>'.repeat(992)} deep`])
})

test.each([
  ['1. a\n1. b\n1. c', [1, 2, 3]],
  ['3. a\n7. b\n42.', [3, 7, 42]],
])('the items of %j are numbered %j', (text, numbers) => {
  expect(parseMarkdown(text).map(({ containers }) => containers[0].number)).toEqual(numbers)
})

test('a reference link works once its definition has arrived', () => {
  const { final } = showAsItArrives('[docs][Ref]\n\nMore.\n\n[ref]: https://example.com')

  expect(final[0].content).toEqual([{ text: 'docs', url: 'https://example.com' }])
})

test.each([
  ['![The tides](charts/today.png)', ['charts/today.png']],
  ['See `My Chart.PNG`.', ['My Chart.PNG']],
  ['Saved to /Tides/a.png (and b.jpeg).', ['/Tides/a.png', 'b.jpeg']],
  ['![Remote](https://example.com/a.png) or https://example.com/b.png', []],
  ['| Icon |\n| - |\n| `a.png` |', []],
])('the images that %j names are %j', (text, names) => {
  expect(parseMarkdown(text).flatMap(listImageNames)).toEqual(names)
})

describe('while it arrives,', () => {
  test.each([
    ['table', TABLE],
    ['code', FENCE],
  ])('a %s is never shown as anything else', (type, text) => {
    const types = showAsItArrives(text)
      .frames.flat()
      .map((block) => block.type)

    expect([...new Set(types)]).toEqual([type])
  })

  test.each([FENCE, 'It is **very** high', 'See [the file](/Tides/Tide.swift:4).'])(
    '%j never shows its marks',
    (text) => {
      expect(textOf(showAsItArrives(text).frames.flat())).not.toMatch(/`|\*\*|\/Tides/)
    },
  )

  test('a sub-item that is whole stays the same object', () => {
    const { frames, final } = showAsItArrives('- list\n  - first\n  - second', 17)

    expect(final[1]).toBe(frames[0][1])
  })
})
