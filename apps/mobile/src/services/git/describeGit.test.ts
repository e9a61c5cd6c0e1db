import { describeSync, pickTransfer, suggestBranchName } from './describeGit'

const ON_MAIN = { name: 'main', headId: 'a'.repeat(40), remotes: ['origin'] }

const tracking = (ahead, behind) => ({
  upstream: { name: 'origin/main', ahead, behind },
  push: { remote: 'origin', commits: ahead, isNew: false },
})

test.each([
  ['2 commits to push', 'push', tracking(2, 0)],
  ['1 commit to pull', 'pull', tracking(0, 1)],
  ['2 to push · 1 to pull', 'push', tracking(2, 1)],
  ['Nothing to push', 'pull', tracking(0, 0)],
  ['Not pushed yet', 'push', { push: { remote: 'origin', commits: 0, isNew: true } }],
  ['No remote', undefined, { remotes: [] }],
  ['No commits yet', undefined, { headId: undefined }],
  ['Create a branch to push', undefined, { name: undefined }],
  ['A merge is in progress', undefined, { ...tracking(2, 0), operation: 'merge' }],
])('a branch that reads "%s" offers %s', (words, transfer, more) => {
  const state = { ...ON_MAIN, ...more }

  expect([describeSync(state), pickTransfer(state)]).toEqual([words, transfer])
})

test('a branch’s suggested name is the first words of the draft', () => {
  expect(suggestBranchName(' Fix “Marée”: @Tide.swift, now')).toBe('fix-marée-tide-swift')
})
