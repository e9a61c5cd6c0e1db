import * as v from 'valibot'

import { countSchema } from './common'

const diffLineSchema = v.object({
  kind: v.picklist(['context', 'added', 'removed']),
  /** A very long line is cut short, and ends in an ellipsis. */
  text: v.string(),
})

const hunkSchema = v.object({
  /** The first line's number in the new file. It may be absent for an agent's fragment. */
  newStart: v.optional(countSchema),
  lines: v.array(diffLineSchema),
})

export const fileDiffSchema = v.object({
  path: v.string(),
  added: countSchema,
  removed: countSchema,
  hunks: v.array(hunkSchema),
  /** Lines that did not fit in one piece. The counts still include them. */
  omittedLines: v.optional(countSchema),
})

export type DiffLine = v.InferOutput<typeof diffLineSchema>
export type Hunk = v.InferOutput<typeof hunkSchema>
export type FileDiff = v.InferOutput<typeof fileDiffSchema>
