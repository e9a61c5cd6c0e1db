import { listDiffRows } from './diffRows'

const KINDS = { ' ': 'context', '+': 'added', '-': 'removed' }

function listRows(unifiedLines, newStart = 1) {
  const lines = unifiedLines.map((line) => ({ kind: KINDS[line[0]], text: line.slice(1) }))
  return listDiffRows({ path: '/Tide.swift', added: 0, removed: 0, hunks: [{ newStart, lines }] })
}

function readMarked(row) {
  const marked = row.layOut()[0].pieces.filter(({ mark }) => mark)
  return marked.flatMap(({ spans }) => spans.map(({ text }) => text)).join('')
}

test('lines are numbered as in the new file', () => {
  const rows = listRows([' one', '-two', '+2', ' three'], 8)

  expect(rows.map(({ line }) => line)).toEqual([8, undefined, 9, 10])
})

test('a comment that was removed does not colour the new code', () => {
  const rows = listRows(['-/* unfinished', '+let'])

  expect(rows[1].layOut()[0].pieces).toEqual([{ spans: [{ text: 'let', tone: 'failed' }] }])
})

test('a string is not green, which means added', () => {
  const [row] = listRows([' "ebb"'])

  expect(row.layOut()[0].pieces).toEqual([{ spans: [{ text: '"ebb"', tone: 'warning' }] }])
})

test('a very long line is laid out whole, in pieces that never split an emoji', () => {
  const text = `x${'🌊'.repeat(3000)}`
  const [row] = listRows([`+${text}`])

  const pieces = row.layOut().map((layout) => layout.pieces[0].spans[0].text)

  expect(pieces.map((piece) => [...piece].length)).toEqual([1000, 1000, 1000, 1])
})

test.each([
  ['whole words', ['-table.next()', '+tides.next()'], ['table', 'tides']],
  ['whole emoji', ['-say("🌊")', '+say("🌋")'], ['🌊', '🌋']],
  ['only what was put in', ['-sort(a)', '+sort(a, a)'], ['', ', a']],
  ['each line against its own', ['-a = 1', '-b = 2', '+a = 3', '+b = 4'], ['1', '2', '3', '4']],
  ['nothing in unrelated lines', ['-  one', '+  two'], ['', '']],
  ['nothing where lines do not pair up', ['-a = 1', '+a = 2', '+a = 3'], ['', '', '']],
])('a rewrite marks %s', (_what, lines, marked) => {
  expect(listRows(lines).map(readMarked)).toEqual(marked)
})
