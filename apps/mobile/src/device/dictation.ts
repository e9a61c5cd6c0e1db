import { FarperchError } from '@farperch/protocol'

/** Speech recognition that runs on the phone itself, or not at all. */
export interface Dictation {
  /**
   * Listens until silence or an abort. `onTranscript` gets the whole transcript each time, because
   * later speech revises it. Rejects with `permission_missing` or `unavailable`.
   */
  listen: (onTranscript: (transcript: string) => void, signal: AbortSignal) => Promise<void>
}

export const microphoneDeniedError = () =>
  new FarperchError(
    'permission_missing',
    'Allow Farperch to use the microphone and speech recognition in Settings. Your voice never leaves this phone.',
  )
