import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startReview() {
  const { mac, bridge } = await startPairedApp()
  const listTexts = () => mac.review.store.getState().comments.map(({ text }) => text)

  async function comment(text, projectPath = TIDES.path) {
    const place = { path: `${projectPath}/Tide.swift`, line: 1, isRemoved: false, code: 'ebb' }
    mac.review.begin(projectPath, place)
    await mac.review.write(mac.review.store.getState().comments.at(-1), text)
  }
  return { mac, bridge, comment, listTexts }
}

test('an empty comment is removed when another is started', async () => {
  const { comment, listTexts } = await startReview()
  await comment(' ')

  await comment('Too soon')

  expect(listTexts()).toEqual(['Too soon'])
})

test('sending takes only that project’s comments', async () => {
  const { mac, comment, listTexts } = await startReview()
  await comment('For Tides')
  await comment('For Logbook', '/Logbook')

  await mac.review.send(TIDES.path)

  expect(listTexts()).toEqual(['For Logbook'])
})

test('comments that cannot be sent are kept', async () => {
  const { mac, bridge, comment, listTexts } = await startReview()
  await comment('Too soon')
  bridge.addresses.length = 0
  bridge.drop()
  await until(() => !mac.connection.isConnected())

  await expect(mac.review.send(TIDES.path)).rejects.toMatchObject({ code: 'offline' })
  expect(listTexts()).toEqual(['Too soon'])
})

test('comments too long for one prompt are refused', async () => {
  const { mac, comment } = await startReview()
  await comment('x'.repeat(20_000))

  await expect(mac.review.send(TIDES.path)).rejects.toThrow('too long for one prompt')
})

test('an emoji in a comment counts as one character', async () => {
  const { mac, bridge, comment } = await startReview()
  await comment('🌊'.repeat(15_000))

  await mac.review.send(TIDES.path)

  const { text } = await until(() => bridge.received('agent.send')[0])
  expect(text).toContain('🌊'.repeat(15_000))
})
