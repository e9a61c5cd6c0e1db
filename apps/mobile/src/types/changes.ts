import type { ChangedFile, Result, UndoPreview } from '@farperch/protocol'

export type GitMark = ChangedFile['mark']

export interface GitOverview {
  branch: string
  /** The number of changed files, including any that were cut from `marks`. */
  changeCount: number
  /** Keyed by absolute path in NFC, because git and the disk may encode accents differently. */
  marks: Map<string, GitMark>
}

export type Scope = 'turn' | 'uncommitted' | 'branch'

/** What a list of changed files compares. With no `turnId`, the turn is the project's latest. */
export type ChangeSource =
  | { scope: Scope; turnId?: string; commitId?: undefined }
  | { scope: 'commit'; commitId: string; turnId?: undefined }

/** A list of changed files. Only a turn's list has `turn`, and only a branch's has `base`. */
export type ChangeListing = Result<'agent.changes'> & Result<'git.branchChanges'>

export type UndoAction = UndoPreview['files'][number]['action']

/** The line of a diff that a comment is about. */
export interface CommentAnchor {
  path: string
  /** The line number in the new file or, for a removed line, in the old one. */
  line: number
  isRemoved: boolean
  code: string
}

export interface ReviewComment extends CommentAnchor {
  id: string
  projectPath: string
  text: string
}
