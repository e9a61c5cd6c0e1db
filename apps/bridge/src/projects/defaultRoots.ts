import { readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'

const USUAL_NAMES = [
  'developer',
  'development',
  'projects',
  'code',
  'src',
  'dev',
  'repos',
  'git',
  'github',
  'workspace',
  'documents',
  'desktop',
]

/** Finds the usual code folders in the home folder, ignoring case. */
export async function findDefaultRoots(homeFolder: string): Promise<string[]> {
  const names = await readdir(homeFolder)
  const paths = USUAL_NAMES.flatMap((usualName) =>
    names.filter((name) => name.toLowerCase() === usualName),
  ).map((name) => join(homeFolder, name))

  const infos = await Promise.all(paths.map((path) => stat(path).catch(() => undefined)))
  return paths.filter((_, index) => infos[index]?.isDirectory())
}
