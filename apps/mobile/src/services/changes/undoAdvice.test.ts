import { adviseOnUndo, findUndoObstacle } from './undoAdvice'

const previewOf = (action, wasShared = false) => ({
  files: [{ path: '/Tides/Tide.swift', action }],
  omittedFiles: 0,
  wasShared,
})

test('the advice says when another chat worked there meanwhile', () => {
  expect(adviseOnUndo(previewOf('restore', true))).toMatch(/^Another chat worked/)
})

test('the advice names no file that the agent reported editing', () => {
  expect(adviseOnUndo(previewOf('restore'), ['/Tides/Tide.swift'])).not.toContain('Tide.swift')
})

test('the advice says that commits stay', () => {
  expect(adviseOnUndo({ ...previewOf('restore'), hasNewCommits: true })).toContain('Commits stay')
})

test('an undo that could restore nothing is not offered', () => {
  expect(findUndoObstacle(previewOf('skip'))).toMatch(/^Nothing here can be restored/)
})
