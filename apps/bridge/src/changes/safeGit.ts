import { FarperchError, shorten } from '@farperch/protocol'

import type { Processes, Program } from '../system/processes'

const TIMEOUT_MS = 20_000
const MAX_ERROR_LENGTH = 200

const ORIGIN_KEY_AND_VALUE = /(?:file:([^\0]*)|[^\0]*)\0([^\0\n]*)\n?([^\0]*)\0/gy
const ERROR_OR_FATAL = /(?<=^error: |^fatal: ).+/gm

const ENVIRONMENT = {
  // An agent's `git add` would fail while we held the index's lock.
  GIT_OPTIONAL_LOCKS: '0',
  // A partial clone fetches missing objects, possibly through a program named in its config.
  GIT_NO_LAZY_FETCH: '1',
  GIT_ALLOW_PROTOCOL: '',
  GIT_LITERAL_PATHSPECS: '1',
  LC_ALL: 'C',
  FARPERCH_BLANK: '',
  // The shell that started the bridge may have pointed these at another repository.
  GIT_DIR: undefined,
  GIT_WORK_TREE: undefined,
  GIT_INDEX_FILE: undefined,
  GIT_CONFIG: undefined,
}

/** Git would otherwise run in each submodule, under its config, to see if it is dirty. */
export const SKIP_INSIDE_SUBMODULES = '--ignore-submodules=dirty'

export type Git = (...args: string[]) => Promise<Buffer>

interface GitOptions {
  input?: string
  env?: NodeJS.ProcessEnv
  /** Some commands report what they found, such as a difference, with a small exit code. */
  maxExitCode?: number
}

export type RunGit = (
  args: string[],
  options?: GitOptions,
) => Promise<{ stdout: Buffer; exitCode: number }>

/** Unlike `-c`, this takes a key with `=` in it. */
const blankSetting = (key: string) => `--config-env=${key}=FARPERCH_BLANK`

const FIXED_OPTIONS = [
  '--no-pager',
  ...['-c', 'core.hooksPath=/dev/null'],
  blankSetting('core.fsmonitor'),
  blankSetting('diff.suppressBlankEmpty'),
]

/** The cause is often in an `error:` line, while the `fatal:` line says only what failed. */
function describeGitError(stderr: string): string {
  const causes = stderr.match(ERROR_OR_FATAL)?.join('; ') ?? stderr.trim()
  return `Git stopped on the Mac: ${shorten(causes, MAX_ERROR_LENGTH)}`
}

/** Runs git with no locks or hooks. Filters still run if it reads a working file. */
export function createGitRunner(processes: Processes, program: Program, folder: string): RunGit {
  return async (args, { input, env, maxExitCode = 0 } = {}) => {
    const { stdout, stderr, exitCode, cutShortBy } = await processes.run(
      program,
      ['-C', folder, ...FIXED_OPTIONS, ...args],
      { input, env: { ...ENVIRONMENT, ...env }, timeoutMs: TIMEOUT_MS },
    )
    if (exitCode !== null && exitCode <= maxExitCode) return { stdout, exitCode }

    if (cutShortBy === 'time') {
      throw new FarperchError('unavailable', 'Git took too long on the Mac.')
    }
    if (cutShortBy === 'size') {
      throw new FarperchError('too_large', 'These changes are too large to show on a phone.')
    }

    throw new FarperchError('unavailable', describeGitError(stderr.toString()))
  }
}

export interface Setting {
  /** The config file that sets it, possibly relative to the repository's root. */
  file?: string
  key: string
  value: string
}

export async function listSettings(run: RunGit): Promise<Setting[]> {
  const { stdout } = await run(['config', '--list', '--show-origin', '-z'])
  const matches = stdout.toString().matchAll(ORIGIN_KEY_AND_VALUE)
  return Array.from(matches, ([, file, key = '', value = '']) => ({ file, key, value }))
}

/** Stops git from running filter programs. No flag does that, so each filter is blanked. */
export function turnFiltersOff(run: RunGit, settings: Setting[]): RunGit {
  const filterKeys = settings.map(({ key }) => key).filter((key) => key.startsWith('filter.'))
  if (filterKeys.some((key) => key.includes('\uFFFD'))) {
    throw new FarperchError(
      'unavailable',
      'This repository has a git filter whose name is not UTF-8, so the bridge can’t turn it off.',
    )
  }

  return (args, options) => run([...filterKeys.map(blankSetting), ...args], options)
}
