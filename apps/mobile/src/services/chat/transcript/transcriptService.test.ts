import { chatOn } from '../../../../../../test/support/chatApp'
import { END_CHUNK, replyTo, textChunk } from '../../../../../../test/support/replies'
import { startPairedApp } from '../../../../../../test/support/testApp'
import { until } from '../../../../../../test/support/until'
import { createTurnTable } from '../../../db/turnTable'
import { plainTextOf } from '../../code/markdown/blocks'
import { findMatchPosition } from './matchPosition'
import { createTranscriptReader } from './transcriptBlocks'
import { PAGE_TURNS } from './transcriptService'

const TURN_COUNT = 3 * PAGE_TURNS

const range = (start, end) => Array.from({ length: end - start }, (_, index) => start + index)
const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

async function startLongSession() {
  const { mac, phone } = await startPairedApp()
  const sessionId = mac.sessions.store.getState().current.id
  // The clock runs backwards, to show that it plays no part in the order.
  const toTurn = (number) => ({
    id: idOf(number),
    sessionId,
    createdAt: -number,
    prompt: { text: String(number), images: [], filePaths: [] },
    reply: replyTo([END_CHUNK]),
  })
  await createTurnTable(await phone.device.openDatabase(), mac.macId).insert(
    range(0, TURN_COUNT).map(toTurn),
  )

  return {
    ...mac.chat.transcript,
    send: chatOn(mac).send,
    shown: () => mac.chat.transcriptStore.getState().turns.map(({ prompt }) => Number(prompt.text)),
  }
}

test('a session opens with only its last page', async () => {
  const { load, shown } = await startLongSession()

  await load()

  expect(shown()).toEqual(range(TURN_COUNT - PAGE_TURNS, TURN_COUNT))
})

test('an earlier page that is asked for twice is added once', async () => {
  const { load, loadEarlier, shown } = await startLongSession()
  await load()

  await Promise.all([loadEarlier(), loadEarlier()])

  expect(shown()).toEqual(range(PAGE_TURNS, TURN_COUNT))
})

test('sending from an earlier page goes to the end', async () => {
  const { load, send, shown } = await startLongSession()
  await load({ turnId: idOf(3), role: 'user', words: [] })

  await send('99')

  await until(() => shown().at(-1) === 99)
  expect(shown()).toEqual([...range(TURN_COUNT - PAGE_TURNS + 1, TURN_COUNT), 99])
})

test('a search result opens with the turns on both sides of it, and later pages can be loaded', async () => {
  const { load, loadLater, shown } = await startLongSession()
  await load({ turnId: idOf(3), role: 'user', words: [] })

  await loadLater()

  expect(shown()).toEqual(range(0, 3 + 2 * PAGE_TURNS))
})

test('a search result in the last reply has a page of history above it', async () => {
  const { load, shown } = await startLongSession()

  await load({ turnId: idOf(TURN_COUNT - 1), role: 'agent', words: [] })

  expect(shown()).toEqual(range(TURN_COUNT - 1 - PAGE_TURNS, TURN_COUNT))
})

function landIn(markdown, words) {
  const reply = replyTo([textChunk(markdown), END_CHUNK])
  const turn = { id: 'turn', prompt: { text: words.join(' '), images: [] }, reply }
  const blocks = createTranscriptReader()({ turns: [turn], hasLater: false })
  const { key, depth } = findMatchPosition(blocks, { turnId: 'turn', role: 'agent', words })

  return { text: plainTextOf(blocks.find((block) => block.key === key).markdown), depth }
}

test('a search result opens at the paragraph with the most of its words', () => {
  const { text } = landIn('A tide.\n\n- One\n- The **café’s** tide\n\nA tide.', ['cafe', 'tide'])

  expect(text).toBe('The café’s tide')
})

test('a search result in a long block of code opens at the matching line', () => {
  const code = `${'let a = 1\n'.repeat(150)}tide()${'\n}'.repeat(49)}`

  expect(landIn(`~~~\n${code}\n~~~`, ['tide']).depth).toBe(0.75)
})
