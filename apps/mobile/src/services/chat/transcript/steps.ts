import type { ApprovalOption, ChunkBody } from '@farperch/protocol'

import type { ApprovalPart, Part, ToolPart } from '../../../types/chat'

export type StepPart = ChunkBody<'thought'> | ToolPart | ApprovalPart

/** One thing that the agent did or asked to do. */
export interface Step {
  /** The index of the step's part in the reply. */
  position: number
  part: StepPart
  /** `unfinished` is a call whose end was never reported. `decided` is an approval by itself. */
  state: 'running' | 'done' | 'failed' | 'unfinished' | 'decided'
  /** The request that allowed this call. */
  approval?: ApprovalPart
}

/** Steps that share a row. `name` stays the same as steps are added, so it works as a key. */
interface StepGroup {
  name: string
  steps: Step[]
}

export type Verdict = ApprovalOption['kind'] | 'withdrawn'

export const isStepPart = (part?: Part): part is StepPart =>
  part?.kind === 'thought' || part?.kind === 'tool' || part?.kind === 'approval'

/** Returns undefined while the agent waits for an answer. */
export function readVerdict({ outcome, options }: ApprovalPart): Verdict | undefined {
  if (!outcome || outcome === 'withdrawn') return outcome

  return options.find(({ id }) => outcome.optionIds.includes(id))?.kind ?? 'withdrawn'
}

const isAllowed = (approval: ApprovalPart) => readVerdict(approval)?.startsWith('allow') ?? false

/** A call and its approval are one step: the approval until it is allowed, and then the call. */
function pairApprovals(parts: StepPart[]) {
  const tools = parts.filter((part) => part.kind === 'tool')
  const hidden = new Set<StepPart>()
  const approvals = new Map<StepPart, ApprovalPart>()

  for (const approval of parts.filter((part) => part.kind === 'approval')) {
    // An approval that waits is pinned above the composer instead.
    if (!approval.outcome) hidden.add(approval)

    const tool = tools.find(({ toolId }) => toolId === approval.toolId)
    if (!tool || approvals.has(tool)) continue

    // A call that went ahead without permission must still be seen.
    const wasHeldBack = !isAllowed(approval) && tool.status !== 'done'
    if (approval.isPlan || wasHeldBack) {
      hidden.add(tool)
    } else if (isAllowed(approval) && approval.command === tool.command) {
      hidden.add(approval)
      approvals.set(tool, approval)
    }
  }
  return { hidden, approvals }
}

function readState(part: StepPart, canRun: boolean): Step['state'] {
  if (part.kind === 'thought') return 'done'
  if (part.kind === 'approval') return 'decided'
  if (part.status === 'running') return canRun ? 'running' : 'unfinished'

  return part.exitCode ? 'failed' : part.status
}

/**
 * Groups parts that follow each other, from position `start` on. Steps that went well fold
 * together. Any other has a row of its own, and those still running come last.
 */
export function groupSteps(parts: StepPart[], start: number, canRun: boolean): StepGroup[] {
  const { hidden, approvals } = pairApprovals(parts)
  let folded: StepGroup = { name: `from ${start}`, steps: [] }
  const groups = [folded]
  const running: StepGroup[] = []

  parts.forEach((part, offset) => {
    if (hidden.has(part)) return

    const position = start + offset
    const step = { position, part, state: readState(part, canRun), approval: approvals.get(part) }
    const alone = { name: String(position), steps: [step] }

    if (step.state === 'done') {
      folded.steps.push(step)
    } else if (step.state === 'running') {
      running.push(alone)
    } else {
      folded = { name: `from ${position + 1}`, steps: [] }
      groups.push(alone, folded)
    }
  })
  return [...groups.filter(({ steps }) => steps.length > 0), ...running]
}

/** Prefers the approval's diffs, which are complete. A tool call's may be cut or missing. */
export function readDiffs({ part, approval }: Step) {
  return approval?.diffs ?? (part.kind === 'thought' ? undefined : part.diffs) ?? []
}
