import { useCallback, useEffect, useRef } from 'react'

import type { Device } from '../device/device'
import { type App, createApp } from '../services/createApp'
import { type Loaded, useLoad } from './useLoad'

async function closeOnceStarted(starting: Promise<App> | undefined): Promise<void> {
  const app = await starting?.catch(() => undefined)
  await app?.close()
}

export function useAppStart(device: Device): Loaded<App> {
  const starting = useRef<Promise<App>>(undefined)

  const start = useCallback(() => {
    starting.current = createApp(device)
    return starting.current
  }, [device])

  // Android can unmount the root at any moment in a process that lives on.
  useEffect(() => () => void closeOnceStarted(starting.current), [start])

  return useLoad(start)
}
