import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

/** Tides comes last, so that it is the most recently changed. */
const PROJECT_NAMES = ['Logbook', 'HarborKit', 'Tides']

const IDENTITY = ['-c', 'user.name=Demo', '-c', 'user.email=demo@example.com']

const WIDGET_COMMIT = `Show the next tide in a widget

Most people open the app only to see when the water turns.`

async function git(cwd: string, ...args: string[]): Promise<void> {
  // The user's own settings, such as signing and hooks, have no business here.
  const env = { ...process.env, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' }
  await promisify(execFile)('git', [...IDENTITY, ...args], { cwd, env })
}

/** The first commit counts as pushed. Tides also gets one that is not, and a new file. */
async function writeHistory(path: string, name: string): Promise<void> {
  await git(path, 'init', '--initial-branch=main')
  await git(path, 'add', '--', '.', ':!stations.json', ':!Widget')
  await git(path, 'commit', '--message', `Start ${name}`)
  await git(path, 'update-ref', 'refs/remotes/origin/main', 'HEAD')
  if (name !== 'Tides') return

  await git(path, 'add', '--', 'Widget')
  await git(path, 'commit', '--message', WIDGET_COMMIT)
}

/** Copies the sample projects into the folder, each under git. One that is there already is kept. */
export async function layOutScratchProjects(folder: string): Promise<void> {
  for (const name of PROJECT_NAMES) {
    const path = join(folder, name)
    if (existsSync(join(path, '.git'))) continue

    await cp(join(__dirname, 'projects', name), path, { recursive: true })
    await writeHistory(path, name)
  }
}
