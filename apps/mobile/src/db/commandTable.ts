import type { Database } from '../device/database'
import { sql } from './sql'

/** A command that the user typed for a project. */
export interface SavedCommand {
  projectPath: string
  command: string
}

export type CommandTable = ReturnType<typeof createCommandTable>

export function createCommandTable({ query }: Database, macId: string) {
  /** Lists the commands, newest first. */
  function list(): Promise<SavedCommand[]> {
    return query<SavedCommand>(sql`
      SELECT projectPath, command FROM commands WHERE macId = ${macId} ORDER BY position DESC`)
  }

  async function save({ projectPath, command }: SavedCommand): Promise<void> {
    await query(sql`
      INSERT OR REPLACE INTO commands (macId, projectPath, command)
      VALUES (${macId}, ${projectPath}, ${command})`)
  }

  async function remove({ projectPath, command }: SavedCommand): Promise<void> {
    await query(sql`
      DELETE FROM commands
      WHERE macId = ${macId} AND projectPath = ${projectPath} AND command = ${command}`)
  }

  return { list, save, remove }
}
