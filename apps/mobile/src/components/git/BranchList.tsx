import { type Branch, type BranchState, countOf, type Result } from '@farperch/protocol'
import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Cloud from 'lucide-react-native/icons/cloud'
import GitBranch from 'lucide-react-native/icons/git-branch'
import GitBranchPlus from 'lucide-react-native/icons/git-branch-plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useNow } from '../../hooks/common/useNow'
import { formatAgo } from '../../services/common/format'
import { hasEveryWord, toSearchWords } from '../../services/common/searchWords'
import { projectKey } from '../../services/connection/queries'
import { space, tones } from '../../theme'
import { QueryView } from '../connection/QueryView'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Dock } from '../ui/Dock'
import { Footnote } from '../ui/Footnote'
import { GroupCell } from '../ui/GroupCell'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { SearchField } from '../ui/SearchField'
import { BranchNameSheet } from './BranchNameSheet'
import { GitFailureSheet } from './GitFailure'

const MIN_BRANCHES_TO_SEARCH = 9

interface RowProps {
  branch: Branch
  state: BranchState
  isSwitching: boolean
  onPress: () => void
}

function describeBranch(branch: Branch, { upstream }: BranchState, now: number): string {
  if (branch.isInOtherWorktree) return 'Checked out in another worktree'
  if (branch.isCurrent && upstream) {
    const { name, ahead, behind } = upstream
    return ahead + behind === 0 ? `Same as ${name}` : `${ahead} ahead of ${name} · ${behind} behind`
  }

  const where = branch.remote && `Only on ${branch.remote}`
  return [where, formatAgo(branch.committedAt, now), branch.subject].filter(Boolean).join(' · ')
}

function BranchRow({ branch, state, isSwitching, onPress }: RowProps) {
  const now = useNow()
  const tick = branch.isCurrent ? <Icon glyph={Check} tone="accent" /> : null

  return (
    <Row
      role="radio"
      aria-checked={branch.isCurrent}
      title={branch.name}
      subtitle={describeBranch(branch, state, now)}
      leading={
        <Icon
          glyph={branch.remote ? Cloud : GitBranch}
          size={18}
          tone={branch.isCurrent ? 'accent' : 'faint'}
        />
      }
      trailing={isSwitching ? <ActivityIndicator color={tones.accent} /> : tick}
      disabled={branch.isInOtherWorktree}
      onPress={onPress}
    />
  )
}

interface Props {
  projectPath: string
  state: BranchState
  onSwitched: () => void
}

export function BranchList({ projectPath, state, onSwitched }: Props) {
  const { toasts } = useApp()
  const { git } = useMac()
  const [typed, setTyped] = useState('')
  const [wanted, setWanted] = useState<Branch>()
  const [isNaming, setIsNaming] = useState(false)
  const query = useQuery({
    queryKey: projectKey(projectPath, 'branches'),
    queryFn: () => git.fetchBranches(projectPath),
  })

  const switchTo = useAction(
    async (branch: Branch) => {
      setWanted(branch)
      if (!branch.isCurrent) await git.switchTo(projectPath, branch)
      onSwitched()
    },
    { showsOwnError: true },
  )
  const fetchRemote = useAction(
    async () => {
      await git.fetchRemote(projectPath)
      toasts.show('Fetched the remote’s latest commits.')
    },
    { showsOwnError: true },
  )

  function renderBranches({ branches, omittedBranches }: Result<'git.branches'>) {
    const words = toSearchWords(typed)
    const matches = branches.filter(({ name }) => hasEveryWord(name, words))
    const emptyNote =
      branches.length > 0 ? 'No branch matches.' : 'A branch is listed from its first commit.'

    return (
      <>
        {branches.length >= MIN_BRANCHES_TO_SEARCH && (
          <SearchField
            placeholder="Search branches"
            value={typed}
            onChangeText={setTyped}
            style={styles.search}
          />
        )}
        <FlashList
          data={matches}
          keyExtractor={({ name, remote = '' }) => `${remote}:${name}`}
          renderItem={({ item, index }) => (
            <GroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
              <BranchRow
                branch={item}
                state={state}
                isSwitching={switchTo.isRunning && item.name === wanted?.name}
                onPress={() => switchTo.run(item)}
              />
            </GroupCell>
          )}
          ListEmptyComponent={<Footnote>{emptyNote}</Footnote>}
          ListFooterComponent={
            omittedBranches > 0 ? (
              <Footnote>And {countOf(omittedBranches, 'older branch', 'older branches')}</Footnote>
            ) : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </>
    )
  }

  return (
    <>
      <View style={styles.list}>
        <QueryView query={query} subject="the branches">
          {renderBranches}
        </QueryView>
      </View>
      <Dock>
        <View style={buttonRow.row}>
          {state.remotes.length > 0 && (
            <Button
              label="Fetch"
              icon={RefreshCw}
              isBusy={fetchRemote.isRunning}
              onPress={fetchRemote.run}
              style={buttonRow.button}
            />
          )}
          <Button
            kind="primary"
            label="New branch"
            icon={GitBranchPlus}
            onPress={() => setIsNaming(true)}
            style={buttonRow.wideButton}
          />
        </View>
      </Dock>
      {isNaming && (
        <BranchNameSheet
          title="New branch"
          explanation="It starts at the current commit, and your uncommitted changes come along."
          onSubmit={(name) => git.createBranch(projectPath, name).then(onSwitched)}
          onClose={() => setIsNaming(false)}
        />
      )}
      {switchTo.error && wanted && (
        <GitFailureSheet
          projectPath={projectPath}
          attempt={`switch to ${wanted.name}`}
          error={switchTo.error}
          onClose={switchTo.clearError}
        />
      )}
      {fetchRemote.error && (
        <GitFailureSheet
          projectPath={projectPath}
          attempt="fetch"
          error={fetchRemote.error}
          onClose={fetchRemote.clearError}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { marginHorizontal: space.lg, marginTop: space.md },
  content: { padding: space.lg, paddingTop: space.md },
})
