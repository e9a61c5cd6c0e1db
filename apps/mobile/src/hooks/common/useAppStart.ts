import { type FarperchError, toFarperchError } from '@farperch/protocol'
import { useEffect, useState } from 'react'

import type { Device } from '../../device/device'
import { type App, createApp } from '../../services/createApp'

interface AppStart {
  app?: App
  error?: FarperchError
  isRetrying?: boolean
}

/** Starts the app's services, and closes them when the root unmounts. */
export function useAppStart(device: Device): AppStart & { retry: () => void } {
  const [attempt, setAttempt] = useState(0)
  const [start, setStart] = useState<AppStart>({})

  useEffect(() => {
    const starting = createApp(device)
    starting.then(
      (app) => setStart({ app }),
      (error: unknown) => setStart({ error: toFarperchError(error) }),
    )

    // Android can unmount the root at any time and keep the process running.
    return () =>
      void starting.then(
        (app) => app.close(),
        () => undefined,
      )
  }, [device, attempt])

  function retry(): void {
    if (start.isRetrying) return

    setStart({ ...start, isRetrying: true })
    setAttempt(attempt + 1)
  }

  return { ...start, retry }
}
