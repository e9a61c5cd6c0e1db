import type { Simulator } from '@farperch/protocol'

import type { BuildChoice, BuildChoiceTable } from '../../db/buildChoiceTable'
import { foldForSearch } from '../../db/foldForSearch'
import type { BuildStore } from '../../stores/buildStore'
import type { ProjectStore } from '../../stores/projectStore'
import { fileNameOf } from '../common/paths'
import { hasEveryWord, toSearchWords } from '../common/searchWords'
import type { Connection } from '../connection/connection'
import { isXcodeRun, mainPathOf } from './runStates'

export const NO_CHOICE: BuildChoice = { scheme: null, simulatorId: null, simulatorName: null }

/** A simulator, or My Mac. */
export type Destination = Pick<Simulator, 'id' | 'name'>

interface Dependencies {
  connection: Connection
  choiceTable: BuildChoiceTable
  buildStore: BuildStore
  projectStore: ProjectStore
}

/** Returns text such as "Choose a scheme", with no full stop, if a choice is missing. */
export function describeMissingChoice({ scheme, simulatorId }: BuildChoice): string | undefined {
  const missing = [!scheme && 'a scheme', !simulatorId && 'a destination'].filter(Boolean)
  return missing.length > 0 ? `Choose ${missing.join(' and ')}` : undefined
}

export function matchSchemes(schemes: string[], query: string): string[] {
  const words = toSearchWords(query)
  return schemes.filter((scheme) => hasEveryWord(scheme, words))
}

/** The only scheme, or the one that has the project's name. */
function findObviousScheme(schemes: string[], projectPath: string): string | undefined {
  const folderName = foldForSearch(fileNameOf(projectPath))
  const sameName = schemes.find((scheme) => foldForSearch(scheme) === folderName)
  return schemes.length === 1 ? schemes[0] : sameName
}

export type ChoiceService = ReturnType<typeof createChoiceService>

export function createChoiceService(dependencies: Dependencies) {
  const { connection, choiceTable, buildStore, projectStore } = dependencies
  const read = (projectPath: string) => buildStore.getState().choices[projectPath] ?? NO_CHOICE
  const listSchemes = (projectPath: string) => connection.call('build.schemes', { projectPath })
  const listSimulators = () => connection.call('build.simulators', {})

  /** The store changes first, so that two quick choices do not overwrite each other. */
  async function change(projectPath: string, changes: Partial<BuildChoice>): Promise<void> {
    const choice = { ...read(projectPath), ...changes }
    buildStore.setState(({ choices }) => ({ choices: { ...choices, [projectPath]: choice } }))
    await choiceTable.save(projectPath, choice)
  }

  const chooseScheme = (projectPath: string, scheme: string) => change(projectPath, { scheme })
  const chooseDestination = (projectPath: string, { id, name }: Destination) =>
    change(projectPath, { simulatorId: id, simulatorName: name })

  async function suggestDestination(projectPath: string): Promise<void> {
    const simulators = await listSimulators()
    const lastUsedId = buildStore.getState().runs.find(isXcodeRun)?.request.simulatorId
    const obvious =
      simulators.find(({ id }) => id === lastUsedId) ?? simulators.find(({ isBooted }) => isBooted)
    if (obvious && !read(projectPath).simulatorId) await chooseDestination(projectPath, obvious)
  }

  async function suggestScheme(projectPath: string): Promise<void> {
    const obvious = findObviousScheme(await listSchemes(projectPath), projectPath)
    if (obvious && !read(projectPath).scheme) await chooseScheme(projectPath, obvious)
  }

  async function copyFromMainWorktree(projectPath: string): Promise<void> {
    const choice = read(mainPathOf(projectStore.getState().projects, projectPath))
    if (choice !== NO_CHOICE) await change(projectPath, choice)
  }

  /** Fills in what the user has not chosen, where the answer is obvious. */
  async function suggest(projectPath: string): Promise<BuildChoice> {
    if (read(projectPath) === NO_CHOICE) await copyFromMainWorktree(projectPath)
    if (!read(projectPath).simulatorId) await suggestDestination(projectPath)
    if (!read(projectPath).scheme) await suggestScheme(projectPath)
    return read(projectPath)
  }

  return { listSchemes, listSimulators, chooseScheme, chooseDestination, suggest }
}
