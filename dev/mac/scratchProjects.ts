import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { appendFile, cp, mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

/** Tides comes last, so that it is the most recently changed. */
const PROJECT_NAMES = ['Buoys', 'Logbook', 'HarborKit', 'Tides']

/** The bridge commits as the user would, so each project overrides their identity, signing and hooks. */
const SETTINGS = `
[user]
  name = Demo
  email = demo@example.com
[commit]
  gpgSign = false
[core]
  hooksPath = .git/hooks
[maintenance]
  auto = false
`

const WIDGET_COMMIT = `Show the next tide in a widget

Most people open the app only to see when the water turns.`

async function git(cwd: string, ...args: string[]): Promise<void> {
  const env = { ...process.env, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' }
  await promisify(execFile)('git', args, { cwd, env })
}

/** Tides has a commit to push, a new file and a second branch. HarborKit has a commit to pull. */
async function writeHistory(path: string, name: string): Promise<void> {
  await git(path, 'add', '--', '.', ':!stations.json', ':!Widget')
  await git(path, 'commit', '--message', `Start ${name}`)
  await git(path, 'push', '--set-upstream', 'origin', 'main')

  if (name === 'Tides') {
    await git(path, 'push', 'origin', 'main:release-1.0')
    await git(path, 'add', '--', 'Widget')
    await git(path, 'commit', '--message', WIDGET_COMMIT)
  }
  if (name === 'HarborKit') {
    await writeFile(join(path, 'README.md'), '# HarborKit\n\nFinds a berth that fits a boat.\n')
    await git(path, 'add', '--', 'README.md')
    await git(path, 'commit', '--message', 'Add a README')
    await git(path, 'push')
    await git(path, 'reset', '--hard', 'HEAD~')
  }
}

/**
 * Copies the sample projects into the folder, each under git, with a bare repository beside the
 * folder as its remote. A project that is there already keeps its files and commits.
 */
export async function layOutScratchProjects(folder: string): Promise<void> {
  for (const name of PROJECT_NAMES) {
    const path = join(folder, name)
    const remote = join(folder, '../.remotes', `${name}.git`)
    if (existsSync(path)) continue

    // Built elsewhere and then moved, so that an interrupted demo leaves no partial project.
    const draft = join(folder, '../.new-project')
    for (const leftover of [draft, remote]) await rm(leftover, { recursive: true, force: true })
    await cp(join(__dirname, 'projects', name), draft, { recursive: true })
    await git(draft, 'init', '--template=', '--initial-branch=main')
    await git(draft, 'init', '--bare', '--template=', '--initial-branch=main', remote)
    await git(draft, 'remote', 'add', 'origin', remote)
    await appendFile(join(draft, '.git/config'), SETTINGS)
    await writeHistory(draft, name)

    await mkdir(folder, { recursive: true })
    await rename(draft, path)
  }
}
