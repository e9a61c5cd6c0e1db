import type { ContentBlock, SessionUpdate, StopReason } from '@agentclientprotocol/sdk'
import type { ChatCapabilities, ChunkBody } from '@farperch/protocol'

import {
  applyReport,
  applyUpdate,
  type ChatOptions,
  findAskFirstId,
  hasChoice,
  type Setting,
} from './acp/chatOptions'
import { openSession } from './acp/openSession'
import { createTranslator } from './acp/translator'
import type { Ask } from './requests'
import type { Launch, Roster } from './roster'

interface Choices {
  modelId?: string
  modeId?: string
}

export interface ChatRequest extends Omit<Launch, 'listener'>, Choices {
  remoteSessionId?: string
  onChunk: (chunk: ChunkBody) => void
  onCapabilities: (capabilities: ChatCapabilities) => void
  /** Gets the chat's history, as the agent replays it. */
  onReplay?: (update: SessionUpdate) => void
  ask: Ask
}

export type Chat = Awaited<ReturnType<typeof openChat>>

/** One agent process, holding one chat. It lasts until the request's signal aborts. */
export async function openChat(roster: Roster, request: ChatRequest) {
  const { agentId, cwd, signal, remoteSessionId, onChunk, onCapabilities, onReplay, ask } = request
  const { translate, describeApproval, finishTurn } = createTranslator()
  let options: ChatOptions = { commands: [] }
  let chosen: Choices = {}
  let isOpen = false

  function onUpdate(update: SessionUpdate): void {
    const before = options
    options = applyUpdate(options, update)

    if (!isOpen) onReplay?.(update)
    else if (options !== before) onCapabilities(capabilities())
    else translate(update).forEach(onChunk)
  }

  const agent = await roster.start({
    agentId,
    cwd,
    signal,
    listener: { onUpdate, describeApproval, ask },
  })
  const session = await openSession(agent, {
    cwd,
    remoteSessionId,
    wantsHistory: onReplay !== undefined,
  })
  const { sessionId } = session

  function capabilities(): ChatCapabilities {
    return { ...options, acceptsImages: agent.capabilities.promptCapabilities?.image ?? false }
  }

  async function pick(setting: Setting | undefined, value: string | undefined): Promise<void> {
    if (!setting || !value || !hasChoice(setting, value) || setting.currentId === value) return

    if (setting.configId) {
      const report = await agent.request('session/set_config_option', {
        sessionId,
        configId: setting.configId,
        value,
      })
      options = applyReport(options, report)
    } else {
      await agent.request('session/set_mode', { sessionId, modeId: value })
      options = applyUpdate(options, { sessionUpdate: 'current_mode_update', currentModeId: value })
    }
  }

  async function choose({ modelId, modeId }: Choices): Promise<void> {
    await pick(options.models, modelId)
    await pick(options.modes, modeId)
    chosen = { modelId: modelId ?? chosen.modelId, modeId: modeId ?? chosen.modeId }
  }

  /** Leaves alone what the agent changed by itself, as when it leaves its planning mode. */
  function chooseIfChanged({ modelId, modeId }: Choices): Promise<void> {
    return choose({
      modelId: modelId === chosen.modelId ? undefined : modelId,
      modeId: modeId === chosen.modeId ? undefined : modeId,
    })
  }

  async function prompt(blocks: ContentBlock[]): Promise<StopReason> {
    try {
      const { stopReason } = await agent.request('session/prompt', { sessionId, prompt: blocks })
      return stopReason
    } finally {
      finishTurn().forEach(onChunk)
    }
  }

  options = applyReport(options, session)
  const modeId = hasChoice(options.modes, request.modeId)
    ? request.modeId
    : findAskFirstId(options.modes)
  await choose({ modelId: request.modelId, modeId })
  isOpen = true

  return {
    label: agent.label,
    remoteSessionId: sessionId,
    ended: agent.ended,
    capabilities,
    choose,
    chooseIfChanged,
    prompt,
    cancel: () => agent.cancel(sessionId),
  }
}
