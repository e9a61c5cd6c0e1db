import { type ChangedFile, type ChangeList, shortCommitId } from '@farperch/protocol'

import type { ChangeListing, ChangeSource, Scope } from '../../types/changes'
import { isImagePath, relativeTo } from '../common/paths'

export const SCOPE_LABELS: Record<Scope, string> = {
  turn: 'This turn',
  uncommitted: 'Uncommitted',
  branch: 'Branch',
}

const MARK_LABELS: Partial<Record<ChangedFile['mark'], string>> = {
  added: 'New file',
  deleted: 'Deleted',
  conflicted: 'Conflict',
}

const NOTE_LABELS: Record<NonNullable<ChangedFile['note']>, string> = {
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

/** True if a diff's new side is the current file, so that its line numbers are still valid. */
export const isLive = ({ scope }: ChangeSource) => scope === 'uncommitted' || scope === 'branch'

/** Returns the file's folder within the project, which is empty at the project's root. */
export const folderWithin = (projectPath: string, path: string) =>
  relativeTo(projectPath, path).split('/').slice(0, -1).join('/')

/** What happened to a file, unless it was only edited, and its folder within the project. */
export function describeFile(
  projectPath: string,
  { path, oldPath, mark, note }: ChangedFile,
): string {
  const folder = folderWithin(projectPath, path)
  const event = note ? NOTE_LABELS[note] : MARK_LABELS[mark]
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

/** False for a file that an undo leaves unchanged. */
export const canBeUndone = ({ note }: ChangedFile) => note !== 'skipped' && note !== 'movedIn'

export function hasTextDiff({ path, note }: ChangedFile): boolean {
  if (note === 'skipped' || note === 'submodule' || note === 'repository') return false

  return note === 'symlink' || !isImagePath(path)
}
