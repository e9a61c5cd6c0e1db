import { listParents } from '../changes/workingFiles'
import type { UserGit } from './userGit'

// File names go to git on stdin, so none is read as a pattern or an option.

const RAW_DIFF_ENTRY = /:(\d+) (\d+) (\w+) (\w+) \w+\0([^\0]+)\0/gy

/** A mode of zeros means that there is no such file. */
interface IndexEntry {
  name: string
  mode: string
  id: string
}

export const toInput = (records: string[]) => records.map((record) => `${record}\0`).join('')

/** Picks the entries at, above or below these names, since a file can replace a folder. */
export function pickOverlapping(entries: IndexEntry[], names: Set<string>): IndexEntry[] {
  const folders = new Set([...names].flatMap(listParents))

  return entries.filter(
    ({ name }) => folders.has(name) || [...listParents(name), name].some((each) => names.has(each)),
  )
}

/** Opens the repository's index, or the copy at `indexFile`. */
export function openIndex(userGit: UserGit, indexFile?: string) {
  async function update(options: string[], records: string[]): Promise<void> {
    if (records.length === 0) return

    await userGit(['update-index', '-z', ...options], { input: toInput(records), indexFile })
  }

  const setEntries = (entries: IndexEntry[]) =>
    update(
      ['--index-info'],
      entries.map(({ mode, id, name }) => `${mode} ${id}\t${name}`),
    )

  /** Lists the index entries that differ from the tree. */
  async function compareWith(tree: string): Promise<{ inTree: IndexEntry; staged: IndexEntry }[]> {
    const options = ['--cached', '--raw', '-z', '--no-renames', '--ignore-submodules=none']
    const output = await userGit(['diff-index', ...options, tree, '--'], { indexFile })

    return Array.from(
      output.toString().matchAll(RAW_DIFF_ENTRY),
      ([, treeMode = '', mode = '', treeId = '', id = '', name = '']) => ({
        inTree: { name, mode: treeMode, id: treeId },
        staged: { name, mode, id },
      }),
    )
  }

  /** Makes the entries whose name `matches` the same as the tree's. */
  async function resetTo(tree: string, matches: (name: string) => boolean): Promise<void> {
    const entries = (await compareWith(tree)).map(({ inTree }) => inTree)
    await setEntries(entries.filter(({ name }) => matches(name)))
  }

  return {
    listStaged: async (tree: string) => (await compareWith(tree)).map(({ staged }) => staged),
    setEntries,
    resetTo,
    /** Stages the files as they are on disk, through the user's filters. */
    add: (names: string[]) => update(['--add', '--replace', '--stdin'], names),
    remove: (names: string[]) => update(['--force-remove', '--stdin'], names),
  }
}
