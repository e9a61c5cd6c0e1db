import { findNewTurns } from './newTurns'

test.each([
  ['all of it, when the phone has nothing', ['a', 'b'], [], ['a', 'b']],
  ['nothing, when the phone has it all', ['a', 'b'], ['a', 'b'], []],
  ['a prompt that was said again at the desk', ['go on', 'go on'], ['go on'], ['go on']],
  ['found past a prompt that the agent left out', ['a', 'b', 'c'], ['a', '/status', 'b'], ['c']],
  ['found past a prompt that the agent added', ['a', '[stopped]', 'b', 'c'], ['a', 'b'], ['c']],
  ['found past a prompt with an image', ['look [image]', 'b'], ['look'], ['b']],
  ['found past a prompt with other line ends', ['a\nb', 'c'], ['a\r\nb '], ['c']],
])('what is new is %s', (_name, history, known, expected) => {
  const turns = history.map((prompt) => ({ prompt }))

  expect(findNewTurns(turns, known).map(({ prompt }) => prompt)).toEqual(expected)
})
