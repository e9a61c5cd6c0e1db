import { type FarperchError, toFarperchError } from '@farperch/protocol'
import { useRef, useState } from 'react'

import { useApp } from './useApp'

export interface Action<Inputs extends unknown[]> {
  run: (...inputs: Inputs) => void
  isRunning: boolean
  error?: FarperchError
  clearError: () => void
}

/**
 * Runs a tap's work, one at a time, so a double tap acts once. A failure shows as a toast, unless
 * the caller shows `error` in place. A sheet must, because it covers the toast.
 */
export function useAction<Inputs extends unknown[] = []>(
  work: (...inputs: Inputs) => unknown,
  { showsOwnError = false } = {},
): Action<Inputs> {
  const { toasts } = useApp()
  const [state, setState] = useState<{ isRunning: boolean; error?: FarperchError }>({
    isRunning: false,
  })
  const isBusy = useRef(false)

  async function run(inputs: Inputs): Promise<void> {
    if (isBusy.current) return

    isBusy.current = true
    setState({ isRunning: true })
    try {
      await work(...inputs)
      setState({ isRunning: false })
    } catch (thrown) {
      const error = toFarperchError(thrown)
      setState({ isRunning: false, error })
      if (!showsOwnError) toasts.showFailure(error)
    }
    isBusy.current = false
  }

  return {
    ...state,
    run: (...inputs) => void run(inputs),
    clearError: () => setState(({ isRunning }) => ({ isRunning })),
  }
}
