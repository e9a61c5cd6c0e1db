import { useEffect } from 'react'

import type { Loaded } from './useLoad'
import { useMac } from './useMac'
import { useMacLoad } from './useMacLoad'

/** `useMacLoad` for something in a project. It loads again when an agent edits there. */
export function useProjectLoad<Data>(projectPath: string, load: () => Promise<Data>): Loaded<Data> {
  const { activityStore } = useMac()
  const loaded = useMacLoad(load)
  const { reload } = loaded

  useEffect(
    () =>
      activityStore.subscribe((now, before) => {
        if (now.editCounts[projectPath] !== before.editCounts[projectPath]) reload()
      }),
    [activityStore, projectPath, reload],
  )

  return loaded
}
