import type { Call } from '@farperch/protocol'

import type { ActivityStore } from '../../stores/activityStore'

export function createFileSearch(call: Call, activityStore: ActivityStore) {
  const editCountsAtLastFind = new Map<string, number | undefined>()

  /** After an agent's edit the bridge lists the files again, so a new one is found at once. */
  function findNames(path: string, query: string) {
    const editCount = activityStore.getState().editCounts[path]
    const relist = editCount !== editCountsAtLastFind.get(path)
    editCountsAtLastFind.set(path, editCount)

    return call('fs.find', { path, query, relist })
  }

  return {
    findNames,
    findText: (path: string, query: string) => call('fs.search', { path, query }),
  }
}
