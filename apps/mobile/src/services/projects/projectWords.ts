import { foldForSearch } from '../../db/foldForSearch'
import type { Project } from '../../stores/projectStore'

const KIND_NAMES: Record<Project['kind'], string> = {
  workspace: 'Workspace',
  project: 'Project',
  package: 'Package',
  folder: 'Folder',
}

/** "~/Developer/Tides". */
export function abbreviateHome(path: string, homeFolder?: string): string {
  const isInHome = homeFolder !== undefined && `${path}/`.startsWith(`${homeFolder}/`)
  return isInHome ? `~${path.slice(homeFolder.length)}` : path
}

/** "Workspace · ~/Developer/Tides". */
export function describeProject({ kind, path }: Project, homeFolder?: string): string {
  return `${KIND_NAMES[kind]} · ${abbreviateHome(path, homeFolder)}`
}

/** Those whose name has every word, then those whose path does. */
export function searchProjects(projects: Project[], query: string, homeFolder?: string): Project[] {
  const words = foldForSearch(query).split(/\s+/)
  const hasEveryWord = (text: string) => words.every((word) => foldForSearch(text).includes(word))

  const byName = projects.filter(({ name }) => hasEveryWord(name))
  const byPath = projects.filter(({ path }) => hasEveryWord(abbreviateHome(path, homeFolder)))
  return [...new Set([...byName, ...byPath])]
}
