import type { ActivityStore } from '../../stores/activityStore'
import type { ConnectionStore } from '../../stores/connectionStore'
import type { TreeStore } from '../../stores/treeStore'
import type { LoadFolder } from './folderLoader'
import type { TreePlaces } from './treePlaces'

interface Dependencies {
  treeStore: TreeStore
  activityStore: ActivityStore
  connectionStore: ConnectionStore
  places: TreePlaces
  loadFolder: LoadFolder
}

export function createFileTree(dependencies: Dependencies) {
  const { treeStore, activityStore, connectionStore, places, loadFolder } = dependencies

  /** Loads the folder, and every open folder that shows under it. */
  async function refresh(projectPath: string, folder = projectPath): Promise<void> {
    await loadFolder(folder)

    const { openFolders } = places.read(projectPath)
    const openChildren = (treeStore.getState().listings[folder]?.entries ?? [])
      .filter(({ kind }) => kind === 'folder')
      .map(({ name }) => `${folder}/${name}`)
      .filter((child) => openFolders.includes(child))
    await Promise.all(openChildren.map((child) => refresh(projectPath, child)))
  }

  async function toggle(projectPath: string, folder: string): Promise<void> {
    const openFolders = new Set(places.read(projectPath).openFolders)
    const wasOpen = openFolders.delete(folder)
    if (!wasOpen) openFolders.add(folder)

    places.change(projectPath, { openFolders: [...openFolders] })
    if (!wasOpen) await refresh(projectPath, folder)
  }

  /** Refreshes on each connect and on an agent's edits, until the function that it gives is called. */
  function keepFresh(projectPath: string): () => void {
    const stopWatchingEdits = activityStore.subscribe(({ editCounts }, before) => {
      if (editCounts[projectPath] !== before.editCounts[projectPath]) void refresh(projectPath)
    })
    const stopWatchingLink = connectionStore.subscribe(({ status }, before) => {
      if (status === 'connected' && before.status !== 'connected') void refresh(projectPath)
    })

    return () => {
      stopWatchingEdits()
      stopWatchingLink()
    }
  }

  return {
    refresh,
    toggle,
    keepFresh,
    readTopPath: (projectPath: string) => places.read(projectPath).topPath,
    rememberTopPath: (projectPath: string, topPath?: string) =>
      places.change(projectPath, { topPath }),
  }
}
