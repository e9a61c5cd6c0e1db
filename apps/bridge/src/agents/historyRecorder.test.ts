import { randomUUID } from 'node:crypto'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { createHistoryRecorder } from './historyRecorder'
import { openSessionFolders } from './sessionFolders'
import { openTurnArchive } from './turnArchive'

const text = (words) => ({ type: 'text', text: words })
const user = (content, messageId) => ({ sessionUpdate: 'user_message_chunk', content, messageId })
const REPLY = { sessionUpdate: 'agent_message_chunk', content: text('Done.') }
const TITLE = { sessionUpdate: 'session_info_update', title: 'Tides' }
const IMAGE = { type: 'image', mimeType: 'image/png', data: '' }

async function recordPrompts(updates) {
  const folder = makeTempFolder()
  const archive = await openTurnArchive(folder, await openSessionFolders(folder))
  afterTest(archive.close)

  const recorder = createHistoryRecorder(archive, randomUUID(), 'desk-1')
  updates.forEach(recorder.record)
  recorder.endTurn()
  return recorder.listTurns().map(({ prompt }) => prompt)
}

test.each([
  ['each prompt starts a turn', [user(text('one')), REPLY, user(text('two'))], ['one', 'two']],
  ['the pieces of a prompt are joined', [user(text('o')), user(text('ne')), REPLY], ['one']],
  ['an image is named in its prompt', [user(text('see'), 'a'), user(IMAGE, 'a')], ['see [image]']],
  [
    'a prompt with no reply stays apart from the next',
    [user(text('one'), 'a'), user(text('two'), 'b'), REPLY],
    ['one', 'two'],
  ],
  ['a reply before any prompt is kept', [REPLY, user(text('one')), REPLY], ['', 'one']],
  ['a title before any prompt makes no turn', [TITLE, user(text('one')), REPLY], ['one']],
  ['an empty history has no turns', [], []],
])('%s', async (_name, updates, prompts) => {
  expect(await recordPrompts(updates)).toEqual(prompts)
})
