import * as v from 'valibot'

import { changedFilesEntries, commitIdSchema, commitSchema } from './changes'
import { pathSchema } from './common'

const commitDetailSchema = v.object({
  ...commitSchema.entries,
  body: v.string(),
  ...changedFilesEntries,
})

export const gitCalls = {
  'git.show': {
    params: v.object({ projectPath: pathSchema, commitId: commitIdSchema }),
    result: commitDetailSchema,
  },
}

export type CommitDetail = v.InferOutput<typeof commitDetailSchema>
