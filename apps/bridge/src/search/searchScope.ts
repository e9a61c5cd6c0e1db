import { stat } from 'node:fs/promises'
import { join } from 'node:path'

import { MAX_PREVIEW_BYTES } from '@farperch/protocol'

import { isOnlyInICloud } from '../system/iCloud'
import { listFiles } from './listFiles'
import type { Ripgrep } from './ripgrep'

/** Folders whose files may be only in iCloud. Files elsewhere are not checked. */
const MAY_BE_SYNCED = /\/(Documents|Desktop|Mobile Documents|CloudStorage)(\/|$)/

/** This many of macOS's longest paths fit on one command line. */
const FILES_PER_RUN = 500

interface SearchScope {
  /** The paths to pass to ripgrep, one list for each run. */
  runs: string[][]
  inICloudCount: number
}

const WHOLE_FOLDER: SearchScope = { runs: [['.']], inICloudCount: 0 }

/** ripgrep blocks on a file that is only in iCloud, so the other files are then passed by name. */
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
      // ripgrep's size limit does not apply to files on its command line.
      if (!info || info.size > MAX_PREVIEW_BYTES) continue

      if (isOnlyInICloud(info)) scope.inICloudCount += 1
      else targets.push(`./${path}`)
    }
    if (targets.length > 0) scope.runs.push(targets)
  }

  return scope.inICloudCount > 0 ? scope : WHOLE_FOLDER
}
