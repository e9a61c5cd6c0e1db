import { openTestProject } from '../../../../test/support/testRepository'

async function startCommitted() {
  const project = await openTestProject()
  return { ...project, firstId: project.commit({ 'Tide.swift': 'one\ntwo\nthree\n' }) }
}

describe('a branch’s changes', () => {
  test('hold its commits and its uncommitted files, and not what its base has gained', async () => {
    const { git, commit, write, branchChanges, at, firstId } = await startCommitted()
    commit({ 'Later.swift': 'main\n' })
    git('switch', '--create', 'side', firstId)
    commit({ 'Tide.swift': 'one\n' })
    write({ notes: 'new\n' })

    expect(await branchChanges()).toMatchObject({
      base: { name: 'main', id: firstId },
      files: [{ path: at('Tide.swift'), counts: { removed: 2 } }, { path: at('notes') }],
    })
  })

  test('are against the remote’s copy when the branch is itself the main one', async () => {
    const { git, commit, branchChanges } = await startCommitted()
    git('update-ref', 'refs/remotes/origin/main', 'HEAD')
    commit({ 'Tide.swift': 'one\n' })

    expect(await branchChanges()).toMatchObject({ base: { name: 'origin/main' }, files: [{}] })
  })

  test('have no base when there is no other branch', async () => {
    const { branchChanges } = await startCommitted()

    expect((await branchChanges()).base).toBeUndefined()
  })
})
