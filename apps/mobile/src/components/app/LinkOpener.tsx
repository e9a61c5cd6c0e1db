import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'

import { useApp } from '../../hooks/useApp'
import { useIsNavigationReady } from '../../hooks/useIsNavigationReady'
import { useShowTab } from '../../hooks/useShowTab'
import type { Destination } from '../../stores/linkStore'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

/** Goes where a link leads, and asks before a stranger's link starts a build. */
export function LinkOpener() {
  const { linkStore, appLinks } = useApp()
  const { destination, projectToConfirm } = useStore(linkStore)
  const navigation = useNavigation()
  const isReady = useIsNavigationReady()
  const showTab = useShowTab()

  const goTo = useEffectEvent((place: Destination) => {
    appLinks.markArrived()
    switch (place.screen) {
      case 'Chat':
        return showTab('Chat')
      case 'Project':
        showTab('Projects')
        return navigation.navigate('Project', { path: place.path })
      case 'BuildLog':
        return navigation.navigate('BuildLog', { runId: place.runId })
    }
  })

  useEffect(() => {
    if (isReady && destination) goTo(destination)
  }, [isReady, destination])

  if (!projectToConfirm) return null

  return (
    <Sheet title={`Build ${projectToConfirm.name}?`} onClose={appLinks.stopAsking}>
      <Text tone="secondary">
        A link from outside Farperch asks for this. A build runs the project’s scripts on your Mac.
      </Text>
      <Button
        kind="primary"
        label="Build"
        onPress={() => appLinks.confirmBuild(projectToConfirm)}
      />
      <Button kind="quiet" label="Cancel" onPress={appLinks.stopAsking} />
    </Sheet>
  )
}
