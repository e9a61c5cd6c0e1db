import type { ChangedFile, Result, UndoPreview } from '@farperch/protocol'

export type GitMark = ChangedFile['mark']

export interface GitSummary {
  branch: string
  /** The number of changed files, including any that `marks` had no room for. */
  changeCount: number
  /** Each changed file, by its absolute path in NFC: git and the disk may spell accents apart. */
  marks: Map<string, GitMark>
}

export type Scope = 'turn' | 'uncommitted' | 'branch'

/** What a list of changed files compares. With no `turnId`, the turn is the project's latest. */
export type ChangeSource =
  | { scope: Scope; turnId?: string; commitId?: undefined }
  | { scope: 'commit'; commitId: string; turnId?: undefined }

/** The files of any source. Only a turn's has `turn`, and only a branch's `base`. */
export type ChangeListing = Result<'agent.changes'> & Result<'git.branchChanges'>

export type UndoAction = UndoPreview['files'][number]['action']

/** The line of a diff that a comment is about. */
export interface CommentPlace {
  path: string
  /** Its number in the new file or, for a removed line, in the old. */
  line: number
  isRemoved: boolean
  code: string
}

export interface ReviewComment extends CommentPlace {
  id: string
  projectPath: string
  text: string
}
