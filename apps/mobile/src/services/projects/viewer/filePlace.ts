import { formatBytes } from '../../common/format'
import { fileNameOf, relativeTo } from '../../common/paths'

/** A file, and the project whose chat a question about it goes to. */
export interface FilePlace {
  path: string
  projectPath: string
  projectName: string
}

/**
 * Projects can nest, so the one that the file was opened from comes first, and then the innermost.
 * For a file in none, its own folder stands in.
 */
export function placeFile(
  projects: { path: string; name: string }[],
  path: string,
  openedFrom?: string,
): FilePlace {
  const holders = projects
    .filter((each) => path.startsWith(`${each.path}/`))
    .sort((one, other) => other.path.length - one.path.length)
  const isInOpenedFolder = openedFrom !== undefined && path.startsWith(`${openedFrom}/`)
  const innermost = holders[0]?.path ?? path.slice(0, path.lastIndexOf('/'))
  const projectPath = isInOpenedFolder ? openedFrom : innermost
  const project = holders.find((each) => each.path === projectPath)

  return { path, projectPath, projectName: project?.name ?? fileNameOf(projectPath) }
}

/** "Tides › Sources · 3.4 KB". */
export function describePlace(
  { path, projectPath, projectName }: FilePlace,
  size?: number,
): string {
  const folders = relativeTo(projectPath, path).split('/').slice(0, -1)
  const trail = [projectName, ...folders].join(' › ')

  return size === undefined ? trail : `${trail} · ${formatBytes(size)}`
}
