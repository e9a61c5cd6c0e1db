import { FarperchError } from '@farperch/protocol'

import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { afterTest } from '../../../../../test/support/afterTest'
import { startApp } from '../../../../../test/support/testApp'
import { startComposer } from '../../../../../test/support/testComposer'
import { until } from '../../../../../test/support/until'
import { describeMode } from './choices'
import { REOPEN_AFTER_MS } from './keepChatReady'

const LOGBOOK = '/Users/dev/Developer/Logbook'
const HIGH = { id: 'high', label: 'High' }
const SMALL = { id: 'small', label: 'Small' }
const AUTO = { id: 'auto', label: 'Auto' }

/** Calls arrive in order, so any open has come by the time that a ping is answered. */
async function countOpensIn({ mac, bridge }) {
  await mac.connection.call('ping', {})
  return bridge.received('agent.open').length
}

async function startTyping() {
  const composer = await startComposer()
  const { mac, bridge } = composer

  function reconnect() {
    const reconnected = new Promise((resolve) => mac.connection.onConnect(resolve))
    bridge.drop()
    return reconnected
  }

  await mac.sessions.switchTo({ projectPath: TIDES.path })
  await composer.type('e')
  await until(() => mac.composer.chatOptionStore.getState().capabilities)
  return { ...composer, countOpens: () => countOpensIn(composer), reconnect }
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

describe('typing in a project that the app picked', () => {
  test('starts no agent', async () => {
    const composer = await startComposer()

    await composer.type('e')
    await composer.type('ex')

    expect(await countOpensIn(composer)).toBe(0)
  })

  test('starts the agent once the user picks that project too', async () => {
    const composer = await startComposer()
    await composer.type('e')
    await composer.mac.composer.drafts.switchTo({ projectPath: TIDES.path })

    await composer.type('ex')

    expect(await countOpensIn(composer)).toBe(1)
  })

  test('starts the agent if a prompt has been sent there before', async () => {
    const composer = await startComposer()
    await composer.type('explain')
    await composer.send()
    await composer.mac.sessions.startNew()

    await composer.type('e')

    expect(await countOpensIn(composer)).toBe(1)
  })
})

test('a reconnect leaves alone a chat that a terminal may have', async () => {
  const { mac, session, reconnect, countOpens } = await startTyping()
  await mac.sessions.update(session().id, { remoteSessionId: 'from-the-desk' })

  await reconnect()

  expect(await countOpens()).toBe(1)
})

test('the chosen options go with the prompt', async () => {
  const { mac, bridge, send } = await startTyping()
  await mac.composer.chatOptions.choose('model', SMALL)
  await mac.composer.chatOptions.choose('effort', HIGH)

  await send()

  expect(await until(() => bridge.received('agent.send')[0])).toMatchObject({
    modelId: 'small',
    options: { effort: 'high' },
  })
})

test('a chat keeps its mode through a relaunch', async () => {
  const { app, mac, phone } = await startTyping()
  await mac.composer.chatOptions.choose('mode', AUTO)
  await app.close()

  const relaunched = (await startApp(phone)).mac()

  expect(relaunched.composer.chatOptions.currentChat().modeId).toBe('auto')
})

test('the model and effort carry over to the next chat, and the mode does not', async () => {
  const { mac } = await startTyping()
  await mac.composer.chatOptions.choose('model', SMALL)
  await mac.composer.chatOptions.choose('effort', HIGH)
  await mac.composer.chatOptions.choose('mode', AUTO)

  await mac.sessions.startNew()

  expect(mac.composer.chatOptions.currentChat()).toMatchObject({
    modelId: 'small',
    modeId: undefined,
    options: { effort: 'high' },
  })
})

test('a project’s own model is the default for its chats, even if another was picked later elsewhere', async () => {
  const { mac } = await startTyping()
  await mac.composer.chatOptions.choose('model', SMALL)
  await mac.sessions.startNew({ projectPath: LOGBOOK })
  await mac.composer.chatOptions.choose('model', { id: 'large', label: 'Large' })

  await mac.sessions.startNew({ projectPath: TIDES.path })

  expect(mac.composer.chatOptions.currentChat().modelId).toBe('small')
})

test('a model picked in a new chat leaves an older chat alone', async () => {
  const { mac, session, send } = await startTyping()
  const olderId = session().id
  await send()
  await mac.sessions.startNew()

  await mac.composer.chatOptions.choose('model', SMALL)

  expect(mac.composer.chatOptions.describeChat(mac.sessions.find(olderId)).modelId).toBe('large')
})

test.each([
  ['agent', { agentId: 'cliAgent' }],
  ['project', { projectPath: LOGBOOK }],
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

test('a chat reopens in the mode that its agent entered out of sight', async () => {
  const { mac, bridge, session, send } = await startTyping()
  const { id } = session()
  await send()
  await mac.sessions.startNew()

  bridge.composer.enterMode(id, 'plan')
  await until(() => mac.sessions.find(id).choices.mode.id !== 'default')

  expect(mac.composer.chatOptions.describeChat(mac.sessions.find(id)).modeId).toBe('plan')
})

test('planning is named ahead of the mode, where it is an option of its own', () => {
  expect(describeMode({ mode: AUTO, collaboration_mode: { id: 'plan', label: 'Plan' } })).toBe(
    'Plan',
  )
})
