import type { ContentBlock, SessionUpdate, StopReason } from '@agentclientprotocol/sdk'
import type { ChatCapabilities, ChunkBody, Params } from '@farperch/protocol'

import { openSession } from './acp/agentProcess'
import { type ChatPaths, describeApproval } from './acp/approvals'
import {
  applyReport,
  applyUpdate,
  type ChatConfig,
  describeConfig,
  findOption,
  findStartModeId,
  hasChoice,
} from './acp/chatOptions'
import type { KeepImage } from './acp/images'
import { createOwnMessages } from './acp/ownMessages'
import { readIsBusy, steer } from './acp/steering'
import { createTranslator } from './acp/translator'
import type { Launch, AgentRegistry } from './agentRegistry'
import type { Ask } from './requests'

type Choices = Pick<Params<'agent.open'>, 'modelId' | 'modeId' | 'options'>

export interface ChatRequest extends Omit<Launch, 'listener'>, ChatPaths, Choices {
  remoteSessionId?: string
  onChunk: (chunk: ChunkBody) => void
  onBusy: (isBusy: boolean) => void
  onCapabilities: (capabilities: ChatCapabilities) => void
  ask: Ask
  keepImage: KeepImage
}

export type Chat = Awaited<ReturnType<typeof openChat>>

/** One agent process, holding one chat. It lasts until the request's signal aborts. */
export async function openChat(registry: AgentRegistry, request: ChatRequest) {
  const { agentId, cwd, signal, remoteSessionId, onChunk, onCapabilities, ask } = request
  const { translate, mergeRequest, restartClock, finishTurn } = createTranslator(request.keepImage)
  const { label, askFirstModeId } = registry.slot(agentId)
  const ownMessages = createOwnMessages(agentId, label, (update) =>
    translate(update).forEach(onChunk),
  )
  const chosen = new Map<string, string>()
  let config: ChatConfig = { commands: [], options: [] }
  let isOpen = false

  function onUpdate(update: SessionUpdate): void {
    const isBusy = readIsBusy(update)
    if (isBusy !== undefined) request.onBusy(isBusy)

    const before = config
    config = applyUpdate(config, update)

    if (!isOpen) return

    if (config !== before) onCapabilities(capabilities())
    else ownMessages.handleUpdate(update)
  }

  const agent = await registry.start({
    agentId,
    cwd,
    signal,
    listener: {
      onUpdate,
      onChunk,
      describeApproval: (call) => describeApproval(call, mergeRequest(call), request),
      onAllowed: (toolCallId) => restartClock(toolCallId).forEach(onChunk),
      ask,
    },
  })
  const session = await openSession(agent, {
    cwd,
    remoteSessionId,
  })
  const { sessionId } = session

  function capabilities(): ChatCapabilities {
    const acceptsImages = agent.capabilities.promptCapabilities?.image ?? false
    return { ...describeConfig(config, askFirstModeId), acceptsImages }
  }

  async function setOption(optionId: string, value: string): Promise<void> {
    const option = findOption(config.options, optionId)
    if (!option || !hasChoice(option, value) || option.currentId === value) return

    const { configId } = option
    if (configId) {
      const report = await agent.request('session/set_config_option', {
        sessionId,
        configId,
        value,
      })
      config = applyReport(config, report)
    } else {
      await agent.request('session/set_mode', { sessionId, modeId: value })
      config = applyUpdate(config, { sessionUpdate: 'current_mode_update', currentModeId: value })
    }
  }

  /** Skips unchanged choices, so a mode that the agent changed itself is not set back. */
  async function chooseIfChanged({ modelId, modeId, options }: Choices): Promise<void> {
    // The model goes first, because it decides which choices the other options have.
    for (const [optionId, value] of Object.entries({ model: modelId, mode: modeId, ...options })) {
      if (value === undefined || value === chosen.get(optionId)) continue

      await setOption(optionId, value)
      chosen.set(optionId, value)
    }
  }

  function choose(choices: Choices): Promise<void> {
    chosen.clear()
    return chooseIfChanged(choices)
  }

  async function prompt(blocks: ContentBlock[]): Promise<StopReason> {
    try {
      const answer = agent.request('session/prompt', { sessionId, prompt: blocks })
      return (await ownMessages.awaitAnswer(answer)).stopReason
    } finally {
      finishTurn().forEach(onChunk)
    }
  }

  config = applyReport(config, session)
  await choose({ ...request, modeId: findStartModeId(config, [request.modeId, askFirstModeId]) })
  isOpen = true
  // A restarted agent may no longer offer every choice that the phone has cached.
  onCapabilities(capabilities())

  return {
    label: agent.label,
    remoteSessionId: sessionId,
    folder: cwd,
    ended: agent.ended,
    capabilities,
    choose,
    chooseIfChanged,
    prompt,
    steer: (blocks: ContentBlock[]) => steer(agent, sessionId, blocks),
    cancel: () => agent.cancel(sessionId),
  }
}
