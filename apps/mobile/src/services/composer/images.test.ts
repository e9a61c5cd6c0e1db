import { randomBytes } from 'node:crypto'

import { FarperchError, MAX_IMAGE_BYTES } from '@farperch/protocol'

import { createTestAgent } from '../../../../../test/support/createTestAgent'
import { openNodeSocket } from '../../../../../test/support/nodeSocket'
import { startApp } from '../../../../../test/support/testApp'
import { startTestBridge } from '../../../../../test/support/testBridge'
import { driveComposer, makePhoto, startComposer } from '../../../../../test/support/testComposer'
import { createTestPhone } from '../../../../../test/support/testPhone'
import { until } from '../../../../../test/support/until'

const FOUR_PIECES = randomBytes(4 * 64 * 1024)
const OVERSIZED = { ...makePhoto('Panorama.jpg'), bytes: MAX_IMAGE_BYTES + 1 }
const BROKEN = { ...makePhoto('Notes.jpg'), uri: 'data:text/plain,notes' }

async function startWithLargeImage() {
  const composer = await startComposer()
  await composer.type('what is this?')
  await composer.attach(makePhoto('chart.jpg', FOUR_PIECES))

  const turn = () => composer.mac.chat.transcriptStore.getState().turns[0]
  return {
    ...composer,
    turn,
    untilReplyIs: (status) => until(() => turn().reply.status === status),
  }
}

async function startWithRealBridge() {
  const agent = createTestAgent()
  const { bridge } = await startTestBridge({ programs: { 'claude-agent-acp': agent.program } })
  const phone = await createTestPhone(openNodeSocket)
  const { mac, pair } = await startApp(phone)
  await pair(bridge.invite().pairingString)
  return { agent, ...driveComposer(mac(), phone) }
}

describe.each([
  ['an oversized image', OVERSIZED, 'Panorama.jpg is over the limit of 10 MB.'],
  ['a broken image', BROKEN, 'Notes.jpg couldn’t be read as an image.'],
])('%s', (_name, photo, refusal) => {
  test('is refused by name', async () => {
    const { attach } = await startComposer()

    expect(await attach(photo)).toEqual([refusal])
  })

  test('leaves the images picked with it', async () => {
    const { attach, draft } = await startComposer()

    await attach(makePhoto('before.jpg'), photo, makePhoto('after.jpg'))

    expect(draft().images).toHaveLength(2)
  })
})

test('a full phone is not mistaken for a broken image', async () => {
  const { phone, attach } = await startComposer()
  phone.device.photos.saveAsJpeg = () => Promise.reject(new Error('ENOSPC'))

  expect(await attach(makePhoto('chart.jpg'))).toEqual([
    'chart.jpg couldn’t be saved. Check that this phone has free space.',
  ])
})

test('of five images picked at once, four are kept', async () => {
  const { attach, listFiles } = await startComposer()

  await attach(...['a', 'b', 'c', 'd', 'e'].map((name) => makePhoto(name)))

  expect(listFiles()).toHaveLength(4)
})

test('removing an image deletes its file', async () => {
  const { mac, session, draft, listFiles } = await startWithLargeImage()

  await mac.composer.draftImages.remove(session().id, draft().images[0])

  expect(listFiles()).toEqual([])
})

test('an image for a session that has gone leaves no file', async () => {
  const { mac, session, listFiles } = await startComposer()
  const abandonedId = session().id
  await mac.sessions.startNew()

  await mac.composer.draftImages.attach(abandonedId, 'library')

  expect(listFiles()).toEqual([])
})

test('progress rises piece by piece, and is then cleared', async () => {
  const { mac, bridge, send } = await startWithLargeImage()
  const shares = []
  mac.composer.uploadStore.subscribe((uploads) => shares.push(Object.values(uploads)[0]))

  await send()
  await until(() => bridge.received('agent.send')[0])

  expect(shares).toEqual([0, 0.25, 0.5, 0.75, undefined])
})

test('Stop during an upload sends nothing more', async () => {
  const { mac, bridge, session, send, untilReplyIs } = await startWithLargeImage()
  bridge.handlers['agent.upload'] = () => mac.chat.turns.stop(session().id).then(() => ({}))

  await send()
  await untilReplyIs('stopped')

  expect(bridge.received('agent.upload')).toHaveLength(1)
  expect(bridge.received('agent.send')).toEqual([])
})

test('a mode picked during an upload goes with the prompt', async () => {
  const { mac, bridge, send } = await startWithLargeImage()
  const pickPlan = () => mac.composer.chatOptions.choose('mode', { id: 'plan', label: 'Plan' })
  bridge.handlers['agent.upload'] = () => pickPlan().then(() => ({}))

  await send()

  expect(await until(() => bridge.received('agent.send')[0])).toMatchObject({ modeId: 'plan' })
})

test('Retry after a failed upload sends the same text and image', async () => {
  const { mac, bridge, draft, send, turn, untilReplyIs } = await startWithLargeImage()
  const imageIds = [draft().images[0].id]
  const diskFull = new FarperchError('unavailable', 'The Mac’s disk is full.')
  bridge.handlers['agent.upload'] = jest.fn().mockResolvedValue({}).mockRejectedValueOnce(diskFull)
  await send()
  await untilReplyIs('failed')

  await mac.chat.turns.retry(turn().id)

  const sent = await until(() => bridge.received('agent.send')[0])
  expect(sent).toMatchObject({ text: 'what is this?', imageIds })
})

test('a picked image’s bytes reach an agent through the real bridge', async () => {
  const { agent, attach, send } = await startWithRealBridge()
  const content = randomBytes(200_001)
  await attach(makePhoto('chart.jpg', content))

  await send()

  const { params } = await until(() => agent.received('session/prompt')[0])
  expect(params.prompt).toEqual([
    { type: 'image', mimeType: 'image/jpeg', data: content.toString('base64') },
  ])
})

describe('the Mac’s screen', () => {
  async function attachScreen(...missingPermissions) {
    const { mac, bridge } = await startComposer()
    const { id } = mac.sessions.store.getState().current
    bridge.mirror.missingPermissions.push(...missingPermissions)

    const rejections = await mac.composer.draftImages.attach(id, 'screen')
    return { rejections, images: mac.composer.drafts.read(id).images }
  }

  test('joins the draft', async () => {
    expect((await attachScreen()).images).toMatchObject([{ width: 1280, height: 800, bytes: 7 }])
  })

  test('says which permission the Mac lacks', async () => {
    const { rejections } = await attachScreen('screenRecording')

    expect(rejections).toEqual([expect.stringContaining('Grant Screen Recording')])
  })
})
