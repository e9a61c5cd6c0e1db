import { FarperchError } from '@farperch/protocol'

import { exchange } from '../../../../../test/support/chatHistory'
import { refuseWrites } from '../../../../../test/support/fullDisk'
import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'
import { readProse } from '../../db/readProse'

const WHY = { prompt: 'Why is it blank?', reply: 'It has no forecast.' }
const WHERE = { prompt: 'Where should one go?', reply: 'In an app group.' }
const DO_THAT = { prompt: 'Do that', reply: 'Done.' }

async function startWithDeskChat(changes = {}) {
  const paired = await startPairedApp()
  const chat = {
    agentId: 'cliAgent',
    remoteSessionId: 'desk-1',
    title: 'The blank widget',
    projectPath: '/Code/Tides',
    history: [WHY, WHERE],
    ...changes,
  }
  paired.bridge.history.deskChats.push(chat)

  const { history, sessions } = paired.mac
  const importChat = () => history.deskChats.importChat(chat.agentId, chat).then(sessions.open)
  return { ...paired, chat, importChat }
}

/** The user spoke at the desk, and then on the phone without catching up. */
async function startWithMissedTurn() {
  const started = await startWithDeskChat({ history: [WHY] })
  await started.importChat()
  started.chat.history.push(WHERE, DO_THAT)

  const { remoteSessionId } = await exchange(started, DO_THAT.prompt, DO_THAT.reply)
  started.chat.remoteSessionId = remoteSessionId
  return started
}

const catchUp = (mac) => mac.history.deskChats.catchUp(mac.sessions.store.getState().current)

const readTranscript = (mac) =>
  mac.chat.transcriptStore
    .getState()
    .turns.map(({ prompt, reply }) => ({ prompt: prompt.text, reply: readProse(reply.parts) }))

const listBroughtOver = (mac) =>
  mac.sessions.store.getState().sessions.filter((each) => each.remoteSessionId === 'desk-1')

describe('importing a desk chat', () => {
  test('shows its history', async () => {
    const { mac, importChat } = await startWithDeskChat()

    await importChat()

    await until(() => readTranscript(mac).length)
    expect(readTranscript(mac)).toEqual([WHY, WHERE])
  })

  test('lets the user go on with the same agent, project and chat', async () => {
    const started = await startWithDeskChat()
    await started.importChat()

    await exchange(started, 'Do that')

    expect(started.bridge.received('agent.send')).toMatchObject([
      { agentId: 'cliAgent', projectPath: '/Code/Tides', remoteSessionId: 'desk-1' },
    ])
  })

  test.each([
    ['its own title', 'The blank widget', 'The blank widget'],
    ['its first prompt, if it has no title', undefined, WHY.prompt],
  ])('names the session after %s', async (_name, title, expected) => {
    const { mac, importChat } = await startWithDeskChat({ title })

    await importChat()

    expect(mac.sessions.store.getState().current.title).toBe(expected)
  })

  test('takes it off the list', async () => {
    const { mac, importChat } = await startWithDeskChat()

    await importChat()

    expect(await mac.history.deskChats.list('cliAgent')).toEqual([])
  })

  test('fetches every page of the history', async () => {
    const { mac, bridge, importChat } = await startWithDeskChat()
    const importAll = bridge.handlers['agent.import']
    bridge.handlers['agent.import'] = ({ offset = 0, ...chat }) => {
      const { total, turns } = importAll(chat)
      return { total, turns: [turns[offset]] }
    }

    await importChat()

    await until(() => readTranscript(mac).length)
    expect(readTranscript(mac)).toEqual([WHY, WHERE])
  })

  test('makes no session when the bridge refuses', async () => {
    const { mac, bridge, importChat } = await startWithDeskChat()
    bridge.handlers['agent.import'] = () => Promise.reject(new FarperchError('busy', 'Still open.'))

    await importChat().catch(() => undefined)

    expect(listBroughtOver(mac)).toEqual([])
  })

  test('twice at once makes one session', async () => {
    const { mac, importChat } = await startWithDeskChat()

    await Promise.all([importChat(), importChat()])

    expect(listBroughtOver(mac)).toHaveLength(1)
  })

  test('again, after the connection dropped half way, makes no second session', async () => {
    const { mac, bridge, importChat } = await startWithDeskChat()
    jest.spyOn(bridge.handlers, 'agent.follow').mockImplementationOnce(() => {
      bridge.drop()
      return {}
    })
    await expect(importChat()).rejects.toMatchObject({ code: 'offline' })
    await until(mac.connection.isConnected)

    await importChat()

    expect(listBroughtOver(mac)).toHaveLength(1)
  })

  test('says so when its session is deleted half way', async () => {
    const { mac, bridge, importChat } = await startWithDeskChat()
    bridge.handlers['agent.follow'] = () => ({})
    const outcome = importChat().catch((error) => error.message)
    await until(() => bridge.received('agent.follow').length)

    await mac.history.removeSessions([listBroughtOver(mac)[0].id])

    expect(await outcome).toBe('That session has been deleted.')
  })

  test('again, after its history could not be saved, shows that history', async () => {
    const { mac, phone, importChat } = await startWithDeskChat()
    const allowWrites = refuseWrites(phone, 'INSERT ON messages')
    await expect(importChat()).rejects.toThrow('Free some space')
    allowWrites()

    await importChat()

    await until(() => readTranscript(mac).length)
    expect(readTranscript(mac)).toEqual([WHY, WHERE])
  })
})

describe('catching up', () => {
  test('adds what was said at the desk since', async () => {
    const { mac, chat, importChat } = await startWithDeskChat({ history: [WHY] })
    await importChat()
    chat.history.push(WHERE)

    await catchUp(mac)

    expect(readTranscript(mac)).toEqual([WHY, WHERE])
  })

  test('puts what was said at the desk ahead of what the phone has sent since', async () => {
    const { mac } = await startWithMissedTurn()

    await catchUp(mac)

    expect(readTranscript(mac)).toEqual([WHY, WHERE, DO_THAT])
  })

  test('again repeats nothing of what it put there', async () => {
    const { mac } = await startWithMissedTurn()
    await catchUp(mac)

    expect(await catchUp(mac)).toBe(0)
  })

  test('twice at once adds each turn once', async () => {
    const { mac } = await startWithMissedTurn()

    await Promise.all([catchUp(mac), catchUp(mac)])

    expect(readTranscript(mac)).toEqual([WHY, WHERE, DO_THAT])
  })

  test('repeats nothing when nothing was said', async () => {
    const { mac, importChat } = await startWithDeskChat()
    await importChat()

    await catchUp(mac)

    expect(readTranscript(mac)).toEqual([WHY, WHERE])
  })
})
