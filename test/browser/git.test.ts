import { openPairedPreview } from './preview'

test('a task on a new branch is committed and pushed from its worktree', async () => {
  const { tap, control, read, send } = await openPairedPreview()
  await tap('On a new branch')
  await control('Branch name', 'textbox').fill('sort tides')
  await tap('Create branch')
  await read('This is a worktree')
  await send('edit TideTable.swift')
  await tap('Allow once')

  await tap('Commit and push')
  await control('Commit message', 'textbox').fill('Sort tides')
  await tap(/^Commit \d/)
  await read('2 commits to push')
  await tap('Push')
  await tap('Push to origin')

  expect(await read(/^Pushed/)).toBe('Pushed sort-tides to origin.')
})
