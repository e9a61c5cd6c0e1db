import { FarperchError } from '@farperch/protocol'
import { PermissionsAndroid, Platform, Settings } from 'react-native'
import { VoiceError, VoiceErrorCode, VoiceEvent, VoiceKit, VoiceMode } from 'react-native-voicekit'

import { microphoneDeniedError, type Dictation } from '../dictation'
import { lifecycle } from './lifecycle'

const SILENCE_TIMEOUT_MS = 4000

const PAUSE_MS = 800

const countWords = (text: string) => text.split(' ').length

/**
 * A result usually contains the whole transcript, but some recognisers silently restart after a
 * pause. The returned function detects that, and keeps the earlier phrases.
 */
function createPhraseJoiner(): (result: string) => string {
  const finished: string[] = []
  let latest = ''
  let changedAt = Date.now()

  return (result) => {
    const hasPaused = Date.now() - changedAt >= PAUSE_MS
    const hasHalved = countWords(result) <= countWords(latest) / 2
    if (hasPaused && hasHalved) finished.push(latest)

    if (result !== latest) changedAt = Date.now()
    latest = result
    return [...finished, result].join(' ')
  }
}

function toDictationError({ code }: VoiceError): FarperchError {
  switch (code) {
    case VoiceErrorCode.PERMISSION_DENIED:
    case VoiceErrorCode.PERMISSION_RESTRICTED:
    case VoiceErrorCode.PERMISSION_NOT_DETERMINED:
      return microphoneDeniedError()
    case VoiceErrorCode.SPEECH_RECOGNIZER_NOT_AVAILABLE:
      return new FarperchError(
        'unavailable',
        'This phone can’t recognise your language by itself, and Farperch never sends your voice to a server. Downloading the language in the system’s dictation settings may fix that.',
      )
    default:
      return new FarperchError(
        'unavailable',
        'The phone stopped listening. Check that dictation is on in the system’s settings, and that no other app has the microphone.',
      )
  }
}

/** On Android the library requests the permission but does not wait for the answer. */
async function askForMicrophone(): Promise<void> {
  if (Platform.OS !== 'android') return

  const answer = await PermissionsAndroid.request('android.permission.RECORD_AUDIO')
  if (answer !== 'granted') throw microphoneDeniedError()
}

/** On iOS, `Intl` reports the app's display language, which is always English. */
function readPhoneLanguage(): string {
  const preferred =
    Platform.OS === 'ios' ? (Settings.get('AppleLanguages') as string[] | undefined) : undefined
  return preferred?.[0] ?? Intl.DateTimeFormat().resolvedOptions().locale
}

/** `ended` resolves when listening stops, with the library's error if there was one. */
function watchRecogniser(onTranscript: (transcript: string) => void, signal: AbortSignal) {
  const joinPhrases = createPhraseJoiner()
  let end: (error?: VoiceError) => void
  const ended = new Promise<VoiceError | undefined>((resolve) => (end = resolve))

  function onResult(phrase: string): void {
    if (phrase && !signal.aborted) onTranscript(joinPhrases(phrase))
  }

  function endUnless(isStillOn: boolean): void {
    if (!isStillOn) end()
  }

  const onError = (error: VoiceError) => end(error)

  VoiceKit.addListener(VoiceEvent.PartialResult, onResult)
  VoiceKit.addListener(VoiceEvent.Result, onResult)
  VoiceKit.addListener(VoiceEvent.ListeningStateChange, endUnless)
  VoiceKit.addListener(VoiceEvent.Error, onError)
  const unwatchLifecycle = lifecycle.onChange(endUnless)
  signal.addEventListener('abort', () => end())

  function unwatch(): void {
    VoiceKit.removeListener(VoiceEvent.PartialResult, onResult)
    VoiceKit.removeListener(VoiceEvent.Result, onResult)
    VoiceKit.removeListener(VoiceEvent.ListeningStateChange, endUnless)
    VoiceKit.removeListener(VoiceEvent.Error, onError)
    unwatchLifecycle()
  }

  return { ended, unwatch }
}

/** Our patch makes the library fail wherever it would otherwise send audio to a server. */
export const dictation: Dictation = {
  async listen(onTranscript, signal) {
    await askForMicrophone()
    if (signal.aborted) return

    const { ended, unwatch } = watchRecogniser(onTranscript, signal)
    try {
      await VoiceKit.startListening({
        locale: readPhoneLanguage(),
        mode: VoiceMode.ContinuousAndStop,
        silenceTimeoutMs: SILENCE_TIMEOUT_MS,
        useOnDeviceRecognizer: true,
      })
      const failure = await ended
      if (failure) throw failure
    } catch (error) {
      throw error instanceof VoiceError ? toDictationError(error) : error
    } finally {
      unwatch()
      await VoiceKit.stopListening()
    }
  },
}
