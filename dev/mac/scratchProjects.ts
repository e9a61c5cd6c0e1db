import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { cp, mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

/** Tides comes last, so that it is the most recently changed. */
const PROJECT_NAMES = ['Buoys', 'Logbook', 'HarborKit', 'Tides']

/** The bridge commits as the user would, so each project overrides their identity, signing and hooks. */
const SETTINGS = {
  'user.name': 'Demo',
  'user.email': 'demo@example.com',
  'commit.gpgSign': 'false',
  'core.hooksPath': '.git/hooks',
}

const WIDGET_COMMIT = `Show the next tide in a widget

Most people open the app only to see when the water turns.`

async function git(cwd: string, ...args: string[]): Promise<void> {
  const env = { ...process.env, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' }
  await promisify(execFile)('git', args, { cwd, env })
}

async function configure(path: string, remote: string): Promise<void> {
  const origin = {
    'remote.origin.url': remote,
    'remote.origin.fetch': '+refs/heads/*:refs/remotes/origin/*',
    'branch.main.remote': 'origin',
    'branch.main.merge': 'refs/heads/main',
  }
  for (const setting of Object.entries({ ...SETTINGS, ...origin }))
    await git(path, 'config', ...setting)
}

/** The first commit is the one that is pushed. Tides also gets one that is not, and a new file. */
async function writeHistory(path: string, name: string): Promise<void> {
  await git(path, 'add', '--', '.', ':!stations.json', ':!Widget')
  await git(path, 'commit', '--message', `Start ${name}`)
  await git(path, 'update-ref', 'refs/remotes/origin/main', 'HEAD')
  if (name !== 'Tides') return

  await git(path, 'add', '--', 'Widget')
  await git(path, 'commit', '--message', WIDGET_COMMIT)
}

/**
 * Copies the sample projects into the folder, each under git, with a bare repository beside the
 * folder as its remote. A project that is there already keeps its files and commits.
 */
export async function layOutScratchProjects(folder: string): Promise<void> {
  for (const name of PROJECT_NAMES) {
    const path = join(folder, name)
    const remote = join(folder, '../.remotes', `${name}.git`)
    const isNew = !existsSync(join(path, '.git'))
    if (!isNew && existsSync(remote)) continue

    if (isNew) await cp(join(__dirname, 'projects', name), path, { recursive: true })
    await git(path, 'init', '--initial-branch=main')
    await configure(path, remote)
    if (isNew) await writeHistory(path, name)

    await mkdir(remote, { recursive: true })
    await git(remote, 'init', '--bare', '--initial-branch=main')
    await git(path, 'push', 'origin', '+refs/remotes/origin/main:refs/heads/main')
  }
}
