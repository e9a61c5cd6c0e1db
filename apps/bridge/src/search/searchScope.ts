import { stat } from 'node:fs/promises'
import { join } from 'node:path'

import { MAX_PREVIEW_BYTES } from '@farperch/protocol'

import { isOnlyInICloud } from '../system/iCloud'
import { listFiles } from './listFiles'
import type { Ripgrep } from './ripgrep'

/** Where macOS may keep a file in the cloud alone. Elsewhere, checking each is wasted time. */
const MAY_BE_SYNCED = /\/(Documents|Desktop|Mobile Documents|CloudStorage)(\/|$)/

/** This many of macOS's longest paths fit on one command line. */
const FILES_PER_RUN = 500

interface SearchScope {
  /** What to name to ripgrep, for each of its runs. */
  runs: string[][]
  inICloudCount: number
}

const WHOLE_FOLDER: SearchScope = { runs: [['.']], inICloudCount: 0 }

/** ripgrep cannot pass over a file that is only in iCloud, so beside one it is named the others. */
export async function findSearchScope(ripgrep: Ripgrep, folder: string): Promise<SearchScope> {
  if (!MAY_BE_SYNCED.test(folder)) return WHOLE_FOLDER

  const inspect = async (path: string) => ({
    path,
    info: await stat(join(folder, path)).catch(() => undefined),
  })
  const paths = await listFiles(ripgrep, folder)
  const scope: SearchScope = { runs: [], inICloudCount: 0 }

  for (let start = 0; start < paths.length; start += FILES_PER_RUN) {
    const files = await Promise.all(paths.slice(start, start + FILES_PER_RUN).map(inspect))
    const targets: string[] = []

    for (const { path, info } of files) {
      // ripgrep's own limit on size does not hold for a file that it is named.
      if (!info || info.size > MAX_PREVIEW_BYTES) continue

      if (isOnlyInICloud(info)) scope.inICloudCount += 1
      else targets.push(`./${path}`)
    }
    if (targets.length > 0) scope.runs.push(targets)
  }

  return scope.inICloudCount > 0 ? scope : WHOLE_FOLDER
}
