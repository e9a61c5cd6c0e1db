import { type FarperchError, toFarperchError } from '@farperch/protocol'
import { useCallback, useEffect, useState } from 'react'

type Outcome<Data> = { status: 'ready'; data: Data } | { status: 'failed'; error: FarperchError }

export type Loaded<Data> = (Outcome<Data> | { status: 'loading' }) & {
  /** Loads again. What is on screen stays until the new answer comes. */
  reload: () => void
  isReloading: boolean
}

/** Loads a screen's data, and again whenever `load` changes, so wrap that in `useCallback`. */
export function useLoad<Data>(load: () => Promise<Data>): Loaded<Data> {
  const [attempt, setAttempt] = useState(0)
  const [latest, setLatest] = useState<{
    load: typeof load
    attempt: number
    outcome: Outcome<Data>
  }>()
  const reload = useCallback(() => setAttempt((count) => count + 1), [])

  useEffect(() => {
    let isStale = false
    function settle(outcome: Outcome<Data>): void {
      if (!isStale) setLatest({ load, attempt, outcome })
    }

    load().then(
      (data) => settle({ status: 'ready', data }),
      (error: unknown) => settle({ status: 'failed', error: toFarperchError(error) }),
    )
    return () => {
      isStale = true
    }
  }, [load, attempt])

  if (latest?.load !== load) return { status: 'loading', reload, isReloading: false }

  return { ...latest.outcome, reload, isReloading: latest.attempt !== attempt }
}
