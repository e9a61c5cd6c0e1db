import type { Device } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import type { DraftStore } from '../../stores/draftStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { RunInBackground } from '../common/toasts'
import { endWithSpace } from './autocomplete'
import type { DraftService } from './draftService'

interface Dependencies {
  device: Device
  draftStore: DraftStore
  sessionStore: SessionStore
  drafts: DraftService
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
}

export function createDictationService(dependencies: Dependencies) {
  const { device, draftStore, sessionStore, drafts, playHaptic, runInBackground } = dependencies
  let listening: AbortController | undefined

  const stop = () => listening?.abort()

  /** Appends speech to the draft as it is recognised. Resolves when listening ends. */
  async function listen(sessionId: string): Promise<void> {
    const typed = drafts.read(sessionId).text
    let text = typed

    function showTranscript(transcript: string): void {
      text = endWithSpace(typed) + transcript
      runInBackground(drafts.change(sessionId, { text }))
    }

    // Further speech would overwrite the user's edit, or go into a draft that is not on screen.
    function stopIfInterrupted(): void {
      const isEdited = drafts.read(sessionId).text !== text
      if (isEdited || sessionStore.getState().current.id !== sessionId) stop()
    }

    listening = new AbortController()
    const unwatchDraft = draftStore.subscribe(stopIfInterrupted)
    const unwatchSession = sessionStore.subscribe(stopIfInterrupted)
    playHaptic('tap')
    try {
      await device.dictation.listen(showTranscript, listening.signal)
    } finally {
      unwatchDraft()
      unwatchSession()
    }
  }

  return { listen, stop }
}
