import { randomUUID } from 'node:crypto'

import { findRest, outlineTurn } from '@farperch/bridge/src/agents/desk/replay'
import { withoutWhitespace } from '@farperch/protocol'

import { fc } from '../../../../../test/support/properties'
import { readProse } from '../../db/readProse'
import { findMissingTurns } from './missingTurns'

const LONG_REPLY = 'The decoder keeps the order that the server sent, so a tide can be skipped.'

function replay([prompt, reply = '']) {
  const texts = [prompt].flat()
  return {
    turnId: randomUUID(),
    promptPieces: texts.map((text) => ({
      content: text === IMAGE ? { type: 'image' } : { type: 'text', text },
    })),
    chunks: reply ? [{ kind: 'text', text: reply }] : [],
  }
}

const IMAGE = Symbol('image')

function toTurn([text, reply = '']) {
  return {
    id: randomUUID(),
    prompt: { text, images: text === '' ? [{}] : [] },
    reply: { parts: [{ kind: 'text', text: reply }], lastSeq: 1, isSettled: true },
  }
}

/** Does to a list what catching up does to the phone's database, with the bridge's own rules. */
function catchUp(turns, history) {
  const caughtUp = [...turns]
  for (const { outline, known, nextTurnId } of findMissingTurns(history.map(outlineTurn), turns)) {
    const { chunks } = history.find(({ turnId }) => turnId === outline.turnId)
    const parts = known ? findRest(chunks, known) : chunks
    const at = nextTurnId ? caughtUp.findIndex(({ id }) => id === nextTurnId) : caughtUp.length
    const prompt = { text: known ? '' : outline.prompt, images: [] }
    caughtUp.splice(at, 0, {
      id: outline.turnId,
      prompt,
      reply: { parts, lastSeq: 1, isSettled: true },
    })
  }
  return caughtUp
}

const read = (turns) =>
  turns.flatMap(({ prompt, reply }) => [prompt.text, readProse(reply.parts)]).filter(Boolean)

test.each([
  [
    'a desk prompt that starts like the phone’s',
    [['yes', 'Done.']],
    [
      ['yes, but keep the old table', 'Done.'],
      ['yes', 'Done.'],
    ],
    ['yes, but keep the old table', 'Done.', 'yes', 'Done.'],
  ],
  [
    'the same prompt at the desk, with another reply',
    [['go on', 'Two.']],
    [
      ['go on', 'One.'],
      ['go on', 'Two.'],
    ],
    ['go on', 'One.', 'go on', 'Two.'],
  ],
  [
    'a reply that grew at the desk',
    [['a', 'Started.']],
    [['a', 'Started.\n\nAll pass.']],
    ['a', 'Started.', 'All pass.'],
  ],
  [
    'a desk turn after a stopped prompt that the agent dropped',
    [['yes']],
    [['yes, but', 'Done.']],
    ['yes', 'yes, but', 'Done.'],
  ],
  [
    'a command that the agent left out',
    [
      ['a', '1'],
      ['/status', 'Fine.'],
    ],
    [
      ['a', '1'],
      ['b', '2'],
    ],
    ['a', '1', '/status', 'Fine.', 'b', '2'],
  ],
  [
    'a command that the agent expanded',
    [['/review', LONG_REPLY]],
    [['Review this', LONG_REPLY]],
    ['/review', LONG_REPLY],
  ],
  [
    'turns that the agent compacted away',
    [
      ['a', '1'],
      ['b', '2'],
    ],
    [
      ['b', '2'],
      ['c', '3'],
    ],
    ['a', '1', 'b', '2', 'c', '3'],
  ],
  [
    'late work that the agent filed as a turn of its own',
    [['migrate', 'Which table? Dropped it.']],
    [
      ['migrate', 'Which table?'],
      ['Answer: the old one', 'Dropped it.'],
    ],
    ['migrate', 'Which table? Dropped it.'],
  ],
  ['a prompt with an image', [['look', 'Nice.']], [[['look', IMAGE], 'Nice.']], ['look', 'Nice.']],
  [
    'a prompt of only an image',
    [['', 'Nice.']],
    [
      ['desk', '1'],
      [[IMAGE], 'Nice.'],
    ],
    ['desk', '1', 'Nice.'],
  ],
  ['a prompt with other line ends', [['a\r\nb', '1']], [['a\nb', '1']], ['a\r\nb', '1']],
])('catching up copes with %s', (_name, onPhone, history, expected) => {
  expect(read(catchUp(onPhone.map(toTurn), history.map(replay)))).toEqual(expected)
})

const events = fc.array(
  fc.record({
    isAtDesk: fc.boolean(),
    prompt: fc.constantFrom('yes', 'yes, but keep the old table', 'go on', 'go', '/review'),
    isGeneric: fc.boolean(),
    fate: fc.constantFrom('complete', 'complete', 'stopped', 'grown'),
    catchesUp: fc.boolean(),
  }),
  { maxLength: 14 },
)

test('after any mix of desk and phone turns, each shows once, whole and in order', () => {
  fc.assert(
    fc.property(events, (happened) => {
      let turns = []
      const history = []
      const expected = []

      happened.forEach(({ isAtDesk, prompt, isGeneric, fate, catchesUp }, index) => {
        const words = isGeneric ? 'Done.' : `Reply ${index}.`
        const seen = fate === 'stopped' ? '' : words
        const reply = fate === 'grown' ? `${words} More ${index}.` : seen
        const kept = prompt === '/review' ? 'Review the changes' : prompt

        history.push([kept, reply])
        expected.push(isAtDesk ? kept : prompt, reply)
        if (!isAtDesk) turns.push(toTurn([prompt, seen]))
        if (catchesUp) turns = catchUp(turns, history.map(replay))
      })

      const asRead = (texts) =>
        withoutWhitespace(texts.join('').replaceAll('/review', 'Review the changes'))
      expect(asRead(read(catchUp(turns, history.map(replay))))).toBe(asRead(expected))
    }),
  )
})
