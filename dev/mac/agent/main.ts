// A real ACP process that follows a script. It reads and edits the demo's scratch files.
import { randomUUID } from 'node:crypto'
import { Readable, Writable } from 'node:stream'

import {
  agent,
  type AgentContext,
  ndJsonStream,
  PROTOCOL_VERSION,
  type PromptRequest,
  type PromptResponse,
  type SessionUpdate,
} from '@agentclientprotocol/sdk'

import { openMemory, type SavedChat, userSays } from './memory'
import { describeOptions, FIRST_CHOICES } from './options'
import { askToApprovePlan } from './scenes/stepScenes'
import { reportUsage } from './scenes/usageScenes'
import { COMMANDS, playScript } from './script'
import { createSteering } from './steering'

const [memoryFolder = '', projectsFolder = '', askFirstModeId = ''] = process.argv.slice(2)
const memory = openMemory(memoryFolder, projectsFolder)

const chosen = { ...FIRST_CHOICES }
const steering = createSteering()
/** Only Claude Code and Codex can be steered. They are recognised by their ask-first modes. */
const canSteer = ['default', 'read-only'].includes(askFirstModeId)
let chat: SavedChat
let turn = new AbortController()

async function open(client: AgentContext, opened: SavedChat, replay: SessionUpdate[] = []) {
  chat = opened
  const commands: SessionUpdate = {
    sessionUpdate: 'available_commands_update',
    availableCommands: COMMANDS,
  }
  for (const update of [...replay, commands]) {
    await client.notify('session/update', { sessionId: chat.sessionId, update })
  }

  return { sessionId: chat.sessionId, configOptions: describeOptions(chosen, askFirstModeId) }
}

async function answer(
  client: AgentContext,
  { sessionId, prompt }: PromptRequest,
): Promise<PromptResponse> {
  // Later text blocks are the bridge's undo notes, which must not trigger a scene.
  const text = prompt.find((block) => block.type === 'text')?.text ?? ''
  const { signal } = (turn = new AbortController())

  function send(update: SessionUpdate): Promise<void> {
    chat.history.push(update)
    return client.notify('session/update', { sessionId, update })
  }

  function startAsking(): Promise<void> {
    chosen.mode = askFirstModeId
    const configOptions = describeOptions(chosen, askFirstModeId)
    const update: SessionUpdate = { sessionUpdate: 'config_option_update', configOptions }
    return client.notify('session/update', { sessionId, update })
  }

  chat.history.push(userSays(text))
  chat.title ??= text
  memory.save(chat)
  try {
    const stage = {
      client,
      sessionId,
      cwd: chat.cwd,
      prompt,
      text,
      asksFirst: chosen.mode === askFirstModeId,
      startAsking: askFirstModeId ? startAsking : undefined,
      signal,
      send,
    }
    await reportUsage(stage, chosen)
    await steering.play(stage, chosen.mode === 'plan' ? askToApprovePlan : playScript)
    return { stopReason: 'end_turn' }
  } catch (error) {
    if (signal.aborted) return { stopReason: 'cancelled' }
    throw error
  } finally {
    memory.save(chat)
  }
}

agent({ name: 'farperch-demo' })
  .onRequest('initialize', () => ({
    protocolVersion: PROTOCOL_VERSION,
    _meta: { steering: { supported: canSteer } },
    agentCapabilities: {
      loadSession: true,
      promptCapabilities: { image: true },
      sessionCapabilities: { list: {}, resume: {} },
    },
  }))
  .onRequest('session/new', ({ client, params }) =>
    open(client, { sessionId: randomUUID(), cwd: params.cwd, history: [] }),
  )
  .onRequest('session/resume', ({ client, params }) => open(client, memory.read(params.sessionId)))
  .onRequest('session/load', ({ client, params }) => {
    const saved = memory.read(params.sessionId)
    return open(client, saved, saved.history)
  })
  .onRequest('session/list', () => ({
    sessions: memory.list().map(({ history, ...info }) => info),
  }))
  .onRequest('session/set_config_option', ({ params }) => {
    chosen[params.configId] = params.value
    return { configOptions: describeOptions(chosen, askFirstModeId) }
  })
  .onRequest('session/prompt', ({ client, params }) => answer(client, params))
  .onRequest(
    '_session/steering',
    (params) => params as PromptRequest,
    ({ params }) => steering.steer(params.prompt),
  )
  .onNotification('session/cancel', () => turn.abort())
  .connect(
    ndJsonStream(
      Writable.toWeb(process.stdout),
      Readable.toWeb(process.stdin) as ReadableStream<Uint8Array>,
    ),
  )
