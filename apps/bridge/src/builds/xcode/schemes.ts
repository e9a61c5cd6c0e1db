import { FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import { ADVICE } from './advice'
import type { Buildable } from './buildable'
import { parseToolJson } from './toolJson'
import type { XcodeTools } from './tools'

const containerSchema = v.optional(v.object({ schemes: v.optional(v.array(v.string())) }))
const listSchema = v.object({ project: containerSchema, workspace: containerSchema })

/** A package answers as a workspace. */
export function parseSchemes(output: string): string[] {
  const { project, workspace } = parseToolJson(listSchema, output)
  return [...new Set((workspace ?? project)?.schemes)]
}

/** Listing can take 20 s, so whoever asks meanwhile shares the answer. */
export function createSchemeLister(tools: XcodeTools) {
  const pendingByFolder = new Map<string, Promise<string[]>>()

  async function list({ folder, args }: Buildable): Promise<string[]> {
    const output = await tools.ask('xcodebuild', ['-list', '-json', ...args], { cwd: folder })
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
