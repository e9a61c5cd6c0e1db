import { FarperchError } from '@farperch/protocol'

import { findXcodeContainer } from '../../projects/xcodeContainer'
import type { Roots } from '../../system/roots'

export interface Buildable {
  /** Where `xcodebuild` runs. */
  folder: string
  /** What names the workspace or the project. A package needs only its folder. */
  args: string[]
}

export async function findBuildable(roots: Roots, projectPath: string): Promise<Buildable> {
  const folder = await roots.resolve(projectPath)
  const container = await findXcodeContainer(folder)
  if (!container) {
    throw new FarperchError('not_found', 'This folder has no Xcode workspace, project or package.')
  }

  const { kind, path } = container
  return { folder, args: kind === 'package' ? [] : [`-${kind}`, path] }
}
