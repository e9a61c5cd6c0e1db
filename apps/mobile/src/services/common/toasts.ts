import { hasCode, toFarperchError } from '@farperch/protocol'

import { createToastStore } from '../../stores/toastStore'

/** Handles a promise that nothing awaits. Any error but `offline` is shown as a toast. */
export type RunInBackground = (work: Promise<unknown>) => void

export type Toasts = ReturnType<typeof createToasts>

export function createToasts() {
  const toastStore = createToastStore()

  function showFailure(error: unknown): void {
    toastStore.setState({ toast: { text: toFarperchError(error).message, isFailure: true } })
  }

  const runInBackground: RunInBackground = (work) => {
    work.catch((error: unknown) => {
      if (!hasCode(error, 'offline')) showFailure(error)
    })
  }

  return {
    store: toastStore,
    show: (text: string) => toastStore.setState({ toast: { text, isFailure: false } }),
    dismiss: () => toastStore.setState({ toast: undefined }),
    showFailure,
    runInBackground,
  }
}
