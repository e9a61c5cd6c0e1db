import { FarperchError, type Params } from '@farperch/protocol'

import type { Roots } from '../system/roots'
import { type Chat, type ChatRequest, openChat } from './chat'
import { findChatFolder } from './chatFolder'
import type { Roster } from './roster'

export type ChatParams = Params<'agent.open'>

interface Dependencies extends Pick<
  ChatRequest,
  'onChunk' | 'onBusy' | 'onCapabilities' | 'ask' | 'keepImage'
> {
  roster: Roster
  roots: Roots
}

interface KeptChat {
  params: ChatParams
  chat: Promise<Chat>
  lifetime: AbortController
}

/** A call with no `projectPath` means the open chat, whichever project that is in. */
function isSameChat(kept: KeptChat, { agentId, projectPath }: ChatParams): boolean {
  const isSameProject = projectPath === undefined || projectPath === kept.params.projectPath
  return !kept.lifetime.signal.aborted && agentId === kept.params.agentId && isSameProject
}

/** Keeps one session's agent warm, and starts it afresh once it has died or been closed. */
export function createChatKeeper({ roster, roots, ...listeners }: Dependencies) {
  let kept: KeptChat | undefined

  function close(): void {
    kept?.lifetime.abort(new FarperchError('unavailable', 'The chat was closed.'))
  }

  async function launch(params: ChatParams, signal: AbortSignal) {
    const cwd = await findChatFolder(roots, params.projectPath)
    return openChat(roster, {
      ...params,
      ...listeners,
      cwd,
      resolvePath: roots.resolve,
      signal,
    })
  }

  function reopen(params: ChatParams): Promise<Chat> {
    close()

    const lifetime = new AbortController()
    const chat = launch(params, lifetime.signal)
    const markDead = () => lifetime.abort()
    chat.then(({ ended }) => ended).then(markDead, markDead)

    kept = { params, chat, lifetime }
    return chat
  }

  async function open(params: ChatParams): Promise<Chat> {
    const chat = await (kept && isSameChat(kept, params) ? kept.chat : reopen(params))
    await chat.chooseIfChanged(params)
    return chat
  }

  return { open, close }
}
