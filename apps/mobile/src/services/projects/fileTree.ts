import { createTreePlaceTable, type SavedTree } from '../../db/treePlaceTable'
import type { Database } from '../../device/database'
import { createTreeStore } from '../../stores/treeStore'
import { createAutosave } from '../common/autosave'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'

interface Dependencies {
  database: Database
  macId: string
  runInBackground: RunInBackground
  onClose: OnClose
}

/** Remembers each project's open folders, and the row at the top of its tree. */
export async function createFileTree({ database, macId, runInBackground, onClose }: Dependencies) {
  const table = createTreePlaceTable(database, macId)
  const store = createTreeStore(await table.readAll())
  const unsaved = new Map<string, SavedTree>()
  const autosave = createAutosave(saveUnsaved, runInBackground)

  const read = (projectPath: string): SavedTree =>
    store.getState()[projectPath] ?? { openFolders: [] }

  function change(projectPath: string, changes: Partial<SavedTree>): void {
    const tree = { ...read(projectPath), ...changes }
    store.setState({ [projectPath]: tree })

    unsaved.set(projectPath, tree)
    autosave.saveSoon()
  }

  async function saveUnsaved(): Promise<void> {
    for (const [projectPath, tree] of unsaved) {
      await table.save(projectPath, tree)
      if (unsaved.get(projectPath) === tree) unsaved.delete(projectPath)
    }
  }

  function toggle(projectPath: string, folder: string): void {
    const openFolders = new Set(read(projectPath).openFolders)
    const wasOpen = openFolders.delete(folder)
    if (!wasOpen) openFolders.add(folder)

    change(projectPath, { openFolders: [...openFolders] })
  }

  onClose(autosave.close)
  return {
    store,
    toggle,
    readTopPath: (projectPath: string) => read(projectPath).topPath,
    rememberTopPath: (projectPath: string, topPath?: string) => change(projectPath, { topPath }),
  }
}
