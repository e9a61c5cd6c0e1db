import { NavigationContainerRefContext } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'

/** For what mounts with the navigator, and so runs its effects before that can navigate. */
export function useIsNavigationReady(): boolean {
  const container = use(NavigationContainerRefContext)
  const [isReady, setIsReady] = useState(() => container?.isReady() ?? false)

  useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container])
  return isReady
}
