import { formatBytes } from '../../common/format'
import { fileNameOf, relativeTo } from '../../common/paths'

/** A file, and the project whose chat a question about it goes to. */
export interface FileLocation {
  path: string
  projectPath: string
  projectName: string
}

/**
 * Finds a file's project. Projects can nest, so the one that the file was opened from wins, and
 * then the innermost. A file outside every project uses its own folder.
 */
export function toFileLocation(
  projects: { path: string; name: string }[],
  path: string,
  openedFrom?: string,
): FileLocation {
  const containing = projects
    .filter((each) => path.startsWith(`${each.path}/`))
    .sort((one, other) => other.path.length - one.path.length)
  const isInOpenedFolder = openedFrom !== undefined && path.startsWith(`${openedFrom}/`)
  const innermost = containing[0]?.path ?? path.slice(0, path.lastIndexOf('/'))
  const projectPath = isInOpenedFolder ? openedFrom : innermost
  const project = containing.find((each) => each.path === projectPath)

  return { path, projectPath, projectName: project?.name ?? fileNameOf(projectPath) }
}

/** "Tides › Sources · 3.4 KB". */
export function describeLocation(
  { path, projectPath, projectName }: FileLocation,
  size?: number,
): string {
  const folders = relativeTo(projectPath, path).split('/').slice(0, -1)
  const trail = [projectName, ...folders].join(' › ')

  return size === undefined ? trail : `${trail} · ${formatBytes(size)}`
}
