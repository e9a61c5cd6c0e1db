import { createTreePlaceTable } from '../../db/treePlaceTable'
import type { ActivityStore } from '../../stores/activityStore'
import { createTreeStore } from '../../stores/treeStore'
import type { MacContext } from '../contexts'
import { createFileSearch } from './fileSearch'
import { createFileTree } from './fileTree'
import { createFolderLoader } from './folderLoader'
import { createTreePlaces } from './treePlaces'

export async function openFiles(context: MacContext & { activityStore: ActivityStore }) {
  const { database, macId, connection, activityStore, runInBackground, onClose } = context
  const treePlaceTable = createTreePlaceTable(database, macId)
  const treeStore = createTreeStore(await treePlaceTable.readAll())
  const places = createTreePlaces({ treePlaceTable, treeStore, runInBackground })
  const loadFolder = createFolderLoader(connection.call, treeStore)
  onClose(places.close)

  return {
    treeStore,
    fileTree: createFileTree({ ...context, treeStore, places, loadFolder }),
    fileSearch: createFileSearch(connection.call, activityStore),
  }
}
