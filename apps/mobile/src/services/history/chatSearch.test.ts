import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { exchange } from '../../../../../test/support/chatHistory'
import { END_CHUNK, replyTo, textChunk } from '../../../../../test/support/replies'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { createTurnTable } from '../../db/turnTable'
import { NEW_REPLY } from '../chat/applyChunk'
import { EMPTY_DRAFT } from '../composer/draftService'
import { listMatches, MAX_FOUND_MESSAGES } from './chatSearch'

async function startWithPrompts(prompts, times = []) {
  const paired = await startPairedApp()
  const { macId, sessions } = paired.mac
  const turns = prompts.map((text, index) => ({
    id: `turn-${index}`,
    sessionId: sessions.store.getState().current.id,
    createdAt: times[index] ?? index,
    prompt: { text, images: [], filePaths: [] },
    reply: { ...NEW_REPLY, status: 'complete', isSettled: true },
  }))
  await createTurnTable(await paired.phone.device.openDatabase(), macId).insert(turns)
  await sessions.refresh(turns[0].sessionId)
  return paired
}

async function findTexts(mac, query, agentId) {
  const { messages } = await mac.history.search.find(query, agentId)
  return messages.map(({ text }) => text)
}

test.each([
  ['ignores case', 'TIDE', 'the tide', 'the time'],
  ['ignores accents in the message', 'cafe', 'Café', 'cave'],
  ['ignores accents in the query', 'résumé', 'resume', 'result'],
  ['wants every word, in any order', ' load\n sort ', 'sort on load', 'sort on save'],
  ['takes % as text', '100%', '100% done', '1000 done'],
  ['takes _ as text', 'a_b', 'a_b', 'a-b'],
  ['takes quotes as text', `' OR "1"`, `say ' OR "1"`, 'say or 1'],
  ['takes a backslash as text', 'line \\n', 'line ends in \\n', 'line ends in n'],
  ['takes a phone’s curly quote as a plain one', 'don’t', `don't`, 'dont'],
])('a search %s', async (_name, query, match, other) => {
  const { mac } = await startWithPrompts([match, other])

  expect(await findTexts(mac, query)).toEqual([match])
})

test('a pasted message of thousands of words finds itself', async () => {
  const pasted = Array.from({ length: 3000 }, (_, index) => `w${index}`).join(' ')
  const { mac } = await startWithPrompts([pasted, 'w1 w2'])

  expect(await findTexts(mac, pasted)).toHaveLength(1)
})

test('a blank search finds nothing', async () => {
  const { mac } = await startWithPrompts(['the tide'])

  expect(await findTexts(mac, ' \n')).toEqual([])
})

test('replies are found too, the newest first', async () => {
  const paired = await startPairedApp()
  await exchange(paired, 'When is the tide?', 'The tide is at noon.')

  expect(await findTexts(paired.mac, 'tide')).toEqual(['The tide is at noon.', 'When is the tide?'])
})

test('results go by their time, though Catch up stored them in another order', async () => {
  const { mac } = await startWithPrompts(['tide on Tuesday', 'tide on Monday'], [2, 1])

  expect(await findTexts(mac, 'tide')).toEqual(['tide on Tuesday', 'tide on Monday'])
})

test('a message that joined a running turn is found', async () => {
  const { mac, phone } = await startPairedApp()
  const reply = replyTo([textChunk('Sorting.'), { kind: 'steer', text: 'Newest first' }, END_CHUNK])
  const sessionId = mac.sessions.store.getState().current.id
  const turn = { id: 'turn', sessionId, createdAt: 0, prompt: EMPTY_DRAFT, reply }
  await createTurnTable(await phone.device.openDatabase(), mac.macId).insert([turn])

  expect(await findTexts(mac, 'newest')).toEqual(['Sorting.\n\nNewest first'])
})

test('a search can keep to one agent', async () => {
  const paired = await startWithPrompts(['tide for Claude Code'])
  await paired.mac.sessions.startNew({ agentId: 'cliAgent' })
  await exchange(paired, 'tide for Codex')

  expect(await findTexts(paired.mac, 'tide', 'cliAgent')).toEqual(['tide for Codex'])
})

test('another Mac’s chats are not found', async () => {
  const { app, phone, network } = await startWithPrompts(['the tide'])
  const travelMac = createFakeBridge({ bridgeId: 'travel', host: 'travel.test' })
  network.bridges.push(travelMac)
  await app.close()
  const { mac, pair } = await startApp(phone)

  await pair(travelMac.invite())

  expect(await findTexts(mac(), 'tide')).toEqual([])
})

test.each([
  [MAX_FOUND_MESSAGES, false],
  [MAX_FOUND_MESSAGES + 1, true],
])('with %i matches, whether there are more is %s', async (count, hasMore) => {
  const { mac } = await startWithPrompts(Array(count).fill('tide'))

  expect(await mac.history.search.find('tide')).toMatchObject({ hasMore })
})

describe('the matches', () => {
  async function startAfterSearch() {
    const { mac } = await startWithPrompts(['the tide'])
    const result = await mac.history.search.find('tide')
    const readMatches = () => listMatches(result, mac.sessions.store.getState().sessions)
    return { mac, sessionId: mac.sessions.store.getState().current.id, readMatches }
  }

  test('begin with a title that holds the words', async () => {
    const { mac, sessionId, readMatches } = await startAfterSearch()

    await mac.sessions.rename(sessionId, 'TÍDES')

    expect(readMatches().map(({ message }) => message?.text)).toEqual([undefined, 'the tide'])
  })

  test('follow a session that is renamed', async () => {
    const { mac, sessionId, readMatches } = await startAfterSearch()

    await mac.sessions.rename(sessionId, 'Mine')

    expect(readMatches()).toMatchObject([{ session: { title: 'Mine' } }])
  })

  test('lose a session that is deleted', async () => {
    const { mac, sessionId, readMatches } = await startAfterSearch()

    await mac.history.removeSessions([sessionId])

    expect(readMatches()).toEqual([])
  })
})

test('a result opens its session at that message', async () => {
  const { mac } = await startWithPrompts(['first', 'the tide', ...Array(30).fill('later')])
  await mac.sessions.startNew()
  const { messages } = await mac.history.search.find('tide')

  await mac.history.search.openAt(messages[0], ['tide'])

  expect(mac.chat.transcriptStore.getState()).toMatchObject({
    sessionId: messages[0].sessionId,
    searchTarget: { turnId: 'turn-1' },
    hasLater: true,
  })
})
