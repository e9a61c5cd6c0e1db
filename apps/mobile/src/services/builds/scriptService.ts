import { commandSchema, FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import type { CommandTable, SavedCommand } from '../../db/commandTable'
import type { BuildStore } from '../../stores/buildStore'
import type { ProjectStore } from '../../stores/projectStore'
import type { RunRequest } from '../../types/builds'
import type { Connection } from '../connection/connection'
import { mainPathOf } from './runStates'

interface Dependencies {
  connection: Connection
  commandTable: CommandTable
  buildStore: BuildStore
  projectStore: ProjectStore
  start: (request: RunRequest) => Promise<string>
}

/** Undoes a phone keyboard's smart punctuation, which a shell would not take for quotes or `--`. */
export function parseCommand(typed: string): string {
  const plain = typed
    .replace(/[“”„]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/(\s)—/g, '$1--')
    .replaceAll('\u00a0', ' ')
    .replaceAll('\r\n', '\n')
  const parsed = v.safeParse(commandSchema, plain)
  if (parsed.success) return parsed.output

  throw new FarperchError('bad_request', parsed.issues[0].message)
}

/** A project's package.json scripts, and the commands that the user has typed for it. */
export function createScriptService(dependencies: Dependencies) {
  const { connection, commandTable, buildStore, projectStore, start } = dependencies

  async function showSavedCommands(): Promise<void> {
    buildStore.setState({ commands: await commandTable.list() })
  }

  /** Returns the run's id. The command is saved even if it cannot start now. */
  async function startTyped(projectPath: string, typed: string): Promise<string> {
    const command = parseCommand(typed)
    const mainPath = mainPathOf(projectStore.getState().projects, projectPath)
    await commandTable.save({ projectPath: mainPath, command })
    await showSavedCommands()
    return start({ action: 'script', projectPath, command })
  }

  async function forget(saved: SavedCommand): Promise<void> {
    await commandTable.remove(saved)
    await showSavedCommands()
  }

  return {
    fetchPackageScripts: (projectPath: string) => connection.call('script.list', { projectPath }),
    /** Lists every phone's running scripts, because they share the Mac's four slots. */
    fetchRunning: () => connection.call('script.running', {}),
    startTyped,
    forget,
  }
}
