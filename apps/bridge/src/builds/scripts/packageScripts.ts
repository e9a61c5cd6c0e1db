import { readdir } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import type { PackageScript } from '@farperch/protocol'
import * as v from 'valibot'

import { readJsonFile } from '../../storage/jsonFile'
import type { Roots } from '../../system/roots'
import { refuseUnopened } from '../../system/systemError'

const LOCKFILES = [
  { name: 'pnpm-lock.yaml', manager: 'pnpm' },
  { name: 'bun.lock', manager: 'bun' },
  { name: 'bun.lockb', manager: 'bun' },
  { name: 'yarn.lock', manager: 'yarn' },
  { name: 'package-lock.json', manager: 'npm' },
]
const DECLARED_MANAGER = /^(?:npm|pnpm|yarn|bun)(?=@|$)/
const NEEDS_NO_QUOTES = /^[\w:./@+-]+$/

const manifestSchema = v.object({
  packageManager: v.fallback(v.string(), ''),
  scripts: v.nullish(v.record(v.string(), v.unknown()), {}),
})

function quoteForShell(word: string): string {
  return NEEDS_NO_QUOTES.test(word) ? word : `'${word.replaceAll("'", String.raw`'\''`)}'`
}

/** A package of a monorepo has its lockfile further up, at the top of the repository at most. */
async function findManagerByLockfile(roots: Roots, folder: string): Promise<string> {
  const names = await readdir(folder).catch(refuseUnopened)
  const lockfile = LOCKFILES.find(({ name }) => names.includes(name))
  if (lockfile) return lockfile.manager

  const isTop = names.includes('.git') || roots.folders.includes(folder)
  return isTop ? 'npm' : findManagerByLockfile(roots, dirname(folder))
}

/** The scripts of a project's package.json, in its order. None if it has no such file. */
export async function listPackageScripts(
  roots: Roots,
  projectPath: string,
): Promise<PackageScript[]> {
  const folder = await roots.resolve(projectPath)
  const names = await readdir(folder).catch(refuseUnopened)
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
