import { FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import { findXcodeContainer } from '../../projects/xcodeContainer'
import type { Roots } from '../../system/roots'
import { ADVICE } from './advice'
import { parseToolJson, type XcodeTools } from './tools'

const containerSchema = v.optional(v.object({ schemes: v.optional(v.array(v.string())) }))
const listSchema = v.object({ project: containerSchema, workspace: containerSchema })

export interface Buildable {
  /** Where `xcodebuild` runs. */
  folder: string
  /** The `-workspace` or `-project` arguments. A package needs none. */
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

/** `xcodebuild -list` reports a package as a workspace. */
export function parseSchemes(output: string): string[] {
  const { project, workspace } = parseToolJson(listSchema, output)
  return [...new Set((workspace ?? project)?.schemes)]
}

/** Listing can take 20 s, so concurrent calls for one folder are deduplicated. */
export function createSchemeLister(tools: XcodeTools) {
  const pendingByFolder = new Map<string, Promise<string[]>>()

  async function list({ folder, args }: Buildable): Promise<string[]> {
    const output = await tools.exec('xcodebuild', ['-list', '-json', ...args], { cwd: folder })
    const schemes = parseSchemes(output)
    if (schemes.length === 0) throw new FarperchError('unavailable', ADVICE.noSchemes)

    return schemes
  }

  return (buildable: Buildable): Promise<string[]> => {
    const { folder } = buildable
    const pending =
      pendingByFolder.get(folder) ?? list(buildable).finally(() => pendingByFolder.delete(folder))
    pendingByFolder.set(folder, pending)
    return pending
  }
}
