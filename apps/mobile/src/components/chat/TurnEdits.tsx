import { countOf } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import FileDiff from 'lucide-react-native/icons/file-diff'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import type { Block } from '../../services/chat/transcript/blocks'
import { TurnChangesCard } from '../changes/TurnChangesCard'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { StatusLine } from './StatusLine'

/** For a turn with no snapshot, all that is known is what the agent said it edited. */
function ReportedEdits({ fileCount }: { fileCount: number }) {
  const navigation = useNavigation()
  const path = useStore(useMac().sessions.store, ({ current }) => current.projectPath)
  const title = `${countOf(fileCount, 'file')} edited`
  if (!path) return <StatusLine tone="good" text={title} />

  return (
    <RowGroup>
      <Row
        aria-label={`${title}. See changes`}
        title={title}
        subtitle="This turn has no git snapshot to undo"
        leading={<Icon glyph={FileDiff} size={18} tone="good" />}
        onPress={() => navigation.navigate('Project', { path, section: 'changes' })}
      />
    </RowGroup>
  )
}

/** What a turn did to its project's files. */
export function TurnEdits({ block }: { block: Extract<Block, { kind: 'edits' }> }) {
  const { turnId, changes, reportedPaths, isLastTurn } = block
  const sessionId = useStore(useMac().sessions.store, ({ current }) => current.id)
  if (!changes) return <ReportedEdits fileCount={reportedPaths.length} />

  return (
    <TurnChangesCard
      key={turnId}
      turnId={turnId}
      sessionId={sessionId}
      changes={changes}
      reportedPaths={reportedPaths}
      isLatest={isLastTurn}
    />
  )
}
