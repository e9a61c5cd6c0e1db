import { parsePatch, type StructuredPatch } from 'diff'

import { compareCommit, compareFolder } from './comparison'
import { parseList } from './gitOutput'
import type { Repository } from './repository'
import { listUncommitted } from './uncommitted'
import { inspect, readWorkingFile } from './workingFiles'

type ReadBytes = () => Buffer | Promise<Buffer>

/** One file's change. `before` is undefined for a new file, and `after` for a deleted one. */
export interface FileChange {
  /** Undefined if git made no diff, because the file is untracked or looks binary. */
  hunks?: StructuredPatch['hunks']
  before?: ReadBytes
  after?: ReadBytes
  /** Git's modes, such as 100755. They are known only where they differ. */
  oldMode?: string
  newMode?: string
}

export interface Names {
  name: string
  oldName: string
}

export const MODES = { file: '100644', executable: '100755', symlink: '120000' }

/** Git prints two sections for a file that became a symlink, and none for an unchanged one. */
export function joinSections(
  sections: StructuredPatch[],
  sides: Pick<FileChange, 'before' | 'after'>,
): FileChange {
  const [first, last] = [sections.at(0), sections.at(-1)]
  const isBinary = sections.some((section) => section.isBinary)

  return {
    hunks: isBinary ? undefined : sections.flatMap(({ hunks }) => hunks),
    before: first?.isCreate ? undefined : sides.before,
    after: last?.isDelete ? undefined : sides.after,
    oldMode: first?.oldMode,
    newMode: last?.newMode,
  }
}

/** A pathspec also matches a folder's contents, so a patch can include other files. */
function pickSections(patch: string, name: string): StructuredPatch[] {
  return parsePatch(patch).filter(({ isDelete, oldFileName, newFileName }) => {
    const prefixedName = isDelete ? oldFileName : newFileName
    return prefixedName?.slice('a/'.length).normalize() === name.normalize()
  })
}

function readCommitted({ git }: Repository, revision: string, name: string): ReadBytes {
  return () => git('cat-file', 'blob', `${revision}:./${name}`)
}

export async function findCommitChange(
  repository: Repository,
  { name, oldName }: Names,
  commitId: string,
): Promise<FileChange> {
  const patch = await compareCommit(repository.git, commitId).readPatch([name, oldName])

  return joinSections(pickSections(patch, name), {
    before: readCommitted(repository, `${commitId}^`, oldName),
    after: readCommitted(repository, commitId, name),
  })
}

/** Compares the working file with a commit, HEAD by default. */
export async function findWorkingChange(
  repository: Repository,
  { name, oldName }: Names,
  baseId?: string,
): Promise<FileChange> {
  const { git, folder } = repository
  const comparison = await compareFolder(repository, baseId)
  const sections = pickSections(await comparison.readPatch([name, oldName]), name)
  const before = readCommitted(repository, baseId ?? 'HEAD', oldName)
  const after = () => readWorkingFile(folder, name)

  async function isNewAndUntracked(): Promise<boolean> {
    if (sections.length === 0) {
      const untracked = await git('ls-files', '--others', '--exclude-standard', '-z', '--', name)
      return parseList(untracked).some((each) => each.normalize() === name.normalize())
    }
    if (!sections.at(-1)?.isDelete || !inspect(folder, name)) return false

    // Git reports it deleted, yet it exists: a new file after `git mv`, or the same one after `git
    // rm --cached`.
    const { files } = await listUncommitted(repository, baseId)
    return files.some(({ path, mark }) => path === name && mark === 'added')
  }

  if (!(await isNewAndUntracked())) return joinSections(sections, { before, after })

  return { after, newMode: inspect(folder, name)?.isSymbolicLink() ? MODES.symlink : MODES.file }
}
