import { type ChangedFile, type ChangeList, shortCommitId } from '@farperch/protocol'

import type { ChangeListing, ChangeSource, Scope } from '../../types/changes'
import { isImagePath, relativeTo } from '../common/paths'

export const SCOPE_LABELS: Record<Scope, string> = {
  turn: 'This turn',
  uncommitted: 'Uncommitted',
  branch: 'Branch',
}

const MARK_WORDS: Partial<Record<ChangedFile['mark'], string>> = {
  added: 'New file',
  deleted: 'Deleted',
  conflicted: 'Conflict',
}

const NOTE_WORDS: Record<NonNullable<ChangedFile['note']>, string> = {
  untracked: 'Removed from git, still on disk',
  symlink: 'Symbolic link',
  submodule: 'Submodule with edits inside',
  repository: 'Another repository',
  skipped: 'Not in the snapshot',
  movedIn: 'From elsewhere on the Mac',
}

export const countFiles = ({ files, omittedFiles }: ChangeList) => files.length + omittedFiles

export function describeSource(source: ChangeSource, listing?: ChangeListing): string {
  if (listing?.turn?.isUndone) return 'Undone turn'

  return source.scope === 'commit'
    ? `Commit ${shortCommitId(source.commitId)}`
    : SCOPE_LABELS[source.scope]
}

/** Whether the new side of its diffs is the file as it is now, so that line numbers hold there. */
export const isLive = ({ scope }: ChangeSource) => scope === 'uncommitted' || scope === 'branch'

/** Empty for a file at the project's top. */
export const folderWithin = (projectPath: string, path: string) =>
  relativeTo(projectPath, path).split('/').slice(0, -1).join('/')

/** What happened to a file, unless it was only edited, and its folder within the project. */
export function describeFile(
  projectPath: string,
  { path, oldPath, mark, note }: ChangedFile,
): string {
  const folder = folderWithin(projectPath, path)
  const event = note ? NOTE_WORDS[note] : MARK_WORDS[mark]
  const origin = oldPath && `Was ${relativeTo(projectPath, oldPath)}`

  return [event, folder, origin].filter(Boolean).join(' · ') || 'Edited'
}

/** What "Ask about this diff" adds to a draft. It ends where the user's question begins. */
export function mentionChange(name: string, source: ChangeSource): string {
  switch (source.scope) {
    case 'uncommitted':
      return `About the uncommitted change to ${name}: `
    case 'turn':
      return `About your change to ${name}: `
    case 'branch':
      return `About this branch’s change to ${name}: `
    case 'commit':
      return `About the change to ${name} in commit ${shortCommitId(source.commitId)}: `
  }
}

/** False for a file that an undo leaves as it is. */
export const canBeUndone = ({ note }: ChangedFile) => note !== 'skipped' && note !== 'movedIn'

export function hasTextDiff({ path, note }: ChangedFile): boolean {
  if (note === 'skipped' || note === 'submodule' || note === 'repository') return false

  return note === 'symlink' || !isImagePath(path)
}
