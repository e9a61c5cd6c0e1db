import { isDeepStrictEqual } from 'node:util'

import type { ToolCallStatus, ToolCallUpdate } from '@agentclientprotocol/sdk'
import { type ChunkBody, shorten } from '@farperch/protocol'

import type { RequestedCall } from './approvals'
import { toRecordedDiffs } from './editDiffs'
import {
  ACTIONS,
  readAddedOutput,
  readCommand,
  readEditKind,
  readEdits,
  readExitCode,
  readParentToolId,
  readWholeOutput,
} from './toolFields'
import { createToolOutput, type ToolOutput } from './toolOutput'

type Tool = ChunkBody<'tool'>

interface Call extends RequestedCall {
  output: ToolOutput
  /** The state last sent to the phone. Undefined for a call seen only in a permission request. */
  sent?: Tool
}

const MAX_TITLE_LENGTH = 300

const STATUSES: Record<ToolCallStatus, Tool['status']> = {
  pending: 'running',
  in_progress: 'running',
  completed: 'done',
  failed: 'failed',
}

function mergeTool(update: ToolCallUpdate, known?: Tool): Tool {
  const files = update.locations?.map(({ path, line }) => ({ path, line: line ?? undefined }))
  const edits = readEdits(update)
  const exitCode = readExitCode(update) ?? known?.exitCode
  const status = update.status ? STATUSES[update.status] : (known?.status ?? 'running')

  return {
    kind: 'tool',
    toolId: update.toolCallId,
    action: update.kind ? ACTIONS[update.kind] : (known?.action ?? 'other'),
    editKind: readEditKind(update) ?? known?.editKind,
    title: shorten(update.title ?? known?.title ?? 'Tool', MAX_TITLE_LENGTH),
    // Cursor and Copilot report a command as completed whatever its exit code.
    status: status === 'done' && exitCode ? 'failed' : status,
    files: files ?? known?.files ?? [],
    command: readCommand(update) ?? known?.command,
    exitCode,
    diffs: edits ? toRecordedDiffs(edits) : known?.diffs,
    parentToolId: readParentToolId(update) ?? known?.parentToolId,
    startedAt: status === 'running' ? (known?.startedAt ?? Date.now()) : undefined,
  }
}

function mergeCall(update: ToolCallUpdate, known?: Call): Call {
  return {
    tool: mergeTool(update, known?.tool),
    kind: update.kind ?? known?.kind,
    rawInput: update.rawInput ?? known?.rawInput,
    edits: readEdits(update) ?? known?.edits,
    output: known?.output ?? createToolOutput(update.toolCallId),
    sent: known?.sent,
  }
}

function carriesOutput(update: ToolCallUpdate, { action, status, files }: Tool): boolean {
  if (status === 'failed') return true
  // Reads and edits need no output: the phone shows the file or the diff.
  if (action === 'edit' || (action === 'read' && files.length > 0)) return false

  // Text that comes along with the input only describes the call.
  return status === 'done' || update.rawInput === undefined
}

/** Merges each tool call's partial updates into its full state. */
export function createToolCalls() {
  const calls = new Map<string, Call>()

  function apply(update: ToolCallUpdate): ChunkBody[] {
    const call = mergeCall(update, calls.get(update.toolCallId))
    const { tool, output, sent } = call
    calls.set(tool.toolId, { ...call, sent: tool })

    const wholeOutput = carriesOutput(update, tool) ? readWholeOutput(update) : ''
    return [
      ...(isDeepStrictEqual(tool, sent) ? [] : [tool]),
      ...(wholeOutput ? output.replace(wholeOutput) : output.append(readAddedOutput(update))),
      ...(tool.status === 'running' ? [] : output.flush()),
    ]
  }

  /** A request can arrive before its tool call, so it is stored for later updates to merge into. */
  function mergeRequest(request: ToolCallUpdate): RequestedCall {
    const known = calls.get(request.toolCallId)
    const call = mergeCall(request, known)
    if (!known) calls.set(request.toolCallId, call)

    return call
  }

  /** Called on approval, so that the wait for the user does not count as running time. */
  function restartClock(toolCallId: string): ChunkBody[] {
    const call = calls.get(toolCallId)
    if (!call) return []

    call.tool = { ...call.tool, startedAt: undefined }
    return call.sent ? apply({ toolCallId }) : []
  }

  function appendOutput(toolCallId: string, text: string): ChunkBody[] {
    return calls.get(toolCallId)?.output.append(text) ?? []
  }

  /** Flushes buffered output. Background commands are kept, as they may still report. */
  function finishTurn(): ChunkBody[] {
    const held = [...calls.values()].flatMap(({ output }) => output.flush())
    for (const [toolId, { sent }] of calls) {
      if (sent?.status !== 'running') calls.delete(toolId)
    }
    return held
  }

  return { apply, mergeRequest, restartClock, appendOutput, finishTurn }
}
