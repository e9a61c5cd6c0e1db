import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { makeOwnerOnlyFolder } from '../../storage/ownerOnly'
import { parseList } from '../gitOutput'
import type { Repository } from '../repository'
import { createBudget, type FileState, findFiles, UNKNOWN } from './fileStates'

/** Names go on git's command line, which holds 1 MB on macOS. */
const NAMES_PER_COMMAND = 500
const TREE_ENTRY = /^(\d+) (\w+) (\w+) +(\S+)\t(.+)$/s
const FILTERED_NAME = /([^\0]+)\0filter\0([^\0]*)\0/gy

async function listTreeEntries({ git }: Repository, commitId: string, names: string[]) {
  const lines: string[] = []
  for (let start = 0; start < names.length; start += NAMES_PER_COMMAND) {
    const batch = names.slice(start, start + NAMES_PER_COMMAND)
    lines.push(...parseList(await git('ls-tree', '--long', '-z', commitId, '--', ...batch)))
  }

  return lines.flatMap((line) => {
    const [, mode, type, id, size, name = ''] = TREE_ENTRY.exec(line) ?? []
    return type === 'tree' ? [] : [{ mode, isFile: type === 'blob', id, size: Number(size), name }]
  })
}

/** What a filter such as Git LFS makes of a file is unknown, because the bridge runs no filter. */
async function listFiltered({ run }: Repository, names: string[]): Promise<Set<string>> {
  const input = names.map((name) => `${name}\0`).join('')
  const { stdout } = await run(['check-attr', '--stdin', '-z', 'filter'], { input })

  const answers = [...stdout.toString().matchAll(FILTERED_NAME)]
  const filtered = answers.filter(([, , value]) => value !== 'unspecified' && value !== 'unset')
  return new Set(filtered.map(([, name = '']) => name))
}

/**
 * Those of the files that a commit holds. They are checked out into a scratch folder, through an
 * index of their own, so that they get the line endings that they had on disk.
 */
export async function readCommitted(
  repository: Repository,
  commitId: string,
  names: string[],
  scratchFolder: string,
): Promise<Map<string, FileState>> {
  const { run, prefix } = repository
  const entries = await listTreeEntries(repository, commitId, names)
  const states = new Map(entries.map(({ name }) => [name, UNKNOWN]))
  if (entries.length === 0) return states

  const hasRoom = createBudget()
  const filtered = await listFiltered(repository, [...states.keys()])
  const wanted = entries.filter(
    ({ isFile, name, size }) => isFile && !filtered.has(name) && hasRoom(size),
  )
  const input = wanted
    .map(({ mode, id, name }) => `${mode} ${id}\t${join(prefix, name)}\0`)
    .join('')
  const env = { GIT_INDEX_FILE: join(scratchFolder, 'index') }
  const checkout = join(scratchFolder, 'files')

  makeOwnerOnlyFolder(scratchFolder)
  try {
    // A split or a sparse index would write a part of itself into the repository.
    const plainIndex = ['-c', 'core.splitIndex=false', '-c', 'index.sparse=false']
    await run([...plainIndex, 'update-index', '-z', '--index-info'], { input, env })
    await run([...plainIndex, 'checkout-index', '--all', `--prefix=${checkout}/`], { env })

    const wantedNames = wanted.map(({ name }) => name)
    for (const { name, info, read } of findFiles(join(checkout, prefix), wantedNames)) {
      if (info) states.set(name, read())
    }
    return states
  } finally {
    await rm(scratchFolder, { recursive: true, force: true })
  }
}
