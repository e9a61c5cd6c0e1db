import type { TreePlace, TreePlaceTable } from '../../db/treePlaceTable'
import type { TreeStore } from '../../stores/treeStore'
import type { RunInBackground } from '../toasts'

/** Scrolling moves the place many times a second. */
const SAVE_DELAY_MS = 300

interface Dependencies {
  treePlaceTable: TreePlaceTable
  treeStore: TreeStore
  runInBackground: RunInBackground
}

export type TreePlaces = ReturnType<typeof createTreePlaces>

export function createTreePlaces({ treePlaceTable, treeStore, runInBackground }: Dependencies) {
  const unsavedPaths = new Set<string>()
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  const read = (projectPath: string): TreePlace =>
    treeStore.getState().places[projectPath] ?? { openFolders: [] }

  function change(projectPath: string, changes: Partial<TreePlace>): void {
    const place = { ...read(projectPath), ...changes }
    treeStore.setState(({ places }) => ({ places: { ...places, [projectPath]: place } }))

    unsavedPaths.add(projectPath)
    clearTimeout(saveTimer)
    saveTimer = setTimeout(() => runInBackground(saveNow()), SAVE_DELAY_MS)
  }

  async function saveNow(): Promise<void> {
    const saves = [...unsavedPaths].map((path) => treePlaceTable.save(path, read(path)))
    unsavedPaths.clear()
    clearTimeout(saveTimer)
    await Promise.all(saves)
  }

  return { read, change, saveNow }
}
