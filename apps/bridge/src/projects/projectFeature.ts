import { realpath } from 'node:fs/promises'

import type { projectCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'
import { createNameSearch } from '../search/nameSearch'
import { createRipgrep } from '../search/ripgrep'
import { createTextSearch } from '../search/textSearch'
import { checkRoots, reportRoots } from './checkRoots'
import { findProjects } from './findProjects'
import { createFolderPager } from './folderPages'

export function createProjectFeature(context: FeatureContext): Feature<typeof projectCalls> {
  const { host, roots, processes } = context
  const ripgrep = createRipgrep(processes, roots)

  return {
    handlers: {
      'project.list': () => findProjects(roots.folders, host.homeFolder),
      'project.roots': async () => ({
        homeFolder: await realpath(host.homeFolder),
        roots: await checkRoots(roots.folders),
      }),
      'fs.list': createFolderPager(roots),
      'fs.find': createNameSearch(roots, ripgrep),
      'fs.search': createTextSearch(roots, ripgrep),
    },
    report: () => reportRoots(roots.folders),
  }
}
