import { stat } from 'node:fs/promises'

import { FarperchError, type Params } from '@farperch/protocol'

import type { Roots } from '../system/roots'
import { type Chat, type ChatRequest, openChat } from './chat'
import type { Roster } from './roster'

export type ChatParams = Params<'agent.open'>

interface Dependencies extends Pick<ChatRequest, 'onChunk' | 'onOffer' | 'ask'> {
  roster: Roster
  roots: Roots
}

interface KeptChat {
  params: ChatParams
  chat: Promise<Chat>
  lifetime: AbortController
}

export async function findChatFolder(
  roots: Roots,
  projectPath = roots.folders[0],
): Promise<string> {
  if (!projectPath) {
    throw new FarperchError(
      'unavailable',
      'The bridge has no folder to work in. Start it with --root.',
    )
  }

  const folder = await roots.resolve(projectPath)
  if (!(await stat(folder)).isDirectory())
    throw new FarperchError('bad_request', 'A project must be a folder.')

  return folder
}

function serves(
  { params: kept, lifetime }: KeptChat,
  { agentId, projectPath = kept.projectPath }: ChatParams,
) {
  return !lifetime.signal.aborted && agentId === kept.agentId && projectPath === kept.projectPath
}

/** Keeps one session's agent warm, and starts it afresh once it has died or been closed. */
export function createChatKeeper({ roster, roots, ...listeners }: Dependencies) {
  let kept: KeptChat | undefined

  function close(): void {
    kept?.lifetime.abort(new FarperchError('unavailable', 'The chat was closed.'))
  }

  async function launch(
    params: ChatParams,
    signal: AbortSignal,
    onReplay?: ChatRequest['onReplay'],
  ) {
    const cwd = await findChatFolder(roots, params.projectPath)
    return openChat(roster, { ...params, ...listeners, cwd, signal, onReplay })
  }

  function reopen(params: ChatParams, onReplay?: ChatRequest['onReplay']): Promise<Chat> {
    close()

    const lifetime = new AbortController()
    const chat = launch(params, lifetime.signal, onReplay)
    const markDead = () => lifetime.abort()
    chat.then(({ ended }) => ended).then(markDead, markDead)

    kept = { params, chat, lifetime }
    return chat
  }

  async function open(params: ChatParams): Promise<Chat> {
    const chat = await (kept && serves(kept, params) ? kept.chat : reopen(params))
    await chat.chooseIfChanged(params)
    return chat
  }

  return { open, reopen, close }
}
