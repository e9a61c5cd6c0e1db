import type { ToolAction } from '@farperch/protocol'
import FilePen from 'lucide-react-native/icons/file-pen'
import Globe from 'lucide-react-native/icons/globe'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import Wrench from 'lucide-react-native/icons/wrench'

import type { Allowance } from '../../services/chat/transcript/approvals'
import { summariseTool } from '../../services/chat/transcript/toolSummary'
import type { Tone } from '../../theme'
import type { ToolPart } from '../../types/chat'
import { DiffCounts } from '../code/DiffCounts'
import type { Glyph } from '../ui/Icon'
import { Text } from '../ui/Text'
import { FoldCard } from './FoldCard'
import { ToolDetail } from './ToolDetail'

/** A change this small is worth showing unasked. */
const MAX_LINES_SHOWN_OPEN = 8

interface Look {
  icon: Glyph
  running: string
  done: string
}

const OTHER_TOOL: Look = { icon: Wrench, running: 'Using', done: 'Used' }

const LOOKS: Partial<Record<ToolAction, Look>> = {
  edit: { icon: FilePen, running: 'Editing', done: 'Edited' },
  command: { icon: SquareTerminal, running: 'Running', done: 'Ran' },
  fetch: { icon: Globe, running: 'Fetching', done: 'Fetched' },
}

const ALLOWANCES: Record<Allowance, string> = {
  allow_once: 'Allowed',
  allow_always: 'Always allowed',
}

function describeState(
  { status, exitCode }: ToolPart,
  look: Look,
  isLive: boolean,
): { label: string; tone: Tone } {
  if (status === 'failed' || exitCode) return { label: 'Failed', tone: 'failed' }
  if (status === 'done') return { label: look.done, tone: 'good' }

  return isLive ? { label: look.running, tone: 'accent' } : { label: 'Started', tone: 'secondary' }
}

interface Props {
  tool: ToolPart
  isLive: boolean
  allowance?: Allowance
}

export function ToolCard({ tool, isLive, allowance }: Props) {
  const look = LOOKS[tool.action] ?? OTHER_TOOL
  const { diffs = [], command, exitCode } = tool
  const added = diffs.reduce((sum, diff) => sum + diff.added, 0)
  const removed = diffs.reduce((sum, diff) => sum + diff.removed, 0)
  const hasDiff = diffs.length > 0

  return (
    <FoldCard
      {...describeState(tool, look, isLive)}
      icon={look.icon}
      summary={summariseTool(tool)}
      summaryVariant={command === undefined ? 'small' : 'code'}
      note={allowance && ALLOWANCES[allowance]}
      trailing={hasDiff && <DiffCounts added={added} removed={removed} />}
      startsOpen={hasDiff && tool.status === 'done' && added + removed <= MAX_LINES_SHOWN_OPEN}
    >
      {!hasDiff && command === undefined && <Text variant="small">{tool.title}</Text>}
      <ToolDetail {...tool} />
      {exitCode !== undefined && (
        <Text variant="small" tone={exitCode === 0 ? 'faint' : 'failed'}>
          Exit code {exitCode}
        </Text>
      )}
    </FoldCard>
  )
}
