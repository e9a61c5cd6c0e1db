import type { Database } from '../device/database'
import { sql } from './sql'

/** A project's last scheme and simulator. The name is kept so that it shows offline. */
export interface BuildChoice {
  scheme: string | null
  simulatorId: string | null
  simulatorName: string | null
}

export type ChoicesByProject = Partial<Record<string, BuildChoice>>
export type BuildChoiceTable = ReturnType<typeof createBuildChoiceTable>

export function createBuildChoiceTable({ query }: Database, macId: string) {
  async function readAll(): Promise<ChoicesByProject> {
    const rows = await query<BuildChoice & { projectPath: string }>(sql`
      SELECT projectPath, scheme, simulatorId, simulatorName
      FROM buildChoices WHERE macId = ${macId}`)
    return Object.fromEntries(rows.map(({ projectPath, ...choice }) => [projectPath, choice]))
  }

  async function save(projectPath: string, choice: BuildChoice): Promise<void> {
    await query(sql`
      INSERT OR REPLACE INTO buildChoices (macId, projectPath, scheme, simulatorId, simulatorName)
      VALUES (${macId}, ${projectPath}, ${choice.scheme}, ${choice.simulatorId}, ${choice.simulatorName})`)
  }

  return { readAll, save }
}
