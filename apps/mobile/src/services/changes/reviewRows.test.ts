import { fitDiff } from '@farperch/bridge/src/changes/fitDiff'
import { structuredPatch } from 'diff'

import { fc } from '../../../../../test/support/properties'
import { listReviewLines, listReviewRows } from './reviewRows'

const asText = (lines) => lines.map((line) => `${line}\n`).join('')
const numbered = (count) => Array.from({ length: count }, (_, index) => `line ${index + 1}`)

function makeDiff(before, after) {
  const { hunks } = structuredPatch('', '', asText(before), asText(after), '', '', { context: 1 })
  return { ...fitDiff('/Tide.swift', hunks), newText: asText(after) }
}

function describeRow(row) {
  if (row.type === 'fold') return `fold ${row.numbersToUnfold[0]}–${row.numbersToUnfold.at(-1)}`
  if (row.type === 'comment') return row.isOrphaned ? 'adrift' : 'comment'

  return row.type === 'line' ? row.line.row.text : row.text
}

function listRows(diff, { unfolded = [], comments = [] } = {}) {
  return listReviewRows(diff, listReviewLines(diff), new Set(unfolded), comments).map(describeRow)
}

const FIFTH_CHANGED = makeDiff(numbered(9), numbered(9).with(4, 'new'))
const HUNK = ['line 4', 'line 5', 'new', 'line 6']
const commentOn = (code, line) => ({ id: 'id', code, line, isRemoved: false })

test('unfolded, any diff holds both files whole, each line with its own number', () => {
  const file = fc.array(fc.constantFrom('a', 'b', 'c', ''), { maxLength: 30, size: 'max' })

  fc.assert(
    fc.property(file, file, (before, after) => {
      const lines = listReviewLines(makeDiff(before, after))
      const without = (kind) =>
        lines.filter(({ row }) => row.kind !== kind).map(({ row }) => row.text)
      const lookUp = ({ row, number }) => (row.kind === 'removed' ? before : after)[number - 1]

      expect([without('added'), without('removed')]).toEqual([before, after])
      expect(lines.map(lookUp)).toEqual(lines.map(({ row }) => row.text))
    }),
  )
})

test('unchanged lines far from a change are folded', () => {
  expect(listRows(FIFTH_CHANGED)).toEqual(['fold 1–3', ...HUNK, 'fold 7–9'])
})

test('a long fold opens from the end beside the change', () => {
  expect(listRows(makeDiff(numbered(101), numbered(100)))[0]).toBe('fold 80–99')
})

test('without the file’s text, a note replaces the lines between hunks', () => {
  const diff = makeDiff(numbered(9), numbered(9).with(0, 'first').with(8, 'last'))

  expect(listRows({ ...diff, newText: undefined })).toContain('5 unchanged lines')
})

test('a hunk that starts inside a string is coloured as a string', () => {
  const file = ['let text = """', ...numbered(30), 'let old', '"""']
  const lines = listReviewLines(makeDiff(file, file.with(31, 'let new')))

  const added = lines.find(({ row }) => row.kind === 'added')

  expect(added.row.layOut()[0].pieces[0].spans).toEqual([{ text: 'let ', tone: 'warning' }])
})

test('a comment keeps its line out of a fold', () => {
  const rows = listRows(FIFTH_CHANGED, { comments: [commentOn('line 1', 1)] })

  expect(rows.slice(0, 3)).toEqual(['line 1', 'comment', 'fold 2–3'])
})

test('a comment follows its line when an edit above has moved it', () => {
  const rows = listRows(FIFTH_CHANGED, { comments: [commentOn('new', 3)] })

  expect(rows[rows.indexOf('comment') - 1]).toBe('new')
})

test('a comment whose line has gone comes first', () => {
  expect(listRows(FIFTH_CHANGED, { comments: [commentOn('gone', 5)] })[0]).toBe('adrift')
})

test('a comment on a lone brace does not jump to another', () => {
  const diff = makeDiff(['old', '}'], ['new', '}'])

  expect(listRows(diff, { comments: [commentOn('}', 9)] })[0]).toBe('adrift')
})
