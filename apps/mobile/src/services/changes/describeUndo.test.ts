import { describeUndo, findUndoBlocker } from './describeUndo'

const previewOf = (action, wasShared = false) => ({
  files: [{ path: '/Tides/Tide.swift', action }],
  omittedFiles: 0,
  wasShared,
})

test('the advice says when another chat worked there meanwhile', () => {
  expect(describeUndo(previewOf('restore', true))).toMatch(/^Another chat worked/)
})

test('the advice names no file that the agent reported editing', () => {
  expect(describeUndo(previewOf('restore'), ['/Tides/Tide.swift'])).not.toContain('Tide.swift')
})

test('the advice says that commits stay', () => {
  expect(describeUndo({ ...previewOf('restore'), hasNewCommits: true })).toContain('Commits stay')
})

test('an undo that could restore nothing is not offered', () => {
  expect(findUndoBlocker(previewOf('skip'))).toMatch(/^Nothing here can be restored/)
})
