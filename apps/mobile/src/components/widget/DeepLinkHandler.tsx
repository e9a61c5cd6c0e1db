import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native'
import { use, useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'

import { useApp } from '../../hooks/common/useApp'
import { useShowTab } from '../../hooks/common/useShowTab'
import type { Destination } from '../../stores/deepLinkStore'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

/** A component that mounts with the navigator runs its effects before navigation is ready. */
function useIsNavigationReady(): boolean {
  const container = use(NavigationContainerRefContext)
  const [isReady, setIsReady] = useState(() => container?.isReady() ?? false)

  useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container])
  return isReady
}

/** Navigates to a deep link's destination. An external link to a build needs confirmation. */
export function DeepLinkHandler() {
  const { deepLinkStore, deepLinks } = useApp().widget
  const { destination, projectToConfirm } = useStore(deepLinkStore)
  const navigation = useNavigation()
  const isReady = useIsNavigationReady()
  const showTab = useShowTab()

  const goTo = useEffectEvent((target: Destination) => {
    deepLinks.clearDestination()
    switch (target.screen) {
      case 'Chat':
        return showTab('Chat')
      case 'Project':
        // The tab stays as it is. If it changed under the new screen, it would get no blur event.
        navigation.navigate('Home', undefined, { pop: true })
        return navigation.navigate('Project', { path: target.path })
      case 'BuildLog':
        return navigation.navigate('BuildLog', { runId: target.runId })
    }
  })

  useEffect(() => {
    if (isReady && destination) goTo(destination)
  }, [isReady, destination])

  if (!projectToConfirm) return null

  return (
    <Sheet title={`Build ${projectToConfirm.name}?`} onClose={deepLinks.dismissConfirmation}>
      <Text tone="secondary">
        A link from outside Farperch asks for this. A build runs the project’s scripts on your Mac.
      </Text>
      <Button
        kind="primary"
        label="Build"
        onPress={() => deepLinks.confirmBuild(projectToConfirm)}
      />
      <Button kind="quiet" label="Cancel" onPress={deepLinks.dismissConfirmation} />
    </Sheet>
  )
}
