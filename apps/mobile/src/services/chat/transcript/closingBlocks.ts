import type { ToolAction } from '@farperch/protocol'

import type { Part, Reply, Turn } from '../../../types/chat'
import { isLive, isStopPending, readActivity } from '../replyStates'
import type { BlockContent } from './blocks'

const TOOL_ACTIVITIES: Record<ToolAction, string> = {
  read: 'Reading',
  search: 'Searching',
  edit: 'Editing',
  command: 'Running a command',
  fetch: 'Fetching',
  other: 'Working',
}

function describeProgress(reply: Reply): string {
  if (reply.status === 'sending') return 'Sending'
  if (readActivity(reply) === 'waiting') return 'Waiting for you'

  const lastKind = reply.parts.at(-1)?.kind
  if (lastKind === 'text') return 'Writing'
  if (lastKind === 'thought') return 'Thinking'

  const tool = reply.parts.findLast((part) => part.kind === 'tool')
  return tool?.status === 'running' ? TOOL_ACTIVITIES[tool.action] : 'Working'
}

function listEditedPaths(part: Part): string[] {
  if (part.kind !== 'tool' || part.action !== 'edit' || part.status !== 'done') return []

  return (part.diffs ?? part.files).map(({ path }) => path)
}

function findEdits({ parts }: Reply): BlockContent | undefined {
  const reportedPaths = [...new Set(parts.flatMap(listEditedPaths))]
  const changes = parts.findLast((part) => part.kind === 'changes')
  const files = changes?.files ?? reportedPaths

  return files.length > 0 ? { kind: 'edits', reportedPaths, changes } : undefined
}

/** Finds the last turn that changed files. Returns undefined while a turn is running. */
export function findLatestEditingTurn(turns: Turn[]): Turn | undefined {
  const latest = turns.findLast(({ reply }) => isLive(reply) || findEdits(reply))
  return latest && !isLive(latest.reply) ? latest : undefined
}

/** Lists the blocks under a reply: its progress while it runs, and its outcome afterwards. */
export function listClosingBlocks({ reply, createdAt }: Turn, isLastTurn: boolean): BlockContent[] {
  if (isLive(reply)) return [{ kind: 'progress', doing: describeProgress(reply), since: createdAt }]
  if (isStopPending(reply)) return [{ kind: 'stopping' }]

  const edits = findEdits(reply)
  const blocks: BlockContent[] = edits ? [edits] : []

  if (reply.failure) blocks.push({ kind: 'failure', failure: reply.failure, canRetry: isLastTurn })
  else if (reply.status === 'stopped') blocks.push({ kind: 'outcome', text: 'Stopped' })
  else if (reply.parts.length === 0) {
    blocks.push({ kind: 'outcome', text: 'Finished with nothing to say' })
  }
  if (reply.lateWork && readActivity(reply) === 'working') blocks.push({ kind: 'lateWork' })

  return blocks
}
