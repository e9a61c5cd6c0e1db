import {
  type BuildAction,
  type BuildStatus,
  KEPT_LOG_LINES,
  type LogLine,
  type RunStep,
} from '@farperch/protocol'

import type { Database } from '../device/database'
import { type Row, sql, updateById } from './sql'

export interface BuildRequest {
  projectPath: string
  scheme: string
  simulatorId: string
  simulatorName: string
  action: BuildAction
}

export interface BuildRun extends BuildRequest {
  id: string
  status: BuildStatus
  step: RunStep | null
  /** Stop was tapped, and the Mac has yet to say how the run ended. */
  isStopping: boolean
  errors: number
  warnings: number
  reason: string | null
  startedAt: number
  endedAt: number | null
}

export type BuildRunTable = ReturnType<typeof createBuildRunTable>

export function createBuildRunTable({ query, transact }: Database, macId: string) {
  /** The newest first. */
  async function list(): Promise<BuildRun[]> {
    const rows = await query<Row<BuildRun>>(sql`
      SELECT id, projectPath, scheme, simulatorId, simulatorName, action, status, step, isStopping,
        errors, warnings, reason, startedAt, endedAt
      FROM buildRuns WHERE macId = ${macId} ORDER BY position DESC`)
    return rows.map((row) => ({ ...row, isStopping: row.isStopping === 1 }))
  }

  async function insert(run: BuildRun): Promise<void> {
    await query(sql`
      INSERT INTO buildRuns
        (id, macId, projectPath, scheme, simulatorId, simulatorName, action, status, startedAt)
      VALUES (${run.id}, ${macId}, ${run.projectPath}, ${run.scheme}, ${run.simulatorId},
        ${run.simulatorName}, ${run.action}, ${run.status}, ${run.startedAt})`)
  }

  /** In one transaction, so that a run is never saved as ended without its last lines. */
  async function saveProgress(run: BuildRun, newLines: LogLine[]): Promise<void> {
    const { id, status, step, isStopping, errors, warnings, reason, endedAt } = run
    const lastDroppedSeq = (newLines.at(-1)?.seq ?? 0) - KEPT_LOG_LINES

    await transact([
      updateById('buildRuns', id, { status, step, isStopping, errors, warnings, reason, endedAt }),
      sql`INSERT OR IGNORE INTO logLines (runId, seq, level, json)
        SELECT ${id}, json_extract(value, '$.seq'), json_extract(value, '$.level'), value
        FROM json_each(${JSON.stringify(newLines)})`,
      sql`DELETE FROM logLines WHERE runId = ${id} AND seq <= ${lastDroppedSeq} AND level != 'error'`,
    ])
  }

  async function readLog(id: string): Promise<LogLine[]> {
    const rows = await query<{ json: string }>(
      sql`SELECT json FROM logLines WHERE runId = ${id} ORDER BY seq`,
    )
    return rows.map(({ json }) => JSON.parse(json) as LogLine)
  }

  async function remove(id: string): Promise<void> {
    await query(sql`DELETE FROM buildRuns WHERE id = ${id}`)
  }

  return { list, insert, saveProgress, readLog, remove }
}
