import { microphoneDeniedError, type Dictation } from '@farperch/mobile/src/device/dictation'

import type { StandInContext } from './standInContext'

export const SPOKEN_SENTENCE = 'Explain how the next tide is found'
export const WORD_MS = 300

/** Uses no microphone, and always recognises the same sentence, word by word. */
export function createStandInDictation({ conditions }: StandInContext): Dictation {
  return {
    async listen(onWords, signal) {
      if (conditions.getState().isMicrophoneDenied) throw microphoneDeniedError()

      const heard: string[] = []
      for (const word of SPOKEN_SENTENCE.split(' ')) {
        await new Promise<void>((resolve) => setTimeout(resolve, WORD_MS))
        if (signal.aborted) return

        heard.push(word)
        onWords(heard.join(' '))
      }
    },
  }
}
