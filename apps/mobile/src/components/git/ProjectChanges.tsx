import type { ChangedFile, Commit } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { useGitStatus } from '../../hooks/changes/useGitStatus'
import { useMac } from '../../hooks/common/useMac'
import { useBranchState } from '../../hooks/git/useBranchState'
import { relativeTo } from '../../services/common/paths'
import { shownData } from '../../services/connection/queries'
import { canCommit, isTicked } from '../../services/git/commitService'
import { selectDraft } from '../../stores/commitStore'
import { centered } from '../../theme'
import type { Scope } from '../../types/changes'
import { ChangeList } from '../changes/ChangeList'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Touchable } from '../ui/Touchable'
import { BranchCard } from './BranchCard'
import { CommitDock } from './CommitDock'
import { CommitRow } from './CommitRow'
import { DiscardList, DiscardSheet } from './Discards'
import { GitFailureSheet } from './GitFailure'

const MAX_UNPUSHED_ROWS = 5

function Checkbox({ projectPath, file }: { projectPath: string; file: ChangedFile }) {
  const { commits } = useMac()
  const isOn = useStore(commits.store, (state) => isTicked(selectDraft(state, projectPath), file))

  return (
    <Touchable
      role="checkbox"
      aria-label={`Commit ${relativeTo(projectPath, file.path)}`}
      aria-checked={isOn}
      onPress={() => commits.tick(projectPath, [file], !isOn)}
      style={styles.checkbox}
    >
      <Icon glyph={isOn ? SquareCheck : Square} size={22} tone={isOn ? 'accent' : 'faint'} />
    </Touchable>
  )
}

function LatestCommits({ projectPath, unpushed }: { projectPath: string; unpushed: Commit[] }) {
  const navigation = useNavigation()

  return (
    <>
      <SectionLabel>{unpushed.length > 0 ? 'Not pushed yet' : 'Commits'}</SectionLabel>
      <RowGroup>
        {unpushed.slice(0, MAX_UNPUSHED_ROWS).map((commit) => (
          <CommitRow key={commit.id} projectPath={projectPath} commit={commit} />
        ))}
        <Row
          title="History"
          leading={<Icon glyph={History} size={18} tone="faint" />}
          onPress={() => navigation.navigate('Branches', { projectPath, section: 'history' })}
        />
      </RowGroup>
    </>
  )
}

/** A project's Changes section: its branch, its changed files, and the dock that commits them. */
export function ProjectChanges({ projectPath }: { projectPath: string }) {
  const { commits } = useMac()
  const { bottom } = useSafeAreaInsets()
  const repository = shownData(useGitStatus(projectPath))?.repository
  const branch = shownData(useBranchState(projectPath, { isPolled: repository !== undefined }))
  const attempt = useStore(commits.store, ({ attempts }) => attempts[projectPath])
  const [scope, setScope] = useState<Scope>('uncommitted')
  const [discarding, setDiscarding] = useState<ChangedFile[]>()

  const files = scope === 'uncommitted' ? (repository?.files.filter(canCommit) ?? []) : []
  const hasTickedFiles = useStore(commits.store, (state) =>
    files.some((file) => isTicked(selectDraft(state, projectPath), file)),
  )

  const header = branch && repository && (
    <BranchCard
      projectPath={projectPath}
      state={branch}
      unpushed={repository.unpushed}
      hasTickedFiles={hasTickedFiles}
    />
  )
  const footer = repository && (
    <View>
      <DiscardList projectPath={projectPath} />
      <LatestCommits projectPath={projectPath} unpushed={repository.unpushed} />
    </View>
  )

  return (
    <>
      <View style={styles.list}>
        <ChangeList
          projectPath={projectPath}
          scope={scope}
          onScopeChange={setScope}
          header={header}
          footer={footer}
          renderLeading={(file) =>
            canCommit(file) && <Checkbox projectPath={projectPath} file={file} />
          }
          onLongPressFile={(file) => setDiscarding([file])}
        />
      </View>
      {branch && files.length > 0 ? (
        <CommitDock
          projectPath={projectPath}
          files={files}
          branch={branch}
          onDiscard={setDiscarding}
        />
      ) : (
        <View style={{ height: bottom }} />
      )}
      {discarding && (
        <DiscardSheet
          projectPath={projectPath}
          files={discarding}
          onClose={() => setDiscarding(undefined)}
        />
      )}
      {attempt?.status === 'failed' && (
        <GitFailureSheet
          projectPath={projectPath}
          attempt="commit"
          error={attempt.error}
          onClose={() => commits.dismissFailure(projectPath)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  checkbox: { ...centered, alignSelf: 'stretch' },
})
