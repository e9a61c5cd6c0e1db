import { FarperchError } from '@farperch/protocol'

/** Speech recognition that runs on the phone itself, or not at all. */
export interface Dictation {
  /**
   * Listens until the speaker falls silent or the signal aborts. `onWords` gets all that has been
   * heard so far, since later speech revises earlier words. Fails with `permission_missing` or
   * `unavailable`.
   */
  listen: (onWords: (words: string) => void, signal: AbortSignal) => Promise<void>
}

export const deniedMicrophone = () =>
  new FarperchError(
    'permission_missing',
    'Allow Farperch to use the microphone and speech recognition in Settings. Your voice never leaves this phone.',
  )
