import { once } from 'node:events'

import { startComposer } from '../../../../../test/support/testComposer'

async function startDictating() {
  const composer = await startComposer()
  const listen = jest.fn((_onWords, signal) => once(signal, 'abort'))
  composer.phone.device.dictation.listen = listen
  await composer.type('Hello.')

  void composer.mac.composer.dictation.listen(composer.session().id)
  const [hear, signal] = listen.mock.lastCall
  hear('Explain how')
  return { ...composer, hear, isListening: () => !signal.aborted }
}

test('revised words replace the spoken ones, and leave the typed ones', async () => {
  const { hear, draft } = await startDictating()

  hear('Explain housing')

  expect(draft().text).toBe('Hello. Explain housing')
})

test('dictated text does not end the listening', async () => {
  const { isListening } = await startDictating()

  expect(isListening()).toBe(true)
})

test('an edit ends the listening, so that no words overwrite it', async () => {
  const { type, isListening } = await startDictating()

  await type('Hello. Explain why')

  expect(isListening()).toBe(false)
})

test('opening another chat ends the listening', async () => {
  const { mac, isListening } = await startDictating()

  await mac.sessions.startNew()

  expect(isListening()).toBe(false)
})
