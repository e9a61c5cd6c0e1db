import * as v from 'valibot'

import { countSchema, emptySchema, pathSchema } from './common'

export const FOLDER_PAGE_SIZE = 1000
export const MAX_QUERY_LENGTH = 256

const projectSchema = v.object({
  path: pathSchema,
  name: v.string(),
  kind: v.picklist(['workspace', 'project', 'package', 'folder']),
  /** Set for a project in a linked git worktree. `of` is its path in the main worktree. */
  worktree: v.optional(v.object({ of: pathSchema, branch: v.string() })),
})

const rootSchema = v.object({ path: pathSchema, problem: v.optional(v.string()) })

const folderEntrySchema = v.object({
  name: v.string(),
  kind: v.picklist(['file', 'folder']),
  size: countSchema,
  /** Why the entry cannot be opened. `special` is a pipe, a socket or a device. */
  obstacle: v.optional(v.picklist(['broken_link', 'outside_link', 'special', 'in_icloud'])),
})

const querySchema = v.pipe(
  v.string(),
  v.maxLength(MAX_QUERY_LENGTH, `A search is at most ${MAX_QUERY_LENGTH} characters`),
  v.excludes('\n', 'A search is one line'),
  v.excludes('\0', 'A search cannot hold a NUL'),
)

const nameMatchSchema = v.object({
  path: pathSchema,
  /** The characters that matched, in the NFC form of the path within the searched folder. */
  indexes: v.array(countSchema),
})

const textMatchSchema = v.object({
  line: countSchema,
  /** Where the match starts in the whole line, from 0. */
  column: v.optional(countSchema),
  /** The line, or an excerpt of a long one. The match runs from `start` to `end`. */
  text: v.string(),
  start: countSchema,
  end: countSchema,
  lineBefore: v.optional(v.string()),
  lineAfter: v.optional(v.string()),
})

const matchedFileSchema = v.object({
  path: pathSchema,
  matches: v.array(textMatchSchema),
  hasMore: v.boolean(),
})

export const projectCalls = {
  // Lists projects, most recently changed first, each followed by its worktrees.
  'project.list': { params: emptySchema, result: v.array(projectSchema) },
  'project.roots': {
    params: emptySchema,
    result: v.object({ homeFolder: pathSchema, roots: v.array(rootSchema) }),
  },
  'fs.list': {
    params: v.object({ path: pathSchema, offset: v.optional(countSchema) }),
    result: v.array(folderEntrySchema),
  },
  // Fuzzy-matches file paths, best first. `relist` bypasses the cached file list.
  'fs.find': {
    params: v.object({
      path: pathSchema,
      query: v.pipe(querySchema, v.trim()),
      relist: v.optional(v.boolean()),
    }),
    result: v.array(nameMatchSchema),
  },
  'fs.search': {
    params: v.object({ path: pathSchema, query: querySchema }),
    result: v.object({
      files: v.array(matchedFileSchema),
      cutShortBy: v.optional(v.picklist(['count', 'time'])),
      /** The number of files skipped because they are only in iCloud. */
      inICloudCount: v.optional(countSchema),
    }),
  },
}

export type FoundProject = v.InferOutput<typeof projectSchema>
export type SharedRoot = v.InferOutput<typeof rootSchema>
export type FolderEntry = v.InferOutput<typeof folderEntrySchema>
export type NameMatch = v.InferOutput<typeof nameMatchSchema>
export type TextMatch = v.InferOutput<typeof textMatchSchema>
export type MatchedFile = v.InferOutput<typeof matchedFileSchema>
