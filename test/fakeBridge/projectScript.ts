import type { HandlersFor } from '@farperch/bridge/src/server/handlers'
import {
  FOLDER_PAGE_SIZE,
  type FolderEntry,
  type FoundProject,
  type projectCalls,
  type SharedRoot,
  type TextMatch,
} from '@farperch/protocol'

export const TIDES: FoundProject = {
  path: '/Users/dev/Developer/Tides',
  name: 'Tides',
  kind: 'workspace',
}

const indexIn = (text: string, query: string) => text.toLowerCase().indexOf(query.toLowerCase())

function findMatches(content: string, query: string): TextMatch[] {
  return content.split('\n').flatMap((text, index) => {
    const start = indexIn(text, query)
    return start < 0 ? [] : [{ line: index + 1, text, start, end: start + query.length }]
  })
}

/** A test may change `found`, `roots` and `files` in place. */
export function createProjectScript() {
  const found = [TIDES]
  const roots: SharedRoot[] = [{ path: '/Users/dev/Developer' }]
  const files = new Map([
    [`${TIDES.path}/Sources/main.swift`, 'import Foundation\n\nprint(table.title)\n'],
    [`${TIDES.path}/Sources/TideTable.swift`, 'struct TideTable {\n  let station: Station\n}\n'],
    [`${TIDES.path}/README.md`, '# Tides\n'],
  ])

  const filesUnder = (folder: string) =>
    [...files]
      .filter(([path]) => path.startsWith(`${folder}/`))
      .map(([path, content]) => ({ path, content, relativePath: path.slice(folder.length + 1) }))

  function listFolder(folder: string): FolderEntry[] {
    const entries = new Map<string, FolderEntry>()
    for (const { relativePath, content } of filesUnder(folder)) {
      const [name = '', child] = relativePath.split('/')
      entries.set(name, { name, kind: child ? 'folder' : 'file', size: child ? 0 : content.length })
    }
    return [...entries.values()]
  }

  const handlers: HandlersFor<typeof projectCalls> = {
    'project.list': () => found,
    'project.roots': () => ({ homeFolder: '/Users/dev', roots }),
    'fs.list': ({ path, offset = 0 }) => listFolder(path).slice(offset, offset + FOLDER_PAGE_SIZE),
    'fs.find': ({ path: folder, query }) =>
      filesUnder(folder)
        .filter(({ relativePath }) => indexIn(relativePath, query) >= 0)
        .map(({ path }) => ({ path, indexes: [] })),
    'fs.search': ({ path: folder, query }) => ({
      files: filesUnder(folder)
        .map(({ path, content }) => ({
          path,
          matches: findMatches(content, query),
          hasMore: false,
        }))
        .filter(({ matches }) => matches.length > 0),
    }),
  }

  return { handlers, found, roots, files }
}
