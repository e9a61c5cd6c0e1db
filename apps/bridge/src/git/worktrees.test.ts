import { existsSync, readdirSync, rmSync } from 'node:fs'

import { makeTempFolder, writeFiles } from '../../../../test/support/tempFolder'
import { openGitProject } from '../../../../test/support/testGit'
import { createProjectFeature } from '../projects/projectFeature'
import { createProcesses } from '../system/processes'
import { createRoots } from '../system/roots'

const FILES = { 'Package.swift': '', '.gitignore': '.env\n.build/\n' }

async function setUp() {
  const project = await openGitProject(FILES)
  project.write({ '.env': 'KEY=1\n' })
  project.git('config', 'branch.autoSetupMerge', 'always')

  const { projectPath } = await project.call('git.addWorktree', { branch: 'fix/sort tides' })
  return { ...project, inWorktree: { projectPath } }
}

function openProjects(root) {
  const dependencies = {
    homeFolder: root,
    roots: createRoots([root]),
    processes: createProcesses(),
  }
  return createProjectFeature(dependencies).handlers
}

test('a worktree goes beside the repository, with the committed files and an untracked branch', async () => {
  const { at, call, inWorktree } = await setUp()

  expect(inWorktree.projectPath).toBe(at('../Tides.worktrees/fix-sort-tides'))
  expect(readdirSync(inWorktree.projectPath)).toEqual(['.git', '.gitignore', 'Package.swift'])
  expect(await call('git.branch', inWorktree)).toMatchObject({
    name: 'fix/sort-tides',
    upstream: undefined,
  })
  expect(await call('git.branch')).toMatchObject({ name: 'main' })
})

test('a worktree made from another goes beside it, in a folder of its own', async () => {
  const { at, call, inWorktree } = await setUp()

  expect(await call('git.addWorktree', { ...inWorktree, branch: 'fix-sort-tides' })).toEqual({
    projectPath: at('../Tides.worktrees/fix-sort-tides-2'),
  })
})

test('a worktree whose post-checkout hook fails can still be used', async () => {
  const { writeScript, call } = await openGitProject(FILES)
  writeScript('.git/hooks/post-checkout', 'exit 1')

  const { projectPath } = await call('git.addWorktree', { branch: 'sort' })

  expect(readdirSync(projectPath)).toContain('Package.swift')
})

test('no worktree is made outside the roots', async () => {
  const { git, call } = await openGitProject(FILES, { onlyFolder: '.' })

  await expect(call('git.addWorktree', { branch: 'sort' })).rejects.toThrow('the bridge must share')
  expect(git('branch', '--list', 'sort')).toBe('')
})

describe('removing a worktree', () => {
  test('first shows its uncommitted and ignored files, and keeps its branch', async () => {
    const { git, at, call, inWorktree } = await setUp()
    writeFiles(inWorktree.projectPath, { 'notes.md': '', '.env': '', '.build/a.o': '' })

    const { version, ...contents } = await call('git.worktree', inWorktree)
    await call('git.removeWorktree', { ...inWorktree, version })

    expect(contents).toEqual({
      uncommitted: { names: ['notes.md'], count: 1 },
      ignored: { names: ['.build/', '.env'], count: 2 },
    })
    expect(existsSync(at('../Tides.worktrees'))).toBe(false)
    expect(git('branch', '--list', 'fix/*')).toBe('fix/sort-tides')
  })

  test('also shows a file whose edits git was told to overlook', async () => {
    const { git, call, inWorktree } = await setUp()
    git('-C', inWorktree.projectPath, 'update-index', '--skip-worktree', 'Package.swift')

    expect((await call('git.worktree', inWorktree)).uncommitted.names).toEqual(['Package.swift'])
  })

  test('is refused while a turn works in it', async () => {
    const { call, inWorktree, turn } = await setUp()
    const { version } = await call('git.worktree', inWorktree)
    turn.isWorking = true

    await expect(call('git.removeWorktree', { ...inWorktree, version })).rejects.toMatchObject({
      code: 'busy',
    })
  })

  test('is refused once a file has changed since it was shown', async () => {
    const { call, inWorktree } = await setUp()
    writeFiles(inWorktree.projectPath, { 'notes.md': 'seen' })
    const { version } = await call('git.worktree', inWorktree)
    writeFiles(inWorktree.projectPath, { 'notes.md': 'not seen' })

    await expect(call('git.removeWorktree', { ...inWorktree, version })).rejects.toThrow(
      'have changed',
    )
  })

  test('never deletes the repository itself', async () => {
    const { call } = await openGitProject(FILES)
    const { version } = await call('git.worktree')

    await expect(call('git.removeWorktree', { version })).rejects.toThrow('the repository itself')
  })
})

describe('worktrees that other tools made', () => {
  test('follow their project in the list, if they exist and lie in the roots', async () => {
    const { git, at, projectPath } = await openGitProject(FILES)
    for (const path of [
      '.claude/worktrees/agent',
      '../beside',
      '../deleted',
      `${makeTempFolder()}/outside`,
    ]) {
      git('worktree', 'add', path)
    }
    rmSync(at('../deleted'), { recursive: true })

    expect(await openProjects(at('..'))['project.list']()).toEqual([
      { path: projectPath, name: 'Tides', kind: 'package' },
      ...[
        ['.claude/worktrees/agent', 'agent'],
        ['../beside', 'beside'],
      ].map(([path, branch]) => ({
        path: at(path),
        name: `Tides (${branch})`,
        kind: 'package',
        worktree: { of: projectPath, branch },
      })),
    ])
  })

  test('are left out of their project’s searches', async () => {
    const { git, at, projectPath } = await openGitProject(FILES)
    git('worktree', 'add', '--detach', '.claude/worktrees/[agent]')

    const found = await openProjects(at('..'))['fs.find']({ path: projectPath, query: 'Package' })

    expect(found.map(({ path }) => path)).toEqual([at('Package.swift')])
  })
})
