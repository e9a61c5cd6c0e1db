import { lstatSync, readFileSync, readlinkSync } from 'node:fs'
import { relative } from 'node:path'

import { fc } from '../../../../test/support/properties'
import { applyEdits, randomEdits, START_FILES } from '../../../../test/support/randomEdits'
import { openTestProject } from '../../../../test/support/testRepository'

const RUNS = Number(process.env.GIT_RUNS ?? 8)

/** What `git diff HEAD --numstat` prints, and a line of the same form for each untracked file. */
function askGit({ git, at }) {
  const tracked = git('diff', 'HEAD', '--numstat', '--find-renames', '-z')
    .replace(/\t\0([^\0]+)\0/g, '\t$1 > ')
    .split('\0')
    .filter(Boolean)
  const untracked = git('ls-files', '--others', '-z')
    .split('\0')
    .filter((name) => name && !tracked.some((line) => line.endsWith(`\t${name}`)))

  function count(name) {
    const isLink = lstatSync(at(name)).isSymbolicLink()
    const text = isLink ? readlinkSync(at(name)) : readFileSync(at(name), 'utf8')
    return text.includes('\0') ? '-\t-' : `${text.trimEnd().split('\n').length}\t0`
  }
  return [...tracked, ...untracked.map((name) => `${count(name)}\t${name}`)].sort()
}

function asNumstat({ at }, { path, oldPath, counts }) {
  const names = [oldPath, path].filter(Boolean).map((each) => relative(at('.'), each))
  return `${counts?.added ?? '-'}\t${counts?.removed ?? '-'}\t${names.join(' > ')}`
}

jest.setTimeout(RUNS * 5000)

test('after any edits, moves and stagings, the list and each diff have git’s counts', () => {
  const property = fc.asyncProperty(randomEdits, async (edits) => {
    const project = await openTestProject()
    project.commit(START_FILES)
    applyEdits(project, edits)

    const { files } = await project.status()

    expect(files.map((file) => asNumstat(project, file)).sort()).toEqual(askGit(project))
    for (const { path, oldPath, counts } of files.filter((file) => file.counts)) {
      expect(await project.diff(relative(project.at('.'), path), { oldPath })).toMatchObject(counts)
    }
  })
  return fc.assert(property, { numRuns: RUNS })
})
