import { useStore } from 'zustand'

import { isSendingFrames } from '../../stores/mirrorStore'
import { useAction } from '../common/useAction'
import { useMac } from '../common/useMac'
import { useShowTab } from '../common/useShowTab'

/** Attaches the visible region to the project's chat, or the current chat, and opens that chat. */
export function useShowAgent(projectPath?: string) {
  const { mirror, sessions, composer } = useMac()
  const showTab = useShowTab()
  const isReady = useStore(mirror.store, ({ feed }) => isSendingFrames(feed))

  const action = useAction(async () => {
    const { source } = mirror.store.getState()
    const region = mirror.viewport.findVisibleRegion()

    const openSession = () => sessions.store.getState().current
    const isOtherProject = projectPath && projectPath !== sessions.projectPathOf(openSession())
    if (isOtherProject) await sessions.openLatestIn(projectPath)

    await composer.draftImages.attachScreen(openSession().id, { source, region })
    showTab('Chat')
  })

  return { ...action, isReady }
}
