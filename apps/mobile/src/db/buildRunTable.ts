import { KEPT_LOG_LINES, type LogLine } from '@farperch/protocol'

import type { Database } from '../device/database'
import type { BuildRun } from '../types/builds'
import { type Row, sql, updateById } from './sql'

type JsonColumn = 'request' | 'tests' | 'launched'
type RunRow = Row<Omit<BuildRun, JsonColumn>> & Record<JsonColumn, string>

export type BuildRunTable = ReturnType<typeof createBuildRunTable>

function toRun(row: RunRow): BuildRun {
  return {
    ...row,
    isStopping: row.isStopping === 1,
    isOutdated: row.isOutdated === 1,
    request: JSON.parse(row.request) as BuildRun['request'],
    tests: JSON.parse(row.tests) as BuildRun['tests'],
    launched: JSON.parse(row.launched) as BuildRun['launched'],
  }
}

export function createBuildRunTable({ query, transact }: Database, macId: string) {
  /** Lists the runs, newest first. */
  async function list(): Promise<BuildRun[]> {
    const rows = await query<RunRow>(sql`
      SELECT id, request, status, step, isStopping, isOutdated, errors, warnings, tests, launched,
        reason, startedAt, endedAt, durationMs
      FROM buildRuns WHERE macId = ${macId} ORDER BY position DESC`)
    return rows.map(toRun)
  }

  async function insert({ id, request, status, startedAt }: BuildRun): Promise<void> {
    await query(sql`
      INSERT INTO buildRuns (id, macId, request, status, startedAt)
      VALUES (${id}, ${macId}, ${JSON.stringify(request)}, ${status}, ${startedAt})`)
  }

  /** Uses one transaction, so that a run is never saved as ended without its last lines. */
  async function saveProgress(run: BuildRun, newLines: LogLine[]): Promise<void> {
    const { id, status, step, isStopping, errors, warnings, reason, endedAt, durationMs } = run
    const lastDroppedSeq = (newLines.at(-1)?.seq ?? 0) - KEPT_LOG_LINES

    await transact([
      updateById('buildRuns', id, {
        status,
        step,
        isStopping,
        errors,
        warnings,
        reason,
        endedAt,
        durationMs,
        tests: JSON.stringify(run.tests),
        launched: JSON.stringify(run.launched),
      }),
      sql`INSERT OR IGNORE INTO logLines (runId, seq, level, json)
        SELECT ${id}, json_extract(value, '$.seq'), json_extract(value, '$.level'), value
        FROM json_each(${JSON.stringify(newLines)})`,
      sql`DELETE FROM logLines WHERE runId = ${id} AND seq <= ${lastDroppedSeq} AND level = 'info'`,
    ])
  }

  async function markOutdated(ids: string[]): Promise<void> {
    await transact(ids.map((id) => updateById('buildRuns', id, { isOutdated: true })))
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

  return { list, insert, saveProgress, markOutdated, readLog, remove }
}
