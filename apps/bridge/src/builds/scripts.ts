import { readdir } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import type { PackageScript } from '@farperch/protocol'
import * as v from 'valibot'

import { readJsonFile } from '../storage/jsonFile'
import type { Processes } from '../system/processes'
import { quoteForShell } from '../system/quoteForShell'
import type { Roots } from '../system/roots'
import { throwOpenError } from '../system/systemError'
import type { FindFile } from './log/fileFinder'
import { readOutput } from './log/readOutput'
import { createScriptLogReader } from './log/scriptLog'
import type { Ending, Run } from './run'

const LOCKFILES = [
  { name: 'pnpm-lock.yaml', manager: 'pnpm' },
  { name: 'bun.lock', manager: 'bun' },
  { name: 'bun.lockb', manager: 'bun' },
  { name: 'yarn.lock', manager: 'yarn' },
  { name: 'package-lock.json', manager: 'npm' },
]
const DECLARED_MANAGER = /^(?:npm|pnpm|yarn|bun)(?=@|$)/

const manifestSchema = v.object({
  packageManager: v.fallback(v.string(), ''),
  scripts: v.nullish(v.record(v.string(), v.unknown()), {}),
})

/** Starts the user's own shell. With both outputs in one pipe, lines keep their order. */
const USER_SHELL = {
  command: '/bin/sh',
  args: ['-c', 'exec "${SHELL:-/bin/sh}" -c "$1" </dev/null 2>&1', 'farperch-script'],
}
const COMMAND_NOT_FOUND = 127

interface Job {
  run: Run
  processes: Processes
  folder: string
  command: string
  findFile: FindFile
}

/** A monorepo's lockfile is above its packages, so this searches up to the repository's root. */
async function findManagerByLockfile(roots: Roots, folder: string): Promise<string> {
  const names = await readdir(folder).catch(throwOpenError)
  const lockfile = LOCKFILES.find(({ name }) => names.includes(name))
  if (lockfile) return lockfile.manager

  const isTop = names.includes('.git') || roots.folders.includes(folder)
  return isTop ? 'npm' : findManagerByLockfile(roots, dirname(folder))
}

/** Lists the scripts in a project's package.json, in order, or none if it has no such file. */
export async function listPackageScripts(
  roots: Roots,
  projectPath: string,
): Promise<PackageScript[]> {
  const folder = await roots.resolve(projectPath)
  const names = await readdir(folder).catch(throwOpenError)
  if (!names.includes('package.json')) return []

  const path = await roots.resolve(join(folder, 'package.json'))
  const { packageManager = '', scripts = {} } = (await readJsonFile(path, manifestSchema)) ?? {}
  const manager =
    DECLARED_MANAGER.exec(packageManager)?.[0] ?? (await findManagerByLockfile(roots, folder))

  // JSON has no comments, so people write them as scripts named "//".
  return Object.entries(scripts).flatMap(([name, body]) =>
    typeof body === 'string' && body !== '' && !name.startsWith('//')
      ? [{ name, body, command: `${manager} run ${quoteForShell(name)}` }]
      : [],
  )
}

function describeFailure(exitCode: number | null): string {
  if (exitCode === null) return 'It was ended on the Mac, or couldn’t start.'
  if (exitCode !== COMMAND_NOT_FOUND) return `It exited with code ${exitCode}.`

  return 'It exited with code 127: a command wasn’t found. Scripts get the PATH of the terminal that started the bridge, but not its aliases.'
}

/** Runs a command and logs its output. Only the exit code decides the result. */
export async function runScript(job: Job): Promise<Ending> {
  const { run, processes, folder, command, findFile } = job
  run.signal.throwIfAborted()
  const child = processes.start(USER_SHELL, [command], { cwd: folder, isLongLived: true })
  run.markRunning()

  const exitCode = await readOutput(child, run.signal, createScriptLogReader(run, findFile))
  if (exitCode === 0) return { status: 'succeeded' }

  return { status: 'failed', reason: describeFailure(exitCode) }
}
