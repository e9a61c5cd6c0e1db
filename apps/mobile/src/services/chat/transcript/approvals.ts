import type { ApprovalOption } from '@farperch/protocol'

import type { ApprovalPart, Part, ToolPart } from '../../../types/chat'

type Verdict = ApprovalOption['kind'] | 'withdrawn'
export type Allowance = 'allow_once' | 'allow_always'

export const isLookup = ({ action }: ToolPart) => action === 'read' || action === 'search'

/** Absent while the agent waits. */
export function readVerdict({ outcome, options }: ApprovalPart): Verdict | undefined {
  if (!outcome || outcome === 'withdrawn') return outcome

  return options.find(({ id }) => outcome.optionIds.includes(id))?.kind ?? 'withdrawn'
}

function showsWhatWasAsked(tool: ToolPart, { command, diffs, detail }: ApprovalPart): boolean {
  const lacksDiffs = diffs !== undefined && tool.diffs === undefined
  return !isLookup(tool) && detail === undefined && command === tool.command && !lacksDiffs
}

/** A tool call and its approval share one card: the approval's until it is allowed, then the call's. */
export function pairApprovals(parts: Part[]) {
  const tools = new Map<string | undefined, ToolPart>()
  const hidden = new Set<Part>()
  const allowances = new Map<Part, Allowance>()

  for (const tool of parts.filter((part) => part.kind === 'tool')) tools.set(tool.toolId, tool)

  for (const approval of parts.filter((part) => part.kind === 'approval')) {
    const tool = tools.get(approval.toolId)
    if (!tool) continue

    const verdict = readVerdict(approval)
    const isAllowed = verdict === 'allow_once' || verdict === 'allow_always'
    if (isAllowed && showsWhatWasAsked(tool, approval)) {
      hidden.add(approval)
      allowances.set(tool, verdict)
    }
    // A call that went ahead without leave must still be seen.
    if (!isAllowed && tool.status !== 'done') hidden.add(tool)
  }
  return { hidden, allowances }
}
