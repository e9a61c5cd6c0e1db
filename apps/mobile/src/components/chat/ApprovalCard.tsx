import { countOf } from '@farperch/protocol'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import ShieldX from 'lucide-react-native/icons/shield-x'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { readVerdict } from '../../services/chat/transcript/approvals'
import { summariseTool } from '../../services/chat/transcript/toolSummary'
import { parseMarkdown } from '../../services/code/markdown/markdownStream'
import type { ApprovalPart } from '../../types/chat'
import { MarkdownStack } from '../code/markdown/MarkdownView'
import { ApprovalButtons } from './ApprovalButtons'
import { FoldCard } from './FoldCard'
import { ToolDetail } from './ToolDetail'
import { WaitingCard } from './WaitingCard'

const VERDICTS = {
  allow_once: { label: 'Allowed', tone: 'good', icon: ShieldCheck },
  allow_always: { label: 'Always allowed', tone: 'good', icon: ShieldCheck },
  reject_once: { label: 'Denied', tone: 'failed', icon: ShieldX },
  reject_always: { label: 'Always denied', tone: 'failed', icon: ShieldX },
  withdrawn: { label: 'Withdrawn', tone: 'secondary', icon: ShieldOff },
} as const

function titleOf({ command, diffs, title }: ApprovalPart): string {
  if (command !== undefined) return 'Run a command'
  if (!diffs) return title ?? 'Use a tool'

  const fileCount = new Set(diffs.map(({ path }) => path)).size
  return fileCount === 1 ? 'Edit a file' : `Edit ${countOf(fileCount, 'file')}`
}

export function ApprovalCard({ turnId, approval }: { turnId: string; approval: ApprovalPart }) {
  const { turns } = useMac().chat
  const { offlineReason } = useConnection()
  const { requestId, options, command, diffs, detail } = approval
  const answer = useAction((optionId: string) => turns.approve(turnId, requestId, optionId))

  const subject = (
    <>
      <ToolDetail command={command} diffs={diffs} />
      {detail !== undefined && <MarkdownStack blocks={parseMarkdown(detail)} />}
    </>
  )

  const verdict = readVerdict(approval)
  if (verdict) {
    return (
      <FoldCard
        {...VERDICTS[verdict]}
        summary={summariseTool(approval)}
        summaryVariant={command === undefined ? 'small' : 'code'}
      >
        {subject}
      </FoldCard>
    )
  }

  return (
    <WaitingCard status="Needs your approval" title={titleOf(approval)}>
      {subject}
      <ApprovalButtons
        options={options}
        disabled={answer.isRunning || offlineReason !== undefined}
        onPick={answer.run}
      />
    </WaitingCard>
  )
}
