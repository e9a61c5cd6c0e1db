import { join } from 'node:path'

import { makeTempFolder } from '../../../../../test/support/tempFolder'
import { openRoots } from '../../system/roots'
import { listDeskChats, MAX_LISTED_CHATS } from './listDeskChats'

const CAN_LIST = { loadSession: true, sessionCapabilities: { list: {} } }

/** A chat's `cwd` is given relative to the root. */
async function listIds(pages, capabilities = CAN_LIST) {
  const root = makeTempFolder()

  async function request(_method, { cursor = '0' }) {
    const next = Number(cursor) + 1
    return {
      sessions: pages[cursor].map((chat) => ({ ...chat, cwd: join(root, chat.cwd ?? '') })),
      nextCursor: next < pages.length ? String(next) : null,
    }
  }

  const agent = { label: 'Cursor', capabilities, request }
  const chats = await listDeskChats(agent, await openRoots([root]))
  return chats.map(({ remoteSessionId }) => remoteSessionId)
}

const makeChats = (count, cwd) =>
  Array.from({ length: count }, (_, index) => ({ sessionId: `chat-${index}`, cwd }))

test('the newest chat comes first, and one with no date last', async () => {
  const chats = [
    { sessionId: 'undated', updatedAt: 'some day' },
    { sessionId: 'old', updatedAt: '2026-03-01T10:00:00Z' },
    { sessionId: 'new', updatedAt: '2026-03-02T10:00:00Z' },
  ]

  expect(await listIds([chats])).toEqual(['new', 'old', 'undated'])
})

test.each([
  ['outside the roots', '..'],
  ['in a folder that has gone', 'Deleted'],
])('a chat %s is left out', async (_name, cwd) => {
  expect(await listIds([[{ sessionId: 'here' }, { sessionId: 'there', cwd }]])).toEqual(['here'])
})

test('chats that are left out do not use up the limit', async () => {
  const pages = [makeChats(MAX_LISTED_CHATS, '..'), [{ sessionId: 'here' }]]

  expect(await listIds(pages)).toEqual(['here'])
})

test('a chat on two pages is listed once', async () => {
  expect(await listIds([[{ sessionId: 'same' }], [{ sessionId: 'same' }]])).toEqual(['same'])
})

test('the list stops at its limit', async () => {
  expect(await listIds([makeChats(MAX_LISTED_CHATS + 1)])).toHaveLength(MAX_LISTED_CHATS)
})

test('an agent that cannot list its chats says so', async () => {
  await expect(listIds([], {})).rejects.toThrow('Cursor doesn’t share its chats with other apps.')
})
