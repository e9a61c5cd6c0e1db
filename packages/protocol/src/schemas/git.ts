import * as v from 'valibot'

import { changedFilesEntries, commitIdSchema, commitSchema } from './changes'
import { countSchema, emptySchema, idSchema, pathSchema } from './common'

export const MAX_COMMIT_MESSAGE_LENGTH = 20_000
const MAX_NAME_LENGTH = 200
const MAX_CHOSEN_FILES = 10_000

/** Turns typed text into a branch name: "sort tides " becomes "sort-tides". */
export const toBranchName = (typed: string) =>
  typed.trim().normalize('NFC').replaceAll('—', '--').replace(/\s+/g, '-')

const nameSchema = v.pipe(
  v.string(),
  v.nonEmpty('A name cannot be empty'),
  v.maxLength(MAX_NAME_LENGTH, `A name is at most ${MAX_NAME_LENGTH} characters`),
  v.excludes('\0', 'A name cannot hold a NUL'),
)

const newBranchSchema = v.pipe(v.string(), v.transform(toBranchName), nameSchema)

const messageSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('A commit needs a message'),
  v.maxLength(MAX_COMMIT_MESSAGE_LENGTH, 'The message is too long'),
  v.excludes('\0', 'A message cannot hold a NUL'),
)

const project = { projectPath: pathSchema }

const chosenFiles = {
  ...project,
  paths: v.pipe(
    v.array(pathSchema),
    v.nonEmpty('Choose at least one file'),
    v.maxLength(MAX_CHOSEN_FILES, `Choose at most ${MAX_CHOSEN_FILES} files`),
  ),
  /** Each file's `version` from `git.status`, by path. The call fails if one has changed since. */
  versions: v.optional(v.record(pathSchema, v.optional(v.string()))),
}

/** The branch that the user saw. The call is refused if another is checked out by now. */
const shownBranch = { branch: v.optional(nameSchema) }

const commitDetailSchema = v.object({
  ...commitSchema.entries,
  body: v.string(),
  ...changedFilesEntries,
})

const branchStateSchema = v.object({
  /** Absent on a detached HEAD. */
  name: v.optional(v.string()),
  /** Absent before the first commit. */
  headId: v.optional(commitIdSchema),
  /** The operation in progress. */
  operation: v.optional(v.picklist(['merge', 'rebase', 'cherry-pick', 'revert'])),
  remotes: v.array(v.string()),
  /** The counts are as of the last fetch. `name` is like "origin/main". */
  upstream: v.optional(v.object({ name: v.string(), ahead: countSchema, behind: countSchema })),
  /** Where a push would go. `isNew` means that the remote has no branch of this name yet. */
  push: v.optional(v.object({ remote: v.string(), commits: countSchema, isNew: v.boolean() })),
})

const branchSchema = v.object({
  name: v.string(),
  /** Set for a branch that only this remote has. */
  remote: v.optional(v.string()),
  isCurrent: v.boolean(),
  /** Another worktree has it checked out, so git will not switch to it here. */
  isInOtherWorktree: v.boolean(),
  subject: v.string(),
  committedAt: v.number(),
})

const discardSchema = v.object({
  id: idSchema,
  paths: v.array(pathSchema),
  discardedAt: v.number(),
})

const someNamesSchema = v.object({ names: v.array(v.string()), count: countSchema })

const worktreeContentsSchema = v.object({
  uncommitted: someNamesSchema,
  /** An ignored folder is one name, which ends in a slash. */
  ignored: someNamesSchema,
  version: v.string(),
})

export const gitCalls = {
  'git.show': {
    params: v.object({ ...project, commitId: commitIdSchema }),
    result: commitDetailSchema,
  },
  // Newest first. Later pages pass the first page's `headId`, so a new commit does not shift them.
  'git.log': {
    params: v.object({
      ...project,
      headId: v.optional(commitIdSchema),
      offset: v.optional(countSchema),
    }),
    result: v.object({
      commits: v.array(commitSchema),
      headId: v.optional(commitIdSchema),
      hasMore: v.boolean(),
    }),
  },
  'git.commit': {
    params: v.object({ ...chosenFiles, ...shownBranch, message: messageSchema }),
    result: v.object({ commitId: commitIdSchema }),
  },
  'git.discard': { params: v.object(chosenFiles), result: v.object({ discardId: idSchema }) },
  'git.discards': { params: v.object(project), result: v.array(discardSchema) },
  'git.undoDiscard': { params: v.object({ ...project, discardId: idSchema }), result: emptySchema },
  'git.branch': { params: v.object(project), result: branchStateSchema },
  'git.branches': {
    params: v.object(project),
    result: v.object({ branches: v.array(branchSchema), omittedBranches: countSchema }),
  },
  'git.createBranch': {
    params: v.object({ ...project, branch: newBranchSchema }),
    result: emptySchema,
  },
  'git.switch': {
    params: v.object({ ...project, branch: nameSchema, remote: v.optional(nameSchema) }),
    result: emptySchema,
  },
  'git.fetch': { params: v.object(project), result: emptySchema },
  'git.pull': {
    params: v.object({ ...project, ...shownBranch }),
    result: v.object({ upstream: v.string(), commits: countSchema }),
  },
  'git.push': {
    params: v.object({
      ...project,
      ...shownBranch,
      remote: v.optional(nameSchema),
      /** The last commit that the user saw. The push is refused if the branch has moved since. */
      headId: v.optional(commitIdSchema),
    }),
    result: v.object({ remote: v.string(), branch: v.string() }),
  },
  'git.addWorktree': {
    params: v.object({ ...project, branch: newBranchSchema }),
    result: v.object({ projectPath: pathSchema }),
  },
  // Lists what removing this worktree would delete.
  'git.worktree': { params: v.object(project), result: worktreeContentsSchema },
  'git.removeWorktree': {
    params: v.object({ ...project, version: v.string() }),
    result: emptySchema,
  },
}

export type CommitDetail = v.InferOutput<typeof commitDetailSchema>
export type BranchState = v.InferOutput<typeof branchStateSchema>
export type Branch = v.InferOutput<typeof branchSchema>
export type Discard = v.InferOutput<typeof discardSchema>
export type WorktreeContents = v.InferOutput<typeof worktreeContentsSchema>
