import { FarperchError } from '@farperch/protocol'

import { type Ripgrep, SEARCH_TIMEOUT_MS } from './ripgrep'

/** Lists the files that are not ignored, relative to the folder. */
export async function listFiles(ripgrep: Ripgrep, folder: string): Promise<string[]> {
  const signal = AbortSignal.timeout(SEARCH_TIMEOUT_MS)
  const relativePaths: string[] = []

  for await (const paths of ripgrep({ folder, args: ['--files'], separator: '\0', signal })) {
    for (const path of paths) relativePaths.push(path.slice('./'.length))
  }
  if (signal.aborted) {
    throw new FarperchError('unavailable', 'Listing this project’s files took too long.')
  }

  return relativePaths
}
