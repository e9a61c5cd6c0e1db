import { type CommitDetail, shortCommitId } from '@farperch/protocol'
import type { StaticScreenProps } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'

import { FileList } from '../components/changes/FileList'
import { QueryView } from '../components/connection/QueryView'
import { AskButton } from '../components/projects/viewer/AskBar'
import { Card } from '../components/ui/Card'
import { Dock } from '../components/ui/Dock'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { Text } from '../components/ui/Text'
import { useMac } from '../hooks/common/useMac'
import { useNow } from '../hooks/common/useNow'
import { fileNameOf } from '../services/common/paths'
import { describeCommit } from '../services/git/describeGit'
import { mentionCommit } from '../services/projects/viewer/askAbout'

type Props = StaticScreenProps<{ projectPath: string; commitId: string }>

function CommitCard({ commit }: { commit: CommitDetail }) {
  const now = useNow()

  return (
    <Card>
      <Text variant="heading" selectable>
        {commit.subject}
      </Text>
      {commit.body !== '' && (
        <Text tone="secondary" selectable>
          {commit.body}
        </Text>
      )}
      <Text variant="small" tone="faint">
        {describeCommit(commit, now)}
      </Text>
    </Card>
  )
}

export function CommitScreen({ route: { params } }: Props) {
  const { projectPath, commitId } = params
  const { git } = useMac()
  const query = useQuery({
    queryKey: ['commit', projectPath, commitId],
    queryFn: () => git.fetchCommit(projectPath, commitId),
  })

  return (
    <Screen omitsBottomInset>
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
            <Dock>
              <AskButton
                projectPath={projectPath}
                subject="this commit"
                getMention={() => mentionCommit(commit)}
              />
            </Dock>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
