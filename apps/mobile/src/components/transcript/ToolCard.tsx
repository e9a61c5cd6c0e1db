import { countOf, type ToolAction } from '@farperch/protocol'
import FilePen from 'lucide-react-native/icons/file-pen'
import Globe from 'lucide-react-native/icons/globe'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import Wrench from 'lucide-react-native/icons/wrench'

import type { ToolPart } from '../../db/turnShapes'
import { fileNameOf } from '../../services/text/paths'
import type { Tone } from '../../theme'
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

function describeState(
  { status, exitCode }: ToolPart,
  look: Look,
  isLive: boolean,
): { label: string; tone: Tone } {
  if (status === 'failed' || exitCode) return { label: 'Failed', tone: 'failed' }
  if (status === 'done') return { label: look.done, tone: 'good' }

  return isLive ? { label: look.running, tone: 'accent' } : { label: 'Started', tone: 'secondary' }
}

function summarise({ diffs = [], command, title }: ToolPart): string {
  const [path, ...otherPaths] = new Set(diffs.map((diff) => diff.path))
  if (path) return otherPaths.length > 0 ? countOf(otherPaths.length + 1, 'file') : fileNameOf(path)

  // Codex wraps each command in a shell, and titles it with the command alone.
  return command === undefined || command.includes(title) ? title : command
}

export function ToolCard({ tool, isLive }: { tool: ToolPart; isLive: boolean }) {
  const look = LOOKS[tool.action] ?? OTHER_TOOL
  const { diffs = [], command, exitCode } = tool
  const added = diffs.reduce((sum, diff) => sum + diff.added, 0)
  const removed = diffs.reduce((sum, diff) => sum + diff.removed, 0)
  const hasDiff = diffs.length > 0

  return (
    <FoldCard
      {...describeState(tool, look, isLive)}
      icon={look.icon}
      summary={summarise(tool)}
      summaryVariant={command === undefined ? 'small' : 'code'}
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
