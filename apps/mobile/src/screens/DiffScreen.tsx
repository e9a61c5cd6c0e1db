import type { ChangedFile, Params } from '@farperch/protocol'
import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import FileCode from 'lucide-react-native/icons/file-code'
import { useCallback } from 'react'

import { DiffList } from '../components/changes/DiffList'
import { DiffCounts } from '../components/code/DiffCounts'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { AskBar } from '../components/viewer/AskBar'
import { FileFromMac } from '../components/viewer/FileFromMac'
import { useMac } from '../hooks/useMac'
import { useProjectLoad } from '../hooks/useProjectLoad'
import { describeWhere, shortCommitId } from '../services/changes/changeRows'
import { fileNameOf, relativeTo } from '../services/text/paths'
import { mentionChange } from '../services/viewer/mentions'

type Props = StaticScreenProps<Params<'git.diff'> & Pick<ChangedFile, 'mark'>>

export function DiffScreen({ route: { params } }: Props) {
  const { projectPath, path, oldPath, commitId, mark } = params
  const navigation = useNavigation()
  const { connection } = useMac()
  const loaded = useProjectLoad(
    projectPath,
    useCallback(
      () => connection.call('git.diff', { projectPath, path, oldPath, commitId }),
      [connection, projectPath, path, oldPath, commitId],
    ),
  )

  const openFile = (line?: number) => navigation.navigate('File', { path, line })
  const subtitle = `${describeWhere(projectPath, params)} · ${commitId ? shortCommitId(commitId) : mark}`

  return (
    <Screen reachesBottom isFullWidth>
      <ScreenHeader title={fileNameOf(path)} subtitle={subtitle}>
        {loaded.status === 'ready' && <DiffCounts {...loaded.data} />}
      </ScreenHeader>
      <FileFromMac loaded={loaded} subject="the diff">
        {(diff) => <DiffList diff={diff} onOpenLine={openFile} />}
      </FileFromMac>
      <AskBar
        projectPath={projectPath}
        subject="this change"
        writeMention={() => mentionChange(relativeTo(projectPath, path), commitId)}
      >
        {mark !== 'deleted' && <IconButton label="Open file" icon={FileCode} onPress={openFile} />}
      </AskBar>
    </Screen>
  )
}
