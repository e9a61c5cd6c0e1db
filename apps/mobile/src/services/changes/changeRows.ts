import { type ChangedFile, type Commit, countOf, type RepositoryStatus } from '@farperch/protocol'

import { fileNameOf, relativeTo } from '../common/paths'

interface PlaceInCard {
  isFirst: boolean
  isLast: boolean
}

export type ChangeRow = { key: string } & (
  | { type: 'label' | 'note'; text: string }
  | { type: 'file'; file: ChangedFile; place: PlaceInCard }
  | { type: 'commit'; commit: Commit; place: PlaceInCard }
)

const words = (type: 'label' | 'note', text: string): ChangeRow => ({ key: text, type, text })

const placeIn = (card: unknown[], index: number): PlaceInCard => ({
  isFirst: index === 0,
  isLast: index === card.length - 1,
})

export function listFileRows({
  files,
  omittedFiles,
}: Pick<RepositoryStatus, 'files' | 'omittedFiles'>): ChangeRow[] {
  if (files.length === 0) return []

  const rows = files.map((file, index): ChangeRow => ({
    key: file.path,
    type: 'file',
    file,
    place: placeIn(files, index),
  }))
  if (omittedFiles > 0) rows.push(words('note', `And ${countOf(omittedFiles, 'more file')}`))

  return [words('label', countOf(files.length + omittedFiles, 'changed file')), ...rows]
}

export function listCommitRows({ unpushed, hasMoreUnpushed }: RepositoryStatus): ChangeRow[] {
  if (unpushed.length === 0) return []

  const rows = unpushed.map((commit, index): ChangeRow => ({
    key: commit.id,
    type: 'commit',
    commit,
    place: placeIn(unpushed, index),
  }))
  if (hasMoreUnpushed) rows.push(words('note', `These are the latest ${unpushed.length}`))

  return [words('label', 'Not pushed yet'), ...rows]
}

export function sumCounts(files: ChangedFile[]): { added: number; removed: number } {
  const sum = (side: 'added' | 'removed') =>
    files.reduce((total, { counts }) => total + (counts?.[side] ?? 0), 0)

  return { added: sum('added'), removed: sum('removed') }
}

/** A file's folder within the project or, for a renamed one, where it was. */
export function describeWhere(projectPath: string, { path, oldPath }: ChangedFile): string {
  if (oldPath) return `Was ${relativeTo(projectPath, oldPath)}`

  const folder = path.slice(0, path.lastIndexOf('/'))
  return folder === projectPath ? fileNameOf(projectPath) : relativeTo(projectPath, folder)
}
