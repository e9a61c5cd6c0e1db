import { stat } from 'node:fs/promises'

import { FarperchError } from '@farperch/protocol'

import type { Roots } from '../system/roots'
import { refuseUnopened } from '../system/systemError'

/** Where the agent works: the project or, with none, the first root. */
export async function findChatFolder(
  roots: Roots,
  projectPath = roots.folders[0],
): Promise<string> {
  if (!projectPath) {
    throw new FarperchError(
      'unavailable',
      'The bridge has no folder to work in. Start it with --root.',
    )
  }

  const folder = await roots.resolve(projectPath)
  const info = await stat(folder).catch(refuseUnopened)
  if (!info.isDirectory()) throw new FarperchError('bad_request', 'A project must be a folder.')

  return folder
}
