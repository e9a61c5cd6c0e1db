import type { TreePlace, TreePlaceTable } from '../../db/treePlaceTable'
import type { TreeStore } from '../../stores/treeStore'
import { createAutosave } from '../autosave'
import type { RunInBackground } from '../toasts'

interface Dependencies {
  treePlaceTable: TreePlaceTable
  treeStore: TreeStore
  runInBackground: RunInBackground
}

export type TreePlaces = ReturnType<typeof createTreePlaces>

export function createTreePlaces({ treePlaceTable, treeStore, runInBackground }: Dependencies) {
  const unsaved = new Map<string, TreePlace>()
  const autosave = createAutosave(saveUnsaved, runInBackground)

  const read = (projectPath: string): TreePlace =>
    treeStore.getState().places[projectPath] ?? { openFolders: [] }

  function change(projectPath: string, changes: Partial<TreePlace>): void {
    const place = { ...read(projectPath), ...changes }
    treeStore.setState(({ places }) => ({ places: { ...places, [projectPath]: place } }))

    unsaved.set(projectPath, place)
    autosave.saveSoon()
  }

  async function saveUnsaved(): Promise<void> {
    for (const [projectPath, place] of unsaved) {
      await treePlaceTable.save(projectPath, place)
      if (unsaved.get(projectPath) === place) unsaved.delete(projectPath)
    }
  }

  return { read, change, close: autosave.close }
}
