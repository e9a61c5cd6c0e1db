import { outlineTurn, splitIntoTurns } from './replay'

const text = (words) => ({ type: 'text', text: words })
const user = (content, messageId) => ({ sessionUpdate: 'user_message_chunk', content, messageId })
const REPLY = { sessionUpdate: 'agent_message_chunk', content: text('Done.') }
const TITLE = { sessionUpdate: 'session_info_update', title: 'Tides' }
const IMAGE = { type: 'image', mimeType: 'image/png', data: '' }

const readPrompts = (updates) => splitIntoTurns(updates).map((turn) => outlineTurn(turn).prompt)

test.each([
  ['each prompt starts a turn', [user(text('one')), REPLY, user(text('two'))], ['one', 'two']],
  [
    'the pieces of a prompt are joined',
    [user(text('o'), 'a'), user(text('ne'), 'a'), REPLY],
    ['one'],
  ],
  ['an image is named in its prompt', [user(text('see'), 'a'), user(IMAGE, 'a')], ['see [image]']],
  [
    'a prompt with no reply stays apart from the next',
    [user(text('one'), 'a'), user(text('two'), 'b'), REPLY],
    ['one', 'two'],
  ],
  [
    'so it does where prompts have no ids',
    [user(text('one')), user(text('two')), REPLY],
    ['one', 'two'],
  ],
  [
    'a note of a stop is no prompt',
    [
      user(text('one'), 'a'),
      user(text('[Request interrupted by user]'), 'b'),
      user(text('two'), 'b'),
    ],
    ['one', 'two'],
  ],
  ['a reply before any prompt is kept', [REPLY, user(text('one')), REPLY], ['', 'one']],
  ['a title before any prompt makes no turn', [TITLE, user(text('one')), REPLY], ['one']],
  ['an empty history has no turns', [], []],
])('%s', (_name, updates, prompts) => {
  expect(readPrompts(updates)).toEqual(prompts)
})
