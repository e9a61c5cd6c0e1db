import { realpath } from 'node:fs/promises'

import type { projectCalls } from '@farperch/protocol'

import type { Feature } from '../feature'
import { createNameSearch } from '../search/nameSearch'
import { createRipgrep } from '../search/ripgrep'
import { createTextSearch } from '../search/textSearch'
import type { Processes } from '../system/processes'
import type { Roots } from '../system/roots'
import { checkRoots, reportRoots } from './checkRoots'
import { findProjects } from './findProjects'
import { createFolderPager } from './folderPages'

interface Dependencies {
  homeFolder: string
  roots: Roots
  processes: Processes
}

export function createProjectFeature({
  homeFolder,
  roots,
  processes,
}: Dependencies): Feature<typeof projectCalls> {
  const ripgrep = createRipgrep(processes, roots)

  return {
    handlers: {
      'project.list': () => findProjects(roots.folders, homeFolder),
      'project.roots': async () => ({
        homeFolder: await realpath(homeFolder),
        roots: await checkRoots(roots.folders),
      }),
      'fs.list': createFolderPager(roots),
      'fs.find': createNameSearch(roots, ripgrep),
      'fs.search': createTextSearch(roots, ripgrep),
    },
    report: () => reportRoots(roots.folders),
  }
}
