import { isDeepStrictEqual } from 'node:util'

import type { ToolCallStatus, ToolCallUpdate } from '@agentclientprotocol/sdk'
import { type ChunkBody, shorten } from '@farperch/protocol'

import type { ApprovalSubject } from './clientApp'
import {
  ACTIONS,
  readAddedOutput,
  readCommand,
  readDiffs,
  readExitCode,
  readText,
  readWholeOutput,
} from './toolFields'
import { createToolOutput, type ToolOutput } from './toolOutput'

type Tool = ChunkBody<'tool'>

const MAX_TITLE_LENGTH = 300

const STATUSES: Record<ToolCallStatus, Tool['status']> = {
  pending: 'running',
  in_progress: 'running',
  completed: 'done',
  failed: 'failed',
}

function mergeUpdate(update: ToolCallUpdate, known?: Tool): Tool {
  const files = update.locations?.map(({ path, line }) => ({ path, line: line ?? undefined }))
  return {
    kind: 'tool',
    toolId: update.toolCallId,
    action: update.kind ? ACTIONS[update.kind] : (known?.action ?? 'other'),
    title: shorten(update.title ?? known?.title ?? 'Tool', MAX_TITLE_LENGTH),
    status: update.status ? STATUSES[update.status] : (known?.status ?? 'running'),
    files: files ?? known?.files ?? [],
    command: readCommand(update) ?? known?.command,
    exitCode: readExitCode(update) ?? known?.exitCode,
    diffs: readDiffs(update) ?? known?.diffs,
  }
}

function carriesOutput(update: ToolCallUpdate, { action, status, files }: Tool): boolean {
  if (status === 'failed') return true
  // The viewer shows a file that was read, and the diff shows an edit.
  if (action === 'edit' || (action === 'read' && files.length > 0)) return false

  // Text that comes along with the input only describes the call.
  return status === 'done' || update.rawInput === undefined
}

function describeInput(update: ToolCallUpdate, rawInput: unknown): string | undefined {
  return (
    readText(update) ||
    (rawInput ? `\`\`\`json\n${JSON.stringify(rawInput, null, 2)}\n\`\`\`` : undefined)
  )
}

/** Gathers the partial updates of each tool call into whole ones. */
export function createToolCalls() {
  const calls = new Map<string, { tool: Tool; output: ToolOutput; rawInput: unknown }>()

  function apply(update: ToolCallUpdate): ChunkBody[] {
    const known = calls.get(update.toolCallId)
    const tool = mergeUpdate(update, known?.tool)
    const output = known?.output ?? createToolOutput(tool.toolId)
    calls.set(tool.toolId, { tool, output, rawInput: update.rawInput ?? known?.rawInput })

    const wholeOutput = carriesOutput(update, tool) ? readWholeOutput(update) : ''
    return [
      ...(isDeepStrictEqual(tool, known?.tool) ? [] : [tool]),
      ...(wholeOutput ? output.replace(wholeOutput) : output.append(readAddedOutput(update))),
      ...(tool.status === 'running' ? [] : output.flush()),
    ]
  }

  function describeApproval(request: ToolCallUpdate): ApprovalSubject {
    const known = calls.get(request.toolCallId)
    const { toolId, action, title, command, diffs } = mergeUpdate(request, known?.tool)
    // Any tool can have an input named `command`, and the rest of its input then matters too.
    const speaksForItself = (action === 'command' && command !== undefined) || diffs !== undefined
    const detail = speaksForItself
      ? undefined
      : describeInput(request, request.rawInput ?? known?.rawInput)

    return { toolId, action, title, command, diffs, detail }
  }

  /** Gives up held output. A command in the background is remembered, as it may yet report. */
  function finishTurn(): ChunkBody[] {
    const held = [...calls.values()].flatMap(({ output }) => output.flush())
    for (const [toolId, { tool }] of calls) {
      if (tool.status !== 'running') calls.delete(toolId)
    }
    return held
  }

  return { apply, describeApproval, finishTurn }
}
