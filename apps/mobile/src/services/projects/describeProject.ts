import type { Project } from '../../stores/projectStore'
import { fileNameOf } from '../common/paths'
import { hasEveryWord, toSearchWords } from '../common/searchWords'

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
export function describeProject({ kind, path, worktree }: Project, homeFolder?: string): string {
  if (worktree) return `Worktree of ${fileNameOf(worktree.of)}`

  return `${KIND_NAMES[kind]} · ${abbreviateHome(path, homeFolder)}`
}

/** Lists the projects whose name contains every word, and then those whose path does. */
export function searchProjects(projects: Project[], query: string, homeFolder?: string): Project[] {
  const words = toSearchWords(query)
  const byName = projects.filter(({ name }) => hasEveryWord(name, words))
  const byPath = projects.filter(({ path }) =>
    hasEveryWord(abbreviateHome(path, homeFolder), words),
  )
  return [...new Set([...byName, ...byPath])]
}
