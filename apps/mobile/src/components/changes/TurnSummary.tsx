import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useNow } from '../../hooks/common/useNow'
import { formatAgo } from '../../services/common/format'
import { row, space } from '../../theme'
import type { ChangeListing } from '../../types/changes'
import { Text } from '../ui/Text'
import { UndoButton } from './UndoButton'

interface Props {
  projectPath: string
  turn: NonNullable<ChangeListing['turn']>
}

/** Says which turn "This turn" is, and offers to undo it. */
export function TurnSummary({ projectPath, turn }: Props) {
  const { sessions } = useStore(useMac().sessions.store)
  const now = useNow()
  const title = sessions.find(({ id }) => id === turn.sessionId)?.title ?? 'A chat on another phone'

  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <Text numberOfLines={1}>{title}</Text>
        <Text variant="small" tone={turn.isUndone ? 'warning' : 'faint'}>
          {turn.isUndone ? 'Undone' : `Ended ${formatAgo(turn.endedAt, now)}`}
        </Text>
      </View>
      <UndoButton projectPath={projectPath} turnId={turn.id} isUndone={turn.isUndone} />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { ...row, gap: space.md, paddingLeft: space.xs },
  words: { flex: 1 },
})
