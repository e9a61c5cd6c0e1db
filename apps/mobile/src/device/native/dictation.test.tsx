import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native'

import { afterTest } from '../../../../../test/support/afterTest'
import { until } from '../../../../../test/support/until'
import { dictation } from './dictation'

// The library's own JavaScript runs. Only its native side is replaced.
jest.mock('react-native-voicekit', () => {
  Object.assign(jest.requireActual('react-native').NativeModules, {
    SettingsManager: { getConstants: () => ({ settings: { AppleLanguages: ['de-CH', 'en-CH'] } }) },
    VoiceKit: { startListening: jest.fn(), stopListening: jest.fn() },
    VoiceKitEventEmitter: { addListener: jest.fn(), removeListeners: jest.fn() },
  })
  return jest.requireActual('react-native-voicekit')
})

const recogniser = NativeModules.VoiceKit
const report = (event, data) => DeviceEventEmitter.emit(`RNVoiceKit.${event}`, data)
const listenToNothing = () => dictation.listen(jest.fn(), new AbortController().signal)

async function startListening() {
  const heard = []
  const controller = new AbortController()
  const ended = dictation.listen((words) => heard.push(words), controller.signal)
  const stop = () => controller.abort()
  afterTest(stop)

  await until(() => recogniser.startListening.mock.calls.length)
  return { heard, ended, stop }
}

test('it asks for the on-device recogniser', async () => {
  await startListening()

  expect(recogniser.startListening.mock.lastCall).toMatchObject([{ useOnDeviceRecognizer: true }])
})

test('iOS listens for the phone’s language, not the app’s', async () => {
  await startListening()

  expect(recogniser.startListening.mock.lastCall).toMatchObject([{ locale: 'de-CH' }])
})

test('a revision replaces the words before it', async () => {
  const { heard } = await startListening()
  report('partial-result', 'one hundred twenty')

  report('partial-result', '120')

  expect(heard.at(-1)).toBe('120')
})

test('a recogniser that restarts after a pause loses nothing', async () => {
  const { heard } = await startListening()
  report('partial-result', 'Sort the tides')
  jest.advanceTimersByTime(2000)

  report('partial-result', 'Then')

  expect(heard.at(-1)).toBe('Sort the tides Then')
})

test('the last partial result is kept when the final one is empty', async () => {
  const { heard, ended } = await startListening()
  report('partial-result', 'Run the tests')

  report('result', '')
  report('listening-state-change', false)
  await ended

  expect(heard).toEqual(['Run the tests'])
})

test('aborting turns the microphone off', async () => {
  const { ended, stop } = await startListening()

  stop()
  await ended

  expect(recogniser.stopListening).toHaveBeenCalled()
})

test('an error while listening is explained', async () => {
  const { ended } = await startListening()

  report('error', { code: 'ERR_UNKNOWN', message: 'Siri and Dictation are disabled' })

  await expect(ended).rejects.toThrow('Check that dictation is on')
})

test.each([
  ['ERR_SPEECH_RECOGNIZER_NOT_AVAILABLE', 'never sends your voice to a server'],
  ['ERR_PERMISSION_DENIED', 'Allow Farperch to use the microphone'],
])('a refusal with %s is explained', async (code, explanation) => {
  recogniser.startListening.mockRejectedValueOnce({ code })

  await expect(listenToNothing()).rejects.toThrow(explanation)
})

test('on Android, a refused microphone is a missing permission', async () => {
  afterTest(jest.replaceProperty(Platform, 'OS', 'android').restore)
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('never_ask_again')

  await expect(listenToNothing()).rejects.toMatchObject({ code: 'permission_missing' })
})
