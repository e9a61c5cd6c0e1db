import type { Params } from '@farperch/protocol'
import { FlashList } from '@shopify/flash-list'
import { useInfiniteQuery } from '@tanstack/react-query'
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal'
import { StyleSheet } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { projectKey } from '../../services/connection/queries'
import { space } from '../../theme'
import { QueryView } from '../connection/QueryView'
import { GroupCell } from '../ui/GroupCell'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
import { PullToRefresh } from '../ui/PullToRefresh'
import { CommitRow } from './CommitRow'

const NO_COMMITS = (
  <Notice
    icon={GitCommitHorizontal}
    title="No commits yet"
    message="Commit in Changes, and it will show here."
  />
)

/** The current branch's commits, newest first, a page at a time. */
export function CommitHistory({ projectPath }: { projectPath: string }) {
  const { git } = useMac()
  const firstPage: Params<'git.log'> = { projectPath }
  const query = useInfiniteQuery({
    queryKey: projectKey(projectPath, 'history'),
    queryFn: ({ pageParam }) => git.fetchHistory(pageParam),
    initialPageParam: firstPage,
    getNextPageParam: ({ commits, headId, hasMore }, _pages, { offset = 0 }) =>
      hasMore ? { projectPath, headId, offset: offset + commits.length } : undefined,
    select: ({ pages }) => pages.flatMap(({ commits }) => commits),
  })
  const refresh = useAction(() => query.refetch())

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
  }

  return (
    <QueryView query={query} subject="the history">
      {(commits) => (
        <FlashList
          data={commits}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <GroupCell isFirst={index === 0} isLast={index === commits.length - 1}>
              <CommitRow projectPath={projectPath} commit={item} />
            </GroupCell>
          )}
          onEndReached={loadMore}
          ListEmptyComponent={NO_COMMITS}
          ListFooterComponent={
            query.isFetchingNextPage ? <Loading label="Loading older commits" /> : null
          }
          refreshControl={<PullToRefresh refreshing={refresh.isRunning} onRefresh={refresh.run} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.md },
})
