import { type ChangedFile, type ChangeList, hasCode, type Result } from '@farperch/protocol'

import { decodeText } from '../files/decodeText'
import { MAX_LISTED_FILES } from './comparison'
import { splitLines } from './fitDiff'
import type { Repository } from './repository'
import { listUncommitted } from './uncommitted'
import { ignoreExpectedError, readWorkingFile } from './workingFiles'

/** Git does not count an untracked file's lines, so each count costs a read. */
const MAX_COUNTED_BYTES = 16 * 1024 * 1024

const USUAL_BASES = ['main', 'master', 'develop', 'trunk']
const LIST_BASES = [
  'for-each-ref',
  '--format=%(HEAD)%(if)%(symref)%(then)%(symref)%(else)%(refname)%(end)',
  ...USUAL_BASES.flatMap((name) => [`refs/heads/${name}`, `refs/remotes/*/${name}`]),
  'refs/remotes/*/HEAD',
]

/** Lists the first `maxFiles` files, with line totals for all of them. */
export function toChangeList(
  files: ChangedFile[],
  isPartial: boolean,
  maxFiles = MAX_LISTED_FILES,
): ChangeList {
  const sum = (side: 'added' | 'removed') =>
    files.reduce((total, { counts }) => total + (counts?.[side] ?? 0), 0)

  return {
    files: files.slice(0, maxFiles),
    omittedFiles: Math.max(files.length - maxFiles, 0),
    total: { added: sum('added'), removed: sum('removed'), isPartial },
  }
}

/** Counts the lines of each readable file. A binary file maps to undefined. */
function countNewLines(folder: string, newFiles: ChangedFile[]) {
  const counts = new Map<string, ChangedFile['counts']>()
  let bytesLeft = MAX_COUNTED_BYTES

  for (const { path } of newFiles.slice(0, MAX_LISTED_FILES)) {
    if (bytesLeft < 0) break

    try {
      const bytes = readWorkingFile(folder, path)
      bytesLeft -= bytes.length
      counts.set(path, { added: splitLines(decodeText(bytes)).length, removed: 0 })
    } catch (error) {
      ignoreExpectedError(error)
      if (hasCode(error, 'not_text')) counts.set(path, undefined)
    }
  }
  return counts
}

/** Compares the working tree with a commit, HEAD by default. */
export async function readChanges(repository: Repository, baseId?: string) {
  const { branch, files, untrackedNames, hasCounts } = await listUncommitted(repository, baseId)

  const newFiles = files.filter(({ mark, path }) => mark === 'added' && untrackedNames.has(path))
  const newCounts = countNewLines(repository.folder, newFiles)
  const counted = files.map((file) => ({
    ...file,
    counts: file.counts ?? newCounts.get(file.path),
  }))

  const list = toChangeList(counted, !hasCounts || newCounts.size < newFiles.length)
  return { ...list, branch, files: list.files.map(repository.locate) }
}

/** Git does not record where a branch began, so this picks the nearest of the usual bases. */
async function findBranchBase({ git, run, headId }: Repository) {
  if (!headId) return undefined

  const lines = (await git(...LIST_BASES)).toString().split('\n')
  const otherRefs = lines.filter((line) => line.startsWith(' ')).map((line) => line.trim())

  async function measure(ref: string) {
    const [shared, ahead] = await Promise.all([
      run(['merge-base', 'HEAD', ref], { maxExitCode: 1 }),
      git('rev-list', '--count', `${ref}..HEAD`, '--'),
    ])
    const name = ref.replace(/^refs\/(heads|remotes)\//, '')
    return { base: { name, id: shared.stdout.toString().trim() }, distance: Number(ahead) }
  }

  const candidates = await Promise.all([...new Set(otherRefs)].map(measure))
  const related = candidates.filter(({ base }) => base.id !== '')
  return related.sort((one, other) => one.distance - other.distance)[0]?.base
}

export async function readBranchChanges(
  repository: Repository,
): Promise<Result<'git.branchChanges'>> {
  const base = await findBranchBase(repository)
  if (!base) return toChangeList([], false)

  const { files, omittedFiles, total } = await readChanges(repository, base.id)
  return { files, omittedFiles, total, base }
}
