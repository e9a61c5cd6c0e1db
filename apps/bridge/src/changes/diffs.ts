import { FarperchError, type FileDiff, type Params } from '@farperch/protocol'
import { parsePatch, structuredPatch } from 'diff'

import { decodeText } from '../files/decodeText'
import { compareCommit, compareUncommitted } from './comparison'
import { fitDiff, type UnifiedHunk } from './fitDiff'
import { markLines } from './lines'
import type { Repository } from './repository'

/** A diff made here, and not by git, holds up every other call while it runs. */
const OWN_DIFF_OPTIONS = { context: 3, maxEditLength: 1000 }

/** A file on each side of a change. */
interface Change {
  name: string
  oldName: string
  commitId?: string
}

function markWhole(sign: '+' | '-', text: string): UnifiedHunk[] {
  return [{ newStart: 1, lines: markLines(sign, text) }]
}

/** Git takes UTF-16 for binary, and Xcode saves `.strings` in it. What is truly binary is refused. */
async function diffAsText(
  { git, readText }: Repository,
  { name, oldName, commitId }: Change,
  patch: string,
): Promise<UnifiedHunk[]> {
  const readAt = async (revision: string, file: string) =>
    decodeText(await git('cat-file', 'blob', `${revision}:./${file}`))
  const readBefore = () => readAt(commitId ? `${commitId}^` : 'HEAD', oldName)
  const readAfter = () => (commitId ? readAt(commitId, name) : readText(name))

  if (patch.includes('\nnew file mode ')) return markWhole('+', await readAfter())
  if (patch.includes('\ndeleted file mode ')) return markWhole('-', await readBefore())

  const [before, after] = await Promise.all([readBefore(), readAfter()])
  const diff = structuredPatch(oldName, name, before, after, '', '', OWN_DIFF_OPTIONS)
  if (!diff) throw new FarperchError('too_large', 'Too much of this file has changed to show.')

  return diff.hunks
}

async function readHunks(repository: Repository, change: Change): Promise<UnifiedHunk[]> {
  const { git, readText } = repository
  const { name, oldName, commitId } = change

  const compare = commitId ? compareCommit(git, commitId) : await compareUncommitted(repository)
  const patch = await compare('--patch', [name, oldName])
  if (patch.includes('\nBinary files ')) return diffAsText(repository, change, patch)
  if (patch !== '' || commitId) return parsePatch(patch).flatMap(({ hunks }) => hunks)

  const untracked = await git('ls-files', '--others', '--', name)
  return untracked.length > 0 ? markWhole('+', await readText(name)) : []
}

export async function readDiff(
  repository: Repository,
  { path, oldPath = path, commitId }: Params<'git.diff'>,
): Promise<FileDiff> {
  const [name, oldName] = await Promise.all([repository.nameOf(path), repository.nameOf(oldPath)])
  return fitDiff(path, await readHunks(repository, { name, oldName, commitId }))
}
