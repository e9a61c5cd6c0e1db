import { join } from 'node:path'

import { type ChangedFile, countOf, FarperchError, type Params } from '@farperch/protocol'

import type { Repository } from '../changes/repository'
import { listUncommitted } from '../changes/uncommitted'
import { inspect, versionOf } from '../changes/workingFiles'

const MAX_NAMED_FILES = 3

/** Formats names as "a, b, c and 2 more files". */
export function formatFileNames(names: string[]): string {
  const named = names.slice(0, MAX_NAMED_FILES).join(', ')
  const rest = names.length - MAX_NAMED_FILES
  return rest > 0 ? `${named} and ${countOf(rest, 'more file')}` : named
}

/** A renamed file has two names. */
export const namesOf = ({ path, oldPath }: ChangedFile) => (oldPath ? [oldPath, path] : [path])

function refuseStale(names: string[]): void {
  if (names.length === 0) return

  throw new FarperchError(
    'conflict',
    `Nothing was done, because the changes in ${formatFileNames(names)} are no longer those that you saw. Look again first.`,
  )
}

/**
 * Splits the uncommitted files into the chosen ones and the rest, with paths relative to the
 * repository's root. Throws if a chosen file has changed since the user saw it.
 */
export async function findChosenFiles(
  repository: Repository,
  { paths, versions = {} }: Pick<Params<'git.discard'>, 'paths' | 'versions'>,
) {
  const readStamp = (name: string) => versionOf(inspect(repository.folder, name))
  const wanted = await Promise.all(
    paths.map(async (path) => {
      const name = await repository.nameOf(path)
      return { name, version: versions[path], stamp: readStamp(name) }
    }),
  )
  const { files } = await listUncommitted(repository)
  const byName = new Map(files.map((file) => [file.path.normalize('NFC'), file]))
  const chosen = new Set<ChangedFile>()
  const staleNames: string[] = []

  for (const { name, version } of wanted) {
    const file = byName.get(name.normalize('NFC'))
    if (file && (version === undefined || version === file.version)) chosen.add(file)
    else staleNames.push(name)
  }

  // A caller may give both names of a moved file, as it would to `git commit`.
  const oldNames = new Set([...chosen].map(({ oldPath }) => oldPath))
  refuseStale(staleNames.filter((name) => byName.has(name) || !oldNames.has(name)))

  /** Call this after a slow step, during which an agent or editor may have saved a chosen file. */
  function refuseIfEdited(): void {
    const edited = wanted.filter(({ name, stamp }) => readStamp(name) !== stamp)
    refuseStale(edited.map(({ name }) => name))
  }

  const fromTop = ({ path, oldPath, ...file }: ChangedFile): ChangedFile => ({
    ...file,
    path: join(repository.prefix, path),
    oldPath: oldPath && join(repository.prefix, oldPath),
  })
  return {
    chosen: [...chosen].map(fromTop),
    others: files.filter((file) => !chosen.has(file)).map(fromTop),
    refuseIfEdited,
  }
}
