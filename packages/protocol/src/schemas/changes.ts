import * as v from 'valibot'

import { countSchema, idSchema, pathSchema } from './common'
import { fileDiffSchema } from './diffs'
import { fileImageSchema } from './files'

const SHORT_ID_LENGTH = 7
const SHA1_OR_SHA256 = /^([0-9a-f]{40}|[0-9a-f]{64})$/

export const commitIdSchema = v.pipe(
  v.string(),
  v.regex(SHA1_OR_SHA256, 'A commit needs its full id'),
)

export const shortCommitId = (commitId: string) => commitId.slice(0, SHORT_ID_LENGTH)

const countsEntries = { added: countSchema, removed: countSchema }

export const changedFileSchema = v.object({
  path: pathSchema,
  mark: v.picklist(['modified', 'added', 'renamed', 'deleted', 'conflicted']),
  /** Where a renamed file was. */
  oldPath: v.optional(pathSchema),
  /** Absent where lines were not counted, as in a binary file. */
  counts: v.optional(v.object(countsEntries)),
  /**
   * `untracked` is removed from git but still on disk, `skipped` is missing from a snapshot, and
   * `movedIn` is older than its turn and came from outside the snapshot.
   */
  note: v.optional(
    v.picklist(['untracked', 'symlink', 'submodule', 'repository', 'skipped', 'movedIn']),
  ),
  /** Only for a file in the working tree. It changes whenever the file does. */
  version: v.optional(v.string()),
  /** True for a new file in the working tree that a turn created. */
  isFromTurn: v.optional(v.boolean()),
})

export const changedFilesEntries = {
  files: v.array(changedFileSchema),
  /** The number of files that did not fit in the result. */
  omittedFiles: countSchema,
  /** Line counts over all files, listed or not. `isPartial` if some could not be counted. */
  total: v.optional(v.object({ ...countsEntries, isPartial: v.boolean() })),
}

export const commitSchema = v.object({
  id: commitIdSchema,
  subject: v.string(),
  author: v.string(),
  committedAt: v.number(),
})

const repositoryStatusSchema = v.object({
  /** The short commit id on a detached HEAD. */
  branch: v.string(),
  ...changedFilesEntries,
  /** Newest first. */
  unpushed: v.array(commitSchema),
  hasMoreUnpushed: v.boolean(),
})

/** With none of the three ids, this means the file's uncommitted change. */
const fileChangeEntries = {
  projectPath: pathSchema,
  path: pathSchema,
  oldPath: v.optional(pathSchema),
  /** Selects the change made by this commit. */
  commitId: v.optional(commitIdSchema),
  /** Selects the change made by this turn. */
  turnId: v.optional(idSchema),
  /** Compares the working file with this commit. */
  baseId: v.optional(commitIdSchema),
}

const explainedDiffSchema = v.object({
  ...fileDiffSchema.entries,
  /** Notes on what the lines cannot show, such as changed line endings. */
  notes: v.optional(v.array(v.string())),
  /** The new file's full text, if it was requested and is small enough to open. */
  newText: v.optional(v.string()),
})

const undoPreviewSchema = v.object({
  files: v.array(
    v.object({
      path: pathSchema,
      /**
       * `merge` keeps edits made since, and `clash` cannot. `skip` has no copy to restore, and `keep`
       * leaves a file that was moved in.
       */
      action: v.picklist(['clash', 'skip', 'keep', 'merge', 'delete', 'restore']),
    }),
  ),
  omittedFiles: countSchema,
  /** Another chat worked in this folder during the turn, so some changes may be its own. */
  wasShared: v.boolean(),
  /** HEAD has moved since the turn began, and an undo leaves it there. */
  hasNewCommits: v.boolean(),
})

const turnParamsSchema = v.object({ turnId: idSchema })

export const changeCalls = {
  'git.status': {
    params: v.object({ projectPath: pathSchema }),
    // A project that is not under git has no repository.
    result: v.object({ repository: v.optional(repositoryStatusSchema) }),
  },
  'git.branchChanges': {
    params: v.object({ projectPath: pathSchema }),
    result: v.object({
      ...changedFilesEntries,
      /** The branch that this one was created from, and their merge base. */
      base: v.optional(v.object({ name: v.string(), id: commitIdSchema })),
    }),
  },
  'git.diff': {
    params: v.object({ ...fileChangeEntries, withText: v.optional(v.boolean()) }),
    result: explainedDiffSchema,
  },
  'git.image': {
    params: v.object({ ...fileChangeEntries, side: v.picklist(['before', 'after']) }),
    result: fileImageSchema,
  },
  // Without a `turnId`, returns the latest turn that changed the project, if there is one.
  'agent.changes': {
    params: v.object({ projectPath: pathSchema, turnId: v.optional(idSchema) }),
    result: v.object({
      ...changedFilesEntries,
      turn: v.optional(
        v.object({ id: idSchema, sessionId: idSchema, endedAt: v.number(), isUndone: v.boolean() }),
      ),
    }),
  },
  'agent.previewUndo': { params: turnParamsSchema, result: undoPreviewSchema },
  'agent.previewRedo': { params: turnParamsSchema, result: undoPreviewSchema },
  'agent.undo': { params: turnParamsSchema, result: undoPreviewSchema },
  'agent.redo': { params: turnParamsSchema, result: undoPreviewSchema },
}

export type ChangeList = Pick<RepositoryStatus, keyof typeof changedFilesEntries>
export type ExplainedDiff = v.InferOutput<typeof explainedDiffSchema>
export type UndoPreview = v.InferOutput<typeof undoPreviewSchema>
export type ChangedFile = v.InferOutput<typeof changedFileSchema>
export type Commit = v.InferOutput<typeof commitSchema>
export type RepositoryStatus = v.InferOutput<typeof repositoryStatusSchema>
