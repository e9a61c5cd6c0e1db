import { join } from 'node:path'

import { buildProgressSchema, isBuildActive, logLineSchema } from '@farperch/protocol'
import * as v from 'valibot'

import { openJournals } from '../storage/journals'

export const CUT_BY_RESTART = 'The bridge stopped during this build. Start it again.'

const entrySchema = v.variant('kind', [
  v.object({ kind: v.literal('log'), lines: v.array(logLineSchema) }),
  v.object({ kind: v.literal('status'), progress: buildProgressSchema }),
])

export type RunEntry = v.InferOutput<typeof entrySchema>

function finishInterrupted(entries: RunEntry[]): RunEntry[] {
  const last = entries.findLast((entry) => entry.kind === 'status')?.progress
  if (last && !isBuildActive(last)) return []

  const { errors = 0, warnings = 0 } = last ?? {}
  return [
    { kind: 'status', progress: { status: 'failed', errors, warnings, reason: CUT_BY_RESTART } },
  ]
}

export function openRunJournals(dataFolder: string) {
  return openJournals(join(dataFolder, 'builds'), { schema: entrySchema, finishInterrupted })
}
