import { type ChunkBody, countOf, hasCode } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import FileDiff from 'lucide-react-native/icons/file-diff'
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useChanges } from '../../hooks/changes/useChanges'
import { canBeUndone, countFiles } from '../../services/changes/describeChanges'
import { fileNameOf } from '../../services/common/paths'
import { colors, row, space } from '../../theme'
import type { ChangeSource } from '../../types/changes'
import { DiffCounts } from '../code/DiffCounts'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'
import { TotalCounts } from './TotalCounts'
import { UndoButton } from './UndoButton'

const MAX_SHOWN_FILES = 5

interface Props {
  turnId: string
  sessionId: string
  changes: ChunkBody<'changes'>
  /** The files that the agent said it edited. */
  reportedPaths: string[]
  /** Only the chat's latest card gets a primary button and the commit link. */
  isLatest: boolean
  /** Rendered between Undo and Review. Style it with `buttonRow.button`. */
  runButton?: ReactNode
  /** Rendered under the card. */
  runResult?: ReactNode
}

/** The "3 files changed" card under a reply. */
export function TurnChangesCard(props: Props) {
  const { turnId, sessionId, changes, reportedPaths, isLatest, runButton, runResult } = props
  const { projectPath } = changes
  const navigation = useNavigation()
  const source: ChangeSource = { scope: 'turn', turnId }
  const query = useChanges(projectPath, source)

  const isUndone = query.data?.turn?.isUndone ?? false
  const hasExpired = hasCode(query.error, 'not_found')
  const hiddenCount = countFiles(changes) - MAX_SHOWN_FILES
  const review = () => navigation.navigate('Diff', { projectPath, source, sessionId })

  return (
    <View style={styles.cards}>
      <Card style={styles.card}>
        <View style={styles.line}>
          <View style={styles.title}>
            <Text variant="strong">{countOf(countFiles(changes), 'file')} changed</Text>
            {isUndone && <Status label="Undone" tone="warning" />}
          </View>
          <TotalCounts list={changes} />
        </View>
        {changes.files.slice(0, MAX_SHOWN_FILES).map((file) => (
          <View key={file.path} style={styles.line}>
            <Text
              variant="small"
              tone="secondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={[styles.name, isUndone && canBeUndone(file) && styles.undone]}
            >
              {fileNameOf(file.path)}
            </Text>
            {file.counts && <DiffCounts {...file.counts} />}
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="small" tone="faint">
            And {countOf(hiddenCount, 'more file')}
          </Text>
        )}
        {hasExpired ? (
          <Text variant="small" tone="faint">
            The Mac no longer has this turn’s snapshot.
          </Text>
        ) : (
          <View style={[buttonRow.row, styles.buttons]}>
            <UndoButton
              projectPath={projectPath}
              turnId={turnId}
              isUndone={isUndone}
              reportedPaths={reportedPaths}
              style={buttonRow.button}
            />
            {runButton}
            <Button
              kind={isLatest && !isUndone ? 'primary' : 'secondary'}
              label="Review"
              icon={FileDiff}
              onPress={review}
              style={buttonRow.button}
            />
          </View>
        )}
        {isLatest && !isUndone && !hasExpired && (
          <View style={styles.commit}>
            <Row
              title="Commit and push"
              leading={<Icon glyph={GitCommitHorizontal} size={18} tone="accent" />}
              onPress={() =>
                navigation.navigate('Project', { path: projectPath, section: 'changes' })
              }
            />
          </View>
        )}
      </Card>
      {runResult}
    </View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  card: { gap: space.sm },
  line: { ...row, gap: space.md },
  title: { ...row, flex: 1, flexWrap: 'wrap', columnGap: 10 },
  name: { flex: 1 },
  undone: { textDecorationLine: 'line-through' },
  commit: {
    margin: -space.inset,
    marginTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  buttons: { paddingTop: space.xs },
})
