import { gitCalls } from '@farperch/protocol'
import * as v from 'valibot'

import { openTestProject } from '../../../../test/support/testRepository'

async function startCommitted() {
  const project = await openTestProject()
  return { ...project, firstId: project.commit({ 'Tide.swift': 'one\ntwo\nthree\n' }) }
}

describe('commits', () => {
  test('those that no remote has are listed, newest first', async () => {
    const { git, commit, status } = await startCommitted()
    git('update-ref', 'refs/remotes/origin/main', 'HEAD')
    git('switch', '--create', 'no-upstream')
    commit({}, 'Second')
    commit({}, 'Third')

    expect((await status()).unpushed.map(({ subject }) => subject)).toEqual(['Third', 'Second'])
  })

  test('a commit shows its message and its files', async () => {
    const { commit, show, at } = await startCommitted()
    const id = commit({ 'Tide.swift': 'one\n' }, 'Trim the marée\n\nIt was long.')

    expect(await show(id)).toMatchObject({
      subject: 'Trim the marée',
      body: 'It was long.',
      files: [{ path: at('Tide.swift'), mark: 'modified', counts: { added: 0, removed: 2 } }],
    })
  })

  test('the first commit shows its files as new', async () => {
    const { show, firstId } = await startCommitted()

    expect((await show(firstId)).files).toMatchObject([{ mark: 'added' }])
  })

  test('a merge shows what it brought in', async () => {
    const { git, commit, show, at } = await startCommitted()
    git('switch', '--create', 'side')
    commit({ 'Side.swift': 'side\n' })
    git('switch', 'main')
    commit({ 'Main.swift': 'main\n' })
    git('merge', '--no-edit', 'side')

    expect((await show(git('rev-parse', 'HEAD'))).files).toMatchObject([{ path: at('Side.swift') }])
  })

  test('a commit that has gone is not found', async () => {
    const { show } = await startCommitted()

    await expect(show('a'.repeat(40))).rejects.toMatchObject({ code: 'not_found' })
  })

  test('an option does not pass for a commit', () => {
    const params = { projectPath: '/Tides', commitId: '--output=written' }

    expect(v.is(gitCalls['git.show'].params, params)).toBe(false)
  })
})
