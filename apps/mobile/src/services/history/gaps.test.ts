import { findGaps } from './gaps'

/** Each sent prompt is its own turn's id. */
const compare = (history, sent) =>
  findGaps(
    history.map((prompt) => ({ prompt })),
    sent.map((text) => ({ turnId: text, text })),
  )

test.each([
  ['all of it, when the phone has nothing', ['a', 'b'], [], ['a', 'b']],
  ['nothing, when the phone has it all', ['a', 'b'], ['a', 'b'], []],
  ['a prompt that was said again at the desk', ['go on', 'go on'], ['go on'], ['go on']],
  ['found past a prompt that the agent left out', ['a', 'b', 'c'], ['a', '/status', 'b'], ['c']],
  ['found past a prompt that the agent added', ['a', '[stopped]', 'b', 'c'], ['a', 'b'], ['c']],
  ['found past a prompt with an image', ['look [image]', 'b'], ['look'], ['b']],
  ['found past a prompt with other line ends', ['a\nb', 'c'], ['a\r\nb '], ['c']],
  ['found ahead of a prompt from the phone', ['a', 'desk', 'b'], ['a', 'b'], ['desk']],
  ['found ahead of a prompt that was only an image', ['desk', '[image]'], [''], ['desk']],
])('what is new is %s', (_name, history, sent, expected) => {
  const turns = compare(history, sent).flatMap((gap) => gap.turns)

  expect(turns.map(({ prompt }) => prompt)).toEqual(expected)
})

test('each gap names the turn that comes after it', () => {
  const gaps = compare(['desk 1', 'a', 'desk 2', 'b', 'desk 3'], ['a', 'b'])

  expect(gaps.map(({ nextTurnId }) => nextTurnId)).toEqual(['a', 'b', undefined])
})
