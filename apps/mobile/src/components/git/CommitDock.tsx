import {
  type BranchState,
  type ChangedFile,
  countOf,
  MAX_COMMIT_MESSAGE_LENGTH,
} from '@farperch/protocol'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useConnection } from '../../hooks/connection/useConnection'
import { isTicked } from '../../services/git/commitService'
import { selectDraft, selectIsCommitting } from '../../stores/commitStore'
import { codeSurface, maxTextScales, row, rowPadding, space } from '../../theme'
import { ActionSheet, type SheetAction } from '../ui/ActionSheet'
import { Button } from '../ui/Button'
import { Dock } from '../ui/Dock'
import { IconButton } from '../ui/IconButton'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'

/** Below this height, a tall message field would crowd out the file list. */
const MIN_HEIGHT_FOR_TALL_FIELD = 640
const MIN_WIDTH_FOR_ONE_ROW = 520

interface Props {
  projectPath: string
  files: ChangedFile[]
  branch: BranchState
  onDiscard: (files: ChangedFile[]) => void
}

export function CommitDock({ projectPath, files, branch, onDiscard }: Props) {
  const { commits } = useMac()
  const { offlineReason } = useConnection()
  const draft = useStore(commits.store, (state) => selectDraft(state, projectPath))
  const attempt = useStore(commits.store, ({ attempts }) => attempts[projectPath])
  const isCommitting = useStore(commits.store, (state) => selectIsCommitting(state, projectPath))
  const size = useScaledSize()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const isTall = size.height >= MIN_HEIGHT_FOR_TALL_FIELD
  const isOneRow = !isTall && size.width >= MIN_WIDTH_FOR_ONE_ROW
  const ticked = files.filter((file) => isTicked(draft, file))
  const tickedCount = countOf(ticked.length, 'file')
  const commit = useAction(() => {
    Keyboard.dismiss()
    return commits.commit(projectPath, ticked, branch)
  })

  function findBlocker(): string | undefined {
    if (attempt?.status === 'unanswered') {
      return 'The connection dropped. The commit goes on when it’s back.'
    }
    if (offlineReason) return `${offlineReason}.`
    if (branch.operation) return `Finish or abort the ${branch.operation} before you commit.`

    return ticked.length === 0 ? 'Tick the files to commit.' : undefined
  }

  const blocker = findBlocker()
  const tickAll = () => commits.tick(projectPath, files, true)
  const actions: SheetAction[] = [
    { label: 'Tick all', icon: SquareCheck, onPress: tickAll },
    { label: 'Untick all', icon: Square, onPress: () => commits.tick(projectPath, files, false) },
  ]
  if (ticked.length > 0) {
    const label = `Discard ${countOf(ticked.length, 'ticked file')}`
    actions.push({ label, icon: Trash, isDestructive: true, onPress: () => onDiscard(ticked) })
  }

  // The form is hidden when there is nothing to commit, so that the branch card stands out.
  if (branch.operation || (ticked.length === 0 && draft.message === '')) {
    return (
      <Dock>
        <View style={[row, styles.buttons]}>
          <Text tone="secondary" maxFontSizeMultiplier={maxTextScales.tight} style={styles.fill}>
            {blocker}
          </Text>
          {!branch.operation && <Button label="Tick all" icon={SquareCheck} onPress={tickAll} />}
        </View>
      </Dock>
    )
  }

  return (
    <Dock>
      {blocker !== undefined && (
        <Text variant="small" tone="faint" maxFontSizeMultiplier={maxTextScales.tight}>
          {blocker}
        </Text>
      )}
      <View style={[styles.form, isOneRow && row]}>
        <View style={[codeSurface, isOneRow && styles.fill]}>
          <Input
            multiline
            aria-label="Commit message"
            placeholder="Write a commit message"
            value={draft.message}
            maxLength={MAX_COMMIT_MESSAGE_LENGTH}
            readOnly={isCommitting}
            maxFontSizeMultiplier={maxTextScales.bar}
            onChangeText={(message) => commits.writeMessage(projectPath, message)}
            style={[styles.message, isTall ? styles.tall : styles.short]}
          />
        </View>
        <View style={[styles.buttons, isOneRow && styles.besideField]}>
          <IconButton
            label="Tick or discard files"
            icon={Ellipsis}
            disabled={isCommitting}
            onPress={() => setIsMenuOpen(true)}
            style={styles.more}
          />
          <Button
            kind="primary"
            label={ticked.length > 0 ? `Commit ${tickedCount}` : 'Commit'}
            icon={GitCommitHorizontal}
            isBusy={isCommitting}
            disabled={isCommitting || blocker !== undefined || draft.message.trim() === ''}
            onPress={commit.run}
            style={styles.fill}
          />
        </View>
      </View>
      {isMenuOpen && (
        <ActionSheet
          title="Uncommitted files"
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Dock>
  )
}

const styles = StyleSheet.create({
  form: { gap: 10 },
  message: { ...rowPadding, textAlignVertical: 'top' },
  tall: { minHeight: 68, maxHeight: 132 },
  short: { minHeight: 48, maxHeight: 68 },
  buttons: { flexDirection: 'row', gap: space.sm },
  more: { minWidth: 48 },
  besideField: { width: '40%' },
  fill: { flex: 1 },
})
