import { randomUUID } from 'node:crypto'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'

import type { PermissionOption, RequestPermissionRequest, ToolCall } from '@agentclientprotocol/sdk'

import { pause, type Stage } from './stage'

type Tool = Omit<ToolCall, 'toolCallId'>

const OPTIONS: PermissionOption[] = [
  { optionId: 'yes', name: 'Yes', kind: 'allow_once' },
  { optionId: 'always', name: 'Yes, and don’t ask again in this chat', kind: 'allow_always' },
  { optionId: 'no', name: 'No', kind: 'reject_once' },
]

const ASKING_KINDS: Tool['kind'][] = ['edit', 'delete', 'execute']

const trustedChats = new Set<string>()

async function isAllowed(
  { client, sessionId, asksFirst }: Stage,
  { kind }: Tool,
  toolCallId: string,
) {
  const mustAsk = asksFirst && ASKING_KINDS.includes(kind) && !trustedChats.has(sessionId)
  if (!mustAsk) return true

  const request: RequestPermissionRequest = {
    sessionId,
    toolCall: { toolCallId },
    options: OPTIONS,
  }
  const { outcome } = await client.request('session/request_permission', request)
  if (outcome.outcome !== 'selected') return false

  if (outcome.optionId === 'always') trustedChats.add(sessionId)
  return outcome.optionId !== 'no'
}

/** Reports a tool call, asks if needed, and runs it. Returns undefined if the user denies it. */
export async function callTool(
  stage: Stage,
  tool: Tool,
  work: () => Promise<string>,
): Promise<string | undefined> {
  const toolCallId = randomUUID()
  await stage.send({ sessionUpdate: 'tool_call', toolCallId, status: 'pending', ...tool })

  if (!(await isAllowed(stage, tool, toolCallId))) {
    await stage.send({ sessionUpdate: 'tool_call_update', toolCallId, status: 'failed' })
    return undefined
  }

  await pause(stage, 200)
  const text = await work()
  const content = text ? [{ type: 'content', content: { type: 'text', text } } as const] : undefined
  await stage.send({ sessionUpdate: 'tool_call_update', toolCallId, status: 'completed', content })
  return text
}

export async function listSwiftFiles({ cwd }: Stage): Promise<string[]> {
  const names = await readdir(cwd, { recursive: true })
  return names.filter((name) => name.endsWith('.swift')).map((name) => join(cwd, name))
}

export async function read(stage: Stage, path: string): Promise<string> {
  const tool: Tool = { kind: 'read', title: `Read ${basename(path)}`, locations: [{ path }] }
  return (await callTool(stage, tool, () => readFile(path, 'utf8'))) ?? ''
}

/** Returns whether the edit was made. */
export async function edit(
  stage: Stage,
  path: string,
  change: (text: string) => string,
): Promise<boolean> {
  const oldText = await readFile(path, 'utf8')
  const newText = change(oldText)
  const tool: Tool = {
    kind: 'edit',
    title: `Edit ${basename(path)}`,
    locations: [{ path }],
    content: [{ type: 'diff', path, oldText, newText }],
  }

  return (await callTool(stage, tool, () => writeFile(path, newText).then(() => ''))) !== undefined
}
