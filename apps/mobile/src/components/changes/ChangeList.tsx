import CheckCheck from 'lucide-react-native/icons/check-check'
import GitBranch from 'lucide-react-native/icons/git-branch'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useChanges } from '../../hooks/changes/useChanges'
import { useGitStatus } from '../../hooks/changes/useGitStatus'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useNow } from '../../hooks/common/useNow'
import { SCOPE_LABELS } from '../../services/changes/describeChanges'
import { formatAgo } from '../../services/common/format'
import { shownData } from '../../services/connection/queries'
import { row, space } from '../../theme'
import type { ChangeListing, Scope } from '../../types/changes'
import { QueryView } from '../connection/QueryView'
import { Chip } from '../ui/Chip'
import { Notice } from '../ui/Notice'
import { PullToRefresh } from '../ui/PullToRefresh'
import { Text } from '../ui/Text'
import { FileList, type FileListProps } from './FileList'
import { SendCommentsButton } from './SendCommentsButton'
import { UndoButton } from './UndoButton'

const SCOPES: Scope[] = ['turn', 'uncommitted', 'branch']

/** `footer`, `renderLeading` and `onLongPressFile` apply only in the uncommitted scope. */
interface Props extends Pick<
  FileListProps,
  'projectPath' | 'header' | 'footer' | 'renderLeading' | 'onLongPressFile'
> {
  scope: Scope
  onScopeChange: (scope: Scope) => void
}

interface TurnSummaryProps {
  projectPath: string
  turn: NonNullable<ChangeListing['turn']>
}

/** Says which turn "This turn" is, and offers to undo it. */
function TurnSummary({ projectPath, turn }: TurnSummaryProps) {
  const { sessions } = useStore(useMac().sessions.store)
  const now = useNow()
  const title = sessions.find(({ id }) => id === turn.sessionId)?.title ?? 'A chat on another phone'

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <Text numberOfLines={1}>{title}</Text>
        <Text variant="small" tone={turn.isUndone ? 'warning' : 'faint'}>
          {turn.isUndone ? 'Undone' : `Ended ${formatAgo(turn.endedAt, now)}`}
        </Text>
      </View>
      <UndoButton projectPath={projectPath} turnId={turn.id} isUndone={turn.isUndone} />
    </View>
  )
}

function NoFiles({ scope, listing: { base } }: { scope: Scope; listing: ChangeListing }) {
  if (scope === 'turn') {
    return (
      <Notice
        icon={MessageSquare}
        title="No turn to show"
        message="When an agent changes this project, its latest turn shows here."
      />
    )
  }
  if (scope === 'branch' && !base) {
    return (
      <Notice
        icon={GitBranch}
        title="No base branch"
        message="There is no other main branch, here or on a remote, to compare this one with."
      />
    )
  }

  const message = `No file differs from ${base?.name ?? 'the last commit'}.`
  return <Notice icon={CheckCheck} tone="good" title="No changes" message={message} />
}

function ScopedList({ projectPath, scope, onScopeChange, header, ...forUncommitted }: Props) {
  const query = useChanges(projectPath, { scope })
  const { queries } = useMac()
  const refresh = useAction(() => queries.invalidateProject(projectPath))
  const listing = shownData(query)

  return (
    <FileList
      projectPath={projectPath}
      source={{ scope, turnId: listing?.turn?.id }}
      list={listing}
      header={
        <View style={styles.header}>
          {header}
          <SendCommentsButton projectPath={projectPath} kind="secondary" />
          <View role="radiogroup" aria-label="Changes to show" style={styles.scopes}>
            {SCOPES.map((each) => (
              <Chip
                key={each}
                label={SCOPE_LABELS[each]}
                isSelected={each === scope}
                isQuiet
                onPress={() => onScopeChange(each)}
              />
            ))}
          </View>
          {listing?.turn && <TurnSummary projectPath={projectPath} turn={listing.turn} />}
          {listing?.base && listing.files.length > 0 && (
            <Text variant="small" tone="secondary" style={styles.base}>
              Since {listing.base.name}, committed or not
            </Text>
          )}
        </View>
      }
      empty={
        <QueryView query={query} subject="the changes">
          {(loaded) => <NoFiles scope={scope} listing={loaded} />}
        </QueryView>
      }
      refreshControl={<PullToRefresh refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      {...(scope === 'uncommitted' && forUncommitted)}
    />
  )
}

/** A project's changed files, in one of three scopes. */
export function ChangeList(props: Props) {
  return (
    <QueryView query={useGitStatus(props.projectPath)} subject="the changes">
      {({ repository }) =>
        repository ? (
          <ScopedList {...props} />
        ) : (
          <Notice
            icon={GitBranch}
            title="No git repository"
            message="Without git there are no snapshots, so a turn can’t be reviewed or undone. Run `git init` in this project on the Mac."
          />
        )
      }
    </QueryView>
  )
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  scopes: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  summary: { ...row, gap: space.md, paddingLeft: space.xs },
  text: { flex: 1 },
  base: { paddingLeft: space.xs },
})
