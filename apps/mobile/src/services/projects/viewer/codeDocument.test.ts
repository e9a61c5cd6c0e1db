import hljs from 'highlight.js/lib/core'

import { fc } from '../../../../../../test/support/properties'
import { findLanguage } from '../../code/languages'
import { findRowIndex, MAX_ROW_LENGTH, openDocument } from './codeDocument'
import { findInFile } from './findInFile'
import { layOutRow, readSegment } from './rowLayout'

const swift = findLanguage('swift')
const textOf = (pieces) => pieces.flatMap(({ spans }) => spans.map(({ text }) => text)).join('')

test.each([
  ['LF', 'one\n\ntwo\n'],
  ['CRLF', 'one\r\n\r\ntwo\r\n'],
  ['CR', 'one\r\rtwo\r'],
  ['no last line end', 'one\n\ntwo'],
])('a file with %s has the same lines', (_form, text) => {
  expect(openDocument(text).lines).toEqual(['one', '', 'two'])
})

describe('a long comment', () => {
  const text = `/*\n${'let tide = "high"\n'.repeat(2000)}*/\nlet after = 1\n`

  test('is coloured as one wherever the reader lands in it', () => {
    expect(openDocument(text, swift).spansOf(1500)).toEqual([
      { text: 'let tide = "high"', tone: 'faint' },
    ])
  })

  test('stays so when the reader scrolls back up', () => {
    const document = openDocument(text, swift)
    document.spansOf(2003)

    expect(document.spansOf(700)).toMatchObject([{ tone: 'faint' }])
  })

  test('leaves the code after it coloured as code', () => {
    expect(openDocument(text, swift).spansOf(2003)[0]).toEqual({ text: 'let', tone: 'failed' })
  })
})

test('opening at a line highlights only the slice that holds it', () => {
  const highlight = jest.spyOn(hljs, 'highlight')

  openDocument('let tide = 1\n'.repeat(10_000), swift).spansOf(9000)

  expect(highlight).toHaveBeenCalledTimes(1)
})

describe('one 400 KB line', () => {
  const line = `x${'🌊'.repeat(100_000)}`
  const document = openDocument(line, swift)
  const rows = document.rows.map((row) => readSegment(document, row))

  test('is all there', () => {
    expect(rows.join('')).toBe(line)
  })

  test('leaves the next line its colours', () => {
    expect(openDocument(`${line}\nlet`, swift).spansOf(2)).toEqual([
      { text: 'let', tone: 'failed' },
    ])
  })

  test('comes in short rows', () => {
    expect(Math.max(...rows.map((row) => row.length))).toBe(MAX_ROW_LENGTH)
  })

  test('is never cut through an emoji', () => {
    expect(rows.filter((row) => !row.isWellFormed())).toEqual([])
  })
})

test.each([
  ['a line after a long one', 3, 0, 4],
  ['a place deep in a long line', 2, 700, 2],
  ['a line past the end', 99, 0, 4],
])('%s is found in its row', (_place, line, column, index) => {
  const document = openDocument(`one\n${'x'.repeat(1200)}\nthree`)

  expect(findRowIndex(document, line, column)).toBe(index)
})

describe('whatever the code and the query', () => {
  const unit = fc.constantFrom(
    'let',
    ' ',
    '\t',
    '\n',
    '"',
    '/*',
    '*/',
    '<&>',
    '1',
    '🌊',
    'x'.repeat(300),
  )
  const code = fc.string({ unit, maxLength: 40, size: 'max' })
  const query = fc.constantFrom('et"', '<', '*/', '🌊', 'xxxxxxx')

  function layOutAll(text, searched) {
    const document = openDocument(text, swift)
    const matches = findInFile(document.lines, searched)
    return { matches, rows: document.rows.map((row) => layOutRow(document, row, matches)) }
  }

  test('the rows show every character', () => {
    fc.assert(
      fc.property(code, query, (text, searched) => {
        const shown = layOutAll(text, searched).rows.map(
          ({ indentColumns, pieces }) => ' '.repeat(indentColumns) + textOf(pieces),
        )

        expect(shown.join('')).toBe(text.replaceAll('\n', '').replaceAll('\t', '    '))
      }),
    )
  })

  test('the matches, and nothing else, are marked', () => {
    fc.assert(
      fc.property(code, query, (text, searched) => {
        const { rows, matches } = layOutAll(text, searched)
        const marked = rows.flatMap(({ pieces }) => pieces.filter(({ mark }) => mark))

        expect(textOf(marked)).toBe(searched.repeat(matches.length))
      }),
    )
  })
})
