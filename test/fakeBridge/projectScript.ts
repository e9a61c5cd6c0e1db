import { randomUUID } from 'node:crypto'
import { realpathSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createReplyImages } from '@farperch/bridge/src/agents/replyImages'
import { createFileFeature } from '@farperch/bridge/src/files/fileFeature'
import { createProjectFeature } from '@farperch/bridge/src/projects/projectFeature'
import { createProcesses } from '@farperch/bridge/src/system/processes'
import { createRoots } from '@farperch/bridge/src/system/roots'
import type { FoundProject, SharedRoot } from '@farperch/protocol'

import { afterTest } from '../support/afterTest'
import { type FileTree, writeFiles } from '../support/tempFolder'
import { trackCalls } from './realHandlers'

const HOME = join(realpathSync(tmpdir()), `farperch-mac-${randomUUID()}`)
const ROOT = join(HOME, 'Developer')

export const TIDES: FoundProject = { path: join(ROOT, 'Tides'), name: 'Tides', kind: 'workspace' }

const TIDES_FILES = {
  'Sources/main.swift': 'import Foundation\n\nprint(table.title)\n',
  'Sources/TideTable.swift': 'struct TideTable {\n  let station: Station\n}\n',
  'README.md': '# Tides\n',
}

/**
 * Scripts the project list, which a test may mutate. Files and search use the bridge's real
 * handlers, on a temporary folder.
 */
export function createProjectScript() {
  const found = [TIDES]
  const sharedRoots: SharedRoot[] = [{ path: ROOT }]
  writeFiles(TIDES.path, TIDES_FILES)
  afterTest(() => rmSync(HOME, { recursive: true, force: true }))

  const roots = createRoots([ROOT])
  const imagePath = (sessionId: string, imageId: string) => join(HOME, sessionId, imageId)
  const images = createReplyImages({ roots, sessionFolders: { imagePath } })
  const handlers = {
    ...trackCalls({ 'agent.image': images.read }),
    ...trackCalls(createFileFeature({ roots }).handlers),
    ...trackCalls(
      createProjectFeature({ homeFolder: HOME, roots, processes: createProcesses() }).handlers,
    ),
    'project.list': () => found,
    'project.roots': () => ({ homeFolder: HOME, roots: sharedRoots }),
  }

  return {
    handlers,
    found,
    roots: sharedRoots,
    writeFiles: (files: FileTree) => writeFiles(TIDES.path, files),
  }
}
