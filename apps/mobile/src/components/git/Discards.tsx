import type { ChangedFile, Discard } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useNow } from '../../hooks/common/useNow'
import { formatAgo } from '../../services/common/format'
import { fileNameOf, relativeTo } from '../../services/common/paths'
import { projectKey } from '../../services/connection/queries'
import { describeDiscard, listNames, describePaths } from '../../services/git/describeGit'
import { row, space, TOUCH_TARGET } from '../../theme'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { GitFailure, GitFailureSheet, GitOutput } from './GitFailure'

const MAX_SHOWN_NAMES = 8

interface SheetProps {
  projectPath: string
  /** The files as of the sheet's opening. The bridge rejects any that have changed since. */
  files: ChangedFile[]
  onClose: () => void
}

export function DiscardSheet({ projectPath, files, onClose }: SheetProps) {
  const { git, commits } = useMac()
  const name = describePaths(files.map(({ path }) => path))
  const shownNames = files
    .slice(0, MAX_SHOWN_NAMES)
    .map(({ path }) => relativeTo(projectPath, path))

  const discard = useAction(
    async () => {
      await git.discard(projectPath, files)
      commits.tick(projectPath, files)
      onClose()
    },
    { showsOwnError: true },
  )

  return (
    <Sheet title={`Discard ${name}?`} onClose={onClose}>
      <Text tone="secondary">
        {describeDiscard(files)} The Mac keeps a copy for 30 days, so you can undo this.
      </Text>
      {files.length > 1 && <GitOutput>{listNames(shownNames, files.length)}</GitOutput>}
      <GitFailure
        projectPath={projectPath}
        attempt={`discard ${name}`}
        error={discard.error}
        onClose={onClose}
      />
      <Button kind="destructive" label="Discard" isBusy={discard.isRunning} onPress={discard.run} />
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}

function DiscardRow({ projectPath, discard }: { projectPath: string; discard: Discard }) {
  const { git } = useMac()
  const now = useNow()
  const name = describePaths(discard.paths)
  const names = discard.paths.slice(0, MAX_SHOWN_NAMES).map(fileNameOf)
  const undo = useAction(() => git.undoDiscard(projectPath, discard.id), { showsOwnError: true })

  return (
    <View style={styles.row}>
      <Icon glyph={Trash} size={18} tone="faint" />
      <View style={styles.text}>
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="small" tone="faint" numberOfLines={2}>
          {formatAgo(discard.discardedAt, now)}
          {names.length > 1 && ` · ${names.join(', ')}`}
        </Text>
      </View>
      <Button
        label="Undo"
        aria-label={`Undo the discard of ${name}`}
        icon={Undo2}
        isBusy={undo.isRunning}
        onPress={undo.run}
        style={styles.undo}
      />
      {undo.error && (
        <GitFailureSheet
          projectPath={projectPath}
          attempt="undo the discard"
          error={undo.error}
          onClose={undo.clearError}
        />
      )}
    </View>
  )
}

/** Lists the discards that can still be undone. Only the latest shows until it is expanded. */
export function DiscardList({ projectPath }: { projectPath: string }) {
  const { git } = useMac()
  const [showsAll, setShowsAll] = useState(false)
  const { data: discards = [] } = useQuery({
    queryKey: projectKey(projectPath, 'discards'),
    queryFn: () => git.fetchDiscards(projectPath),
  })
  if (discards.length === 0) return null

  const shown = showsAll ? discards : discards.slice(0, 1)
  const hiddenCount = discards.length - shown.length

  return (
    <>
      <SectionLabel>Discarded</SectionLabel>
      <RowGroup>
        {shown.map((discard) => (
          <DiscardRow key={discard.id} projectPath={projectPath} discard={discard} />
        ))}
        {hiddenCount > 0 && (
          <Row
            title={`Show ${hiddenCount} earlier`}
            tone="accent"
            trailing={null}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  row: { ...row, gap: 10, padding: 10, paddingLeft: space.inset },
  text: { flex: 1 },
  undo: { minHeight: TOUCH_TARGET },
})
