import { chatOn } from '../../../../../test/support/chatApp'
import { countRows, exchange, startTurn } from '../../../../../test/support/chatHistory'
import { refuseWrites } from '../../../../../test/support/fullDisk'
import { startPairedApp } from '../../../../../test/support/testApp'
import { createTravelBridge } from '../../../../../test/support/testMacs'
import { until } from '../../../../../test/support/until'

async function startWithSession(begin = exchange) {
  const paired = await startPairedApp()
  const { id: sessionId } = await begin(paired, 'Sort the tides')
  return { ...paired, sessionId }
}

async function startWithSessionOnOtherMac() {
  const started = await startWithSession()
  const travelMac = createTravelBridge()
  started.network.bridges.push(travelMac)

  const { pairing } = started.app
  await pairing.pair(pairing.readCode(travelMac.invite()))
  return started
}

const untilForgotten = (bridge) => until(() => bridge.received('agent.forget')[0])

describe('deleting a session', () => {
  test.each(['messages', 'parts', 'drafts'])('removes its %s', async (table) => {
    const { mac, phone, sessionId } = await startWithSession()
    await mac.composer.drafts.change(sessionId, { text: 'and then' })

    await mac.history.removeSessions([sessionId])

    expect(countRows({ phone }, table)).toBe(0)
  })

  test('removes the folder of its images', async () => {
    const { mac, phone, sessionId } = await startWithSession()
    const remove = jest.spyOn(phone.device.files, 'remove')

    await mac.history.removeSessions([sessionId])

    expect(remove).toHaveBeenCalledWith(`${mac.macId}/${sessionId}`)
  })

  test('has the bridge forget it', async () => {
    const { mac, bridge, sessionId } = await startWithSession()

    await mac.history.removeSessions([sessionId])

    expect(await untilForgotten(bridge)).toEqual({ sessionId })
  })

  test('offline tells the bridge at the next connection', async () => {
    const { app, mac, bridge, sessionId } = await startWithSession()
    app.settings.change({ autoReconnect: false })
    bridge.drop()
    await until(() => !mac.connection.isConnected())
    await mac.history.removeSessions([sessionId])

    mac.connection.tryNow()

    expect(await untilForgotten(bridge)).toEqual({ sessionId })
  })

  test('in mid-reply leaves nothing at work', async () => {
    const { mac, sessionId } = await startWithSession(startTurn)

    await mac.history.removeSessions([sessionId])

    expect(mac.chat.activityStore.getState().bySession).toEqual({})
  })

  test('that is current puts an empty chat in its place', async () => {
    const { mac, sessionId } = await startWithSession()

    await mac.history.removeSessions([sessionId])

    expect(mac.sessions.store.getState().current).toMatchObject({
      title: 'New chat',
      isEmpty: true,
    })
  })

  test('leaves the others', async () => {
    const started = await startWithSession()
    await started.mac.sessions.startNew()
    await exchange(started, 'Keep me')

    await started.mac.history.removeSessions([started.sessionId])

    expect(started.mac.sessions.store.getState().sessions).toMatchObject([{ title: 'Keep me' }])
  })
})

describe('a deletion that fails', () => {
  async function failToDelete({ mac, phone, sessionId }) {
    const allowWrites = refuseWrites(phone, 'DELETE ON sessions')
    await expect(mac.history.removeSessions([sessionId])).rejects.toThrow('Free some space')
    allowWrites()
  }

  test('keeps the draft', async () => {
    const started = await startWithSession()
    const { mac, sessionId } = started
    await mac.composer.drafts.change(sessionId, { text: 'and then' })

    await failToDelete(started)

    expect(mac.composer.drafts.read(sessionId).text).toBe('and then')
  })

  test('in mid-reply still lets that reply end', async () => {
    const started = await startWithSession(startTurn)
    await failToDelete(started)
    started.bridge.agent.finish()

    await started.mac.sessions.open(started.sessionId)

    expect(await chatOn(started.mac).reply('complete')).toMatchObject({ isSettled: true })
  })
})

describe('clearing the history', () => {
  test('deletes the chats of a Mac that is not open', async () => {
    const { app, phone } = await startWithSessionOnOtherMac()

    await app.historyEraser.eraseAll()

    expect(countRows({ phone }, 'messages')).toBe(0)
  })

  test('tells that Mac’s bridge when it is next opened', async () => {
    const { app, mac, bridge, sessionId } = await startWithSessionOnOtherMac()
    await app.historyEraser.eraseAll()

    await app.activeMac.switchTo(mac.macId)

    expect(await untilForgotten(bridge)).toEqual({ sessionId })
  })
})
