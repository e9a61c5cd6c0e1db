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
 * Wraps a tap handler, ignoring calls while it runs so that a double tap acts once. Errors show as
 * a toast unless `showsOwnError` is set, which a sheet needs because it covers the toast.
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
