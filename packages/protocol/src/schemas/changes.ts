import * as v from 'valibot'

import { countSchema, pathSchema } from './common'
import { fileDiffSchema } from './diffs'

const SHORT_ID_LENGTH = 7
const SHA1_OR_SHA256 = /^([0-9a-f]{40}|[0-9a-f]{64})$/

export const commitIdSchema = v.pipe(
  v.string(),
  v.regex(SHA1_OR_SHA256, 'A commit needs its full id'),
)

export const shortCommitId = (commitId: string) => commitId.slice(0, SHORT_ID_LENGTH)

const changedFileSchema = v.object({
  path: pathSchema,
  mark: v.picklist(['modified', 'added', 'renamed', 'deleted', 'conflicted']),
  /** Where a renamed file was. */
  oldPath: v.optional(pathSchema),
  /** Absent where lines were not counted, as in a binary file. */
  counts: v.optional(v.object({ added: countSchema, removed: countSchema })),
})

export const changedFilesEntries = {
  files: v.array(changedFileSchema),
  /** How many more there are than one answer holds. */
  omittedFiles: countSchema,
}

export const commitSchema = v.object({
  id: commitIdSchema,
  subject: v.string(),
  author: v.string(),
  committedAt: v.number(),
})

const repositoryStatusSchema = v.object({
  /** A detached HEAD goes by its short id. */
  branch: v.string(),
  ...changedFilesEntries,
  /** Newest first. */
  unpushed: v.array(commitSchema),
  hasMoreUnpushed: v.boolean(),
})

export const changeCalls = {
  'git.status': {
    params: v.object({ projectPath: pathSchema }),
    // A project that is not under git has no repository.
    result: v.object({ repository: v.optional(repositoryStatusSchema) }),
  },
  // What one commit did to a file or, with no commit, what has not been committed yet.
  'git.diff': {
    params: v.object({
      projectPath: pathSchema,
      path: pathSchema,
      oldPath: v.optional(pathSchema),
      commitId: v.optional(commitIdSchema),
    }),
    result: fileDiffSchema,
  },
}

export type ChangedFile = v.InferOutput<typeof changedFileSchema>
export type Commit = v.InferOutput<typeof commitSchema>
export type RepositoryStatus = v.InferOutput<typeof repositoryStatusSchema>
