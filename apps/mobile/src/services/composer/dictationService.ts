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

  /** Adds speech to the end of the draft as it comes. Resolves when the listening has ended. */
  async function listen(sessionId: string): Promise<void> {
    const typed = drafts.read(sessionId).text
    let text = typed

    function showWords(words: string): void {
      text = endWithSpace(typed) + words
      runInBackground(drafts.change(sessionId, { text }))
    }

    // The next words would overwrite an edit, or land in a draft that is out of sight.
    function stopIfInterrupted(): void {
      const isEdited = drafts.read(sessionId).text !== text
      if (isEdited || sessionStore.getState().current.id !== sessionId) stop()
    }

    listening = new AbortController()
    const unwatchDraft = draftStore.subscribe(stopIfInterrupted)
    const unwatchSession = sessionStore.subscribe(stopIfInterrupted)
    playHaptic('tap')
    try {
      await device.dictation.listen(showWords, listening.signal)
    } finally {
      unwatchDraft()
      unwatchSession()
    }
  }

  return { listen, stop }
}
