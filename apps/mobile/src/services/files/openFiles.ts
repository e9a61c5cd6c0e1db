import { createTreePlaceTable } from '../../db/treePlaceTable'
import type { ActivityStore } from '../../stores/activityStore'
import { createTreeStore } from '../../stores/treeStore'
import type { MacContext } from '../contexts'
import { createFileSearch } from './fileSearch'
import { createFileTree } from './fileTree'
import { createFolderLoader } from './folderLoader'
import { createTreePlaces } from './treePlaces'

interface Dependencies extends MacContext {
  activityStore: ActivityStore
}

export async function openFiles(dependencies: Dependencies) {
  const { database, macId, connection, activityStore, runInBackground, onClose } = dependencies
  const treePlaceTable = createTreePlaceTable(database, macId)
  const treeStore = createTreeStore(await treePlaceTable.readAll())
  const places = createTreePlaces({ treePlaceTable, treeStore, runInBackground })
  const loadFolder = createFolderLoader(connection.call, treeStore)
  onClose(places.close)

  return {
    treeStore,
    fileTree: createFileTree({ ...dependencies, treeStore, places, loadFolder }),
    fileSearch: createFileSearch(connection.call, activityStore),
  }
}
