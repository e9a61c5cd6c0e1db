import { listDiffRows } from './diffRows'

const KINDS = { ' ': 'context', '+': 'added', '-': 'removed' }

function listRows(unifiedLines, newStart = 1) {
  const lines = unifiedLines.map((line) => ({ kind: KINDS[line[0]], text: line.slice(1) }))
  return listDiffRows({ path: '/Tide.swift', added: 0, removed: 0, hunks: [{ newStart, lines }] })
}

function readMarked(row) {
  const marked = row.layOut().pieces.filter(({ mark }) => mark)
  return marked.flatMap(({ spans }) => spans.map(({ text }) => text)).join('')
}

test('lines are numbered as in the new file', () => {
  const rows = listRows([' one', '-two', '+2', ' three'], 8)

  expect(rows.map(({ line }) => line)).toEqual([undefined, 8, undefined, 9, 10])
})

test('a comment that was removed does not colour the new code', () => {
  const rows = listRows(['-/* unfinished', '+let'])

  expect(rows[1].layOut().pieces).toEqual([{ spans: [{ text: 'let', tone: 'failed' }] }])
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
