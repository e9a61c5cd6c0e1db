import { countOf } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import FileDiff from 'lucide-react-native/icons/file-diff'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useRerun } from '../../hooks/builds/useRerun'
import { useMac } from '../../hooks/common/useMac'
import { useOpenApp } from '../../hooks/mirror/useOpenApp'
import type { Block } from '../../services/chat/transcript/blocks'
import { findLatestEditingTurn } from '../../services/chat/transcript/closingBlocks'
import { space } from '../../theme'
import { FirstRunLink, RerunButton, RerunResult } from '../builds/Rerun'
import { TurnChangesCard } from '../changes/TurnChangesCard'
import { buttonRow } from '../ui/buttonRow'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { StatusLine } from './StatusLine'

/** Shows the edits that the agent reported, for a turn that has no snapshot. */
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

/** Shows a turn's file changes. The latest card also offers to repeat the project's last run. */
export function TurnEdits({ block }: { block: Extract<Block, { kind: 'edits' }> }) {
  const { turnId, changes, reportedPaths } = block
  const isLatest = useStore(
    useMac().chat.transcriptStore,
    ({ turns, hasLater }) => !hasLater && findLatestEditingTurn(turns)?.id === turnId,
  )
  const sessions = useMac().sessions.store
  const sessionId = useStore(sessions, ({ current }) => current.id)
  const projectPath = useStore(sessions, ({ current }) => current.projectPath)
  const rerun = useRerun(isLatest ? projectPath : null)
  const openApp = useOpenApp()

  const runButton = rerun && <RerunButton rerun={rerun} style={buttonRow.button} />
  const firstRunLink = isLatest && projectPath !== null && (
    <FirstRunLink projectPath={projectPath} />
  )
  const runResult = rerun ? <RerunResult rerun={rerun} onOpenApp={openApp} /> : firstRunLink
  if (!changes) {
    return (
      <View style={styles.rows}>
        <ReportedEdits fileCount={reportedPaths.length} />
        {runButton}
        {runResult}
      </View>
    )
  }

  return (
    <TurnChangesCard
      key={turnId}
      turnId={turnId}
      sessionId={sessionId}
      changes={changes}
      reportedPaths={reportedPaths}
      isLatest={isLatest}
      runButton={runButton}
      runResult={runResult}
    />
  )
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
})
