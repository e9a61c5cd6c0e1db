import { shortCommitId } from '@farperch/protocol'
import type { StaticScreenProps } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'

import { FileList } from '../components/changes/FileList'
import { CommitCard } from '../components/git/CommitCard'
import { QueryView } from '../components/connection/QueryView'
import { AskBar } from '../components/projects/viewer/AskBar'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useMac } from '../hooks/common/useMac'
import { fileNameOf } from '../services/common/paths'
import { mentionCommit } from '../services/projects/viewer/askAbout'

type Props = StaticScreenProps<{ projectPath: string; commitId: string }>

export function CommitScreen({ route: { params } }: Props) {
  const { projectPath, commitId } = params
  const { git } = useMac()
  const query = useQuery({
    queryKey: ['commit', projectPath, commitId],
    queryFn: () => git.fetchCommit(projectPath, commitId),
  })

  return (
    <Screen reachesBottom>
      <ScreenHeader
        title="Commit"
        subtitle={`${fileNameOf(projectPath)} · ${shortCommitId(commitId)}`}
      />
      <QueryView query={query} subject="the commit">
        {(commit) => (
          <>
            <FileList
              projectPath={projectPath}
              source={{ scope: 'commit', commitId }}
              list={commit}
              header={<CommitCard commit={commit} />}
            />
            <AskBar
              projectPath={projectPath}
              subject="this commit"
              writeMention={() => mentionCommit(commit)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
