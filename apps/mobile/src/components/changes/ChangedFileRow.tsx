import type { ChangedFile } from '@farperch/protocol'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeFile } from '../../services/changes/describeChanges'
import { fileNameOf } from '../../services/common/paths'
import { colors, row, space } from '../../theme'
import { DiffCounts } from '../code/DiffCounts'
import { GitLetter } from '../code/GitLetter'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const MENU_ACTIONS = [{ name: 'longpress', label: 'More actions' }]

interface Props {
  projectPath: string
  file: ChangedFile
  /** Replaces the git status letter with a separate control, such as a checkbox. */
  leading?: ReactNode
  isSelected?: boolean
  onPress: () => void
  onLongPress?: () => void
}

export function ChangedFileRow(props: Props) {
  const { projectPath, file, leading, isSelected, onPress, onLongPress } = props
  const { counts, mark } = file
  const name = fileNameOf(file.path)
  const description = describeFile(projectPath, file)
  const spokenCounts = counts ? `, ${counts.added} added, ${counts.removed} removed` : ''

  return (
    <View style={[row, isSelected && styles.selected]}>
      {leading}
      <Touchable
        aria-label={`${name}, ${mark}${spokenCounts}`}
        aria-selected={isSelected}
        accessibilityHint={description}
        accessibilityActions={onLongPress && MENU_ACTIONS}
        onAccessibilityAction={onLongPress}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.file, !leading && styles.inset]}
      >
        {!leading && (
          <View style={styles.letter}>
            <GitLetter mark={mark} />
          </View>
        )}
        <View style={styles.text}>
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="small" tone={mark === 'conflicted' ? 'failed' : 'faint'} numberOfLines={2}>
            {description}
          </Text>
        </View>
        {counts && <DiffCounts {...counts} />}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  file: { ...row, flex: 1, gap: 10, paddingVertical: 10, paddingRight: space.inset },
  selected: { backgroundColor: colors.accentWash },
  inset: { paddingLeft: space.inset },
  letter: { minWidth: 20, alignItems: 'center' },
  text: { flex: 1 },
})
