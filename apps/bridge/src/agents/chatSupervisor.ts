import { stat } from 'node:fs/promises'

import { type ChatCapabilities, FarperchError, hasCode, type Params } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { Roots } from '../system/roots'
import { throwOpenError } from '../system/systemError'
import type { AgentRegistry } from './agentRegistry'
import { type Chat, type ChatRequest, openChat } from './chat'

export type ChatParams = Params<'agent.open'>

interface Dependencies {
  sessionId: string
  registry: AgentRegistry
  roots: Roots
  listeners: Pick<ChatRequest, 'onChunk' | 'onBusy' | 'ask' | 'keepImage'>
  onExit: (chat: Chat) => void
}

interface LaunchedChat {
  params: ChatParams
  chat: Promise<Chat>
  lifetime: AbortController
}

function explainMissingFolder(error: unknown): never {
  if (!hasCode(error, 'not_found')) throw error

  throw new FarperchError(
    'not_found',
    'This chat’s folder is no longer on the Mac. Start a new chat.',
  )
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

  const folder = await roots.resolve(projectPath).catch(explainMissingFolder)
  const info = await stat(folder).catch(throwOpenError)
  if (!info.isDirectory()) throw new FarperchError('bad_request', 'A project must be a folder.')

  return folder
}

/** A call with no `projectPath` matches the open chat in any project. */
function isSameChat(launched: LaunchedChat, { agentId, projectPath }: ChatParams): boolean {
  const isSameProject = projectPath === undefined || projectPath === launched.params.projectPath
  return !launched.lifetime.signal.aborted && agentId === launched.params.agentId && isSameProject
}

/** Keeps one session's agent running between prompts, and restarts it after it exits. */
export function createChatSupervisor({
  sessionId,
  registry,
  roots,
  listeners,
  onExit,
}: Dependencies) {
  let launched: LaunchedChat | undefined
  let lastOpened: Chat | undefined
  let watchers: Peer[] = []

  function emitCapabilities(peers: Peer[], offer: ChatCapabilities): void {
    for (const peer of peers) peer.emit('agent.offer', { sessionId, offer }).catch(console.error)
  }

  /** A new watcher gets the current capabilities, since it may have missed a mode change. */
  function watch(peer: Peer): void {
    if (watchers.includes(peer)) return

    watchers = [...watchers.filter((other) => !other.signal.aborted), peer]
    if (lastOpened) emitCapabilities([peer], lastOpened.capabilities())
  }

  function close(): void {
    launched?.lifetime.abort(new FarperchError('unavailable', 'The chat was closed.'))
  }

  async function launch(params: ChatParams, lifetime: AbortController): Promise<Chat> {
    const chat = await openChat(registry, {
      ...params,
      ...listeners,
      cwd: await findChatFolder(roots, params.projectPath),
      resolvePath: roots.resolve,
      signal: lifetime.signal,
      onCapabilities: (capabilities) => emitCapabilities(watchers, capabilities),
    })

    lastOpened = chat
    void chat.ended.then(() => {
      lifetime.abort()
      onExit(chat)
    })
    return chat
  }

  function reopen(params: ChatParams): Promise<Chat> {
    close()

    const lifetime = new AbortController()
    launched = { params, chat: launch(params, lifetime), lifetime }
    launched.chat.catch(() => lifetime.abort())
    return launched.chat
  }

  async function open(params: ChatParams): Promise<Chat> {
    const chat = await (launched && isSameChat(launched, params) ? launched.chat : reopen(params))
    await chat.chooseIfChanged(params)
    return chat
  }

  async function openForPrompt(params: ChatParams): Promise<Chat> {
    const chat = await open(params)
    // The folder may have been deleted under an agent that was already running.
    await findChatFolder(roots, chat.folder)
    return chat
  }

  return { open, openForPrompt, close, watch, findFolder: () => lastOpened?.folder }
}
