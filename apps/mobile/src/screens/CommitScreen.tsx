import { shortCommitId } from '@farperch/protocol'
import type { StaticScreenProps } from '@react-navigation/native'
import { useCallback } from 'react'

import { ChangeRows } from '../components/changes/ChangeRows'
import { CommitCard } from '../components/changes/CommitCard'
import { FromMac } from '../components/macs/FromMac'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { AskBar } from '../components/viewer/AskBar'
import { useMac } from '../hooks/useMac'
import { useMacLoad } from '../hooks/useMacLoad'
import { listFileRows } from '../services/changes/changeRows'
import { fileNameOf } from '../services/text/paths'
import { mentionCommit } from '../services/viewer/askAbout'

type Props = StaticScreenProps<{ projectPath: string; commitId: string }>

export function CommitScreen({ route: { params } }: Props) {
  const { projectPath, commitId } = params
  const { connection } = useMac()
  const loaded = useMacLoad(
    useCallback(
      () => connection.call('git.show', { projectPath, commitId }),
      [connection, projectPath, commitId],
    ),
  )

  return (
    <Screen reachesBottom>
      <ScreenHeader
        title="Commit"
        subtitle={`${fileNameOf(projectPath)} · ${shortCommitId(commitId)}`}
      />
      <FromMac loaded={loaded} subject="the commit">
        {(commit) => (
          <>
            <ChangeRows
              {...params}
              rows={listFileRows(commit)}
              ListHeaderComponent={<CommitCard commit={commit} />}
            />
            <AskBar
              projectPath={projectPath}
              subject="this commit"
              writeMention={() => mentionCommit(commit)}
            />
          </>
        )}
      </FromMac>
    </Screen>
  )
}
