import { FarperchError } from '@farperch/protocol'

import { afterTest } from '../../../../../test/support/afterTest'
import { startApp } from '../../../../../test/support/testApp'
import { startComposer } from '../../../../../test/support/testComposer'
import { until } from '../../../../../test/support/until'
import { nameMode } from './choices'
import { REOPEN_AFTER_MS } from './keepChatReady'

const AUTO = { id: 'auto', label: 'Auto' }

async function startTyping() {
  const composer = await startComposer()
  const { mac, bridge } = composer

  /** Calls arrive in order, so any open has come by the time that a ping is answered. */
  async function countOpens() {
    await mac.connection.call('ping', {})
    return bridge.received('agent.open').length
  }

  function reconnect() {
    const reconnected = new Promise((resolve) => mac.connection.onConnect(resolve))
    bridge.drop()
    return reconnected
  }

  await composer.type('e')
  await until(() => mac.composer.chatOptionStore.getState().capabilities)
  return { ...composer, countOpens, reconnect }
}

describe('the chat is opened on the Mac', () => {
  test('once for a run of keystrokes', async () => {
    const { type, countOpens } = await startTyping()

    await type('ex')

    expect(await countOpens()).toBe(1)
  })

  test('again after a reconnect', async () => {
    const { reconnect, countOpens } = await startTyping()

    await reconnect()

    expect(await countOpens()).toBe(2)
  })

  test('again when typing goes on after a long pause', async () => {
    const { type, countOpens } = await startTyping()
    const later = Date.now() + REOPEN_AFTER_MS
    const clock = jest.spyOn(Date, 'now').mockReturnValue(later)
    afterTest(() => clock.mockRestore())

    await type('ex')

    expect(await countOpens()).toBe(2)
  })

  test('again for another agent', async () => {
    const { mac, countOpens } = await startTyping()

    await mac.composer.drafts.switchTo({ agentId: 'cliAgent' })

    expect(await countOpens()).toBe(2)
  })
})

test('a reconnect leaves alone a chat that a terminal may have', async () => {
  const { mac, session, reconnect, countOpens } = await startTyping()
  await mac.sessions.update(session().id, { remoteSessionId: 'from-the-desk' })

  await reconnect()

  expect(await countOpens()).toBe(1)
})

test('a chosen model goes with the prompt', async () => {
  const { mac, bridge, send } = await startTyping()
  await mac.composer.chatOptions.choose('model', { id: 'small', label: 'Small' })

  await send()

  expect(await until(() => bridge.received('agent.send')[0])).toMatchObject({ modelId: 'small' })
})

test('a chosen mode holds for a new chat after a relaunch', async () => {
  const { app, mac, phone } = await startComposer()
  await mac.composer.chatOptions.choose('mode', AUTO)
  await app.close()

  const relaunched = (await startApp(phone)).mac()
  await relaunched.sessions.startNew()

  expect(relaunched.composer.chatOptions.currentChat().modeId).toBe('auto')
})

test.each([
  ['agent', { agentId: 'cliAgent' }],
  ['project', { projectPath: '/Users/dev/Developer/Logbook' }],
])('a chosen mode does not spread to another %s', async (_name, change) => {
  const { mac } = await startComposer()
  await mac.composer.chatOptions.choose('mode', AUTO)

  await mac.composer.drafts.switchTo(change)

  expect(mac.composer.chatOptions.currentChat().modeId).toBeUndefined()
})

test('a mode that the agent refuses is not remembered', async () => {
  const { mac, bridge } = await startComposer()
  bridge.handlers['agent.configure'] = () =>
    Promise.reject(new FarperchError('unavailable', 'Not on this plan.'))

  await expect(mac.composer.chatOptions.choose('mode', AUTO)).rejects.toThrow('Not on this plan.')

  expect(mac.composer.chatOptions.currentChat().modeId).toBeUndefined()
})

test('a mode that the agent entered by itself is the one named', async () => {
  const { mac, bridge, session } = await startTyping()

  bridge.composer.enterMode(session().id, 'auto')
  await mac.connection.call('ping', {})

  expect(
    nameMode(mac.composer.chatOptionStore.getState(), mac.composer.chatOptions.currentChat()),
  ).toBe('Auto')
})
