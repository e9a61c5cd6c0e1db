import { countOf } from '@farperch/protocol'
import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useScrollToTopOn } from '../../hooks/common/useScrollToTopOn'
import { searchProjects } from '../../services/projects/describeProject'
import type { Project } from '../../stores/projectStore'
import { space } from '../../theme'
import { GroupCell } from '../ui/GroupCell'
import { Notice } from '../ui/Notice'
import { PullToRefresh } from '../ui/PullToRefresh'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { OtherFolderButton } from './OtherFolderButton'
import { ProjectRow } from './ProjectRow'
import { RootProblems } from './RootProblems'

const FOOTER = (
  <>
    <RootProblems />
    <OtherFolderButton />
  </>
)

interface Props {
  query: string
  renderRecent: (project: Project) => ReactNode
}

export function ProjectList({ query, renderRecent }: Props) {
  const mac = useMac()
  const { projects, homeFolder } = useStore(mac.projects.store)
  const [recent, ...rest] = projects
  const recentWorktrees = rest.filter(({ worktree }) => worktree?.of === recent?.path)
  const others = rest.filter((project) => !recentWorktrees.includes(project))
  const refresh = useAction(() =>
    Promise.all([mac.projects.refresh(), recent && mac.queries.invalidateProject(recent.path)]),
  )
  const listRef = useScrollToTopOn<Project>(query)

  const isSearching = query !== ''
  const listed = isSearching ? searchProjects(projects, query, homeFolder) : others
  if (isSearching && listed.length === 0) {
    return (
      <Notice icon={SearchX} title="No matches" message="Try part of a project’s name or path." />
    )
  }

  const header = isSearching ? (
    <SectionLabel>{countOf(listed.length, 'match', 'matches')}</SectionLabel>
  ) : (
    <View>
      <SectionLabel>Recent</SectionLabel>
      {recent && renderRecent(recent)}
      {recentWorktrees.length > 0 && (
        <View style={styles.worktrees}>
          <RowGroup>
            {recentWorktrees.map((project) => (
              <ProjectRow key={project.path} project={project} homeFolder={homeFolder} />
            ))}
          </RowGroup>
        </View>
      )}
      {others.length > 0 && <SectionLabel>All projects</SectionLabel>}
    </View>
  )

  return (
    <FlashList
      ref={listRef}
      data={listed}
      keyExtractor={({ path }) => path}
      renderItem={({ item, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === listed.length - 1}>
          <ProjectRow project={item} homeFolder={homeFolder} />
        </GroupCell>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={FOOTER}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<PullToRefresh refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  worktrees: { paddingTop: space.md },
  footer: { gap: space.md, paddingVertical: space.md },
})
