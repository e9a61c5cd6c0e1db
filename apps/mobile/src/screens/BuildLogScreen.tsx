import type { StaticScreenProps } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Share from 'lucide-react-native/icons/share'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import { useState } from 'react'
import { useStore } from 'zustand'

import { BuildLog } from '../components/builds/BuildLog'
import { QueryView } from '../components/connection/QueryView'
import { IconButton } from '../components/ui/IconButton'
import { IconSwitch } from '../components/ui/IconSwitch'
import { Notice } from '../components/ui/Notice'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useKeepAwakeDuring } from '../hooks/builds/useKeepAwakeDuring'
import { useAction } from '../hooks/common/useAction'
import { useApp } from '../hooks/common/useApp'
import { useMac } from '../hooks/common/useMac'
import { useOpenApp } from '../hooks/mirror/useOpenApp'
import { useProjectName } from '../hooks/projects/useProjectName'
import { withoutDetail } from '../services/builds/logLines'
import { writeSharedLog } from '../services/builds/logTexts'
import type { BuildRun } from '../types/builds'

type Props = StaticScreenProps<{ runId: string }>

/** Returns the live log while the run is streaming, and the saved log otherwise. */
function useBuildLog(runId: string) {
  const { builds } = useMac()
  const liveLines = useStore(builds.liveLogStore, (logs) => logs[runId])
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['savedLog', runId],
    queryFn: () => builds.readLog(runId),
    enabled: liveLines === undefined,
  })

  return { data: liveLines ?? data, error, isFetching, refetch }
}

function RunLog({ run }: { run: BuildRun }) {
  const { device } = useApp()
  const log = useBuildLog(run.id)
  const openApp = useOpenApp(run.request.projectPath)
  useKeepAwakeDuring(run)
  const [isFull, setIsFull] = useState(false)

  const { request } = run
  const projectName = useProjectName(request.projectPath)
  const { title, subtitle } =
    request.action === 'script'
      ? { title: request.command, subtitle: projectName }
      : {
          title: request.action === 'test' ? 'Test log' : 'Build log',
          subtitle: `${request.scheme} · ${request.simulatorName}`,
        }

  const share = useAction(() => {
    const lines = log.data ?? []
    return device.share(writeSharedLog(run, isFull ? lines : withoutDetail(lines)))
  })

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle}>
        <IconSwitch
          label="Full log"
          icon={SquareTerminal}
          isOn={isFull}
          onPress={() => setIsFull(!isFull)}
        />
        <IconButton label="Share the log" icon={Share} onPress={share.run} />
      </ScreenHeader>
      <QueryView query={log} subject="the log">
        {(lines) => <BuildLog run={run} lines={lines} isFull={isFull} onOpenApp={openApp} />}
      </QueryView>
    </Screen>
  )
}

export function BuildLogScreen({ route: { params } }: Props) {
  const { builds } = useMac()
  const run = useStore(builds.store, ({ runs }) => runs.find(({ id }) => id === params.runId))
  if (run) return <RunLog key={run.id} run={run} />

  return (
    <Screen>
      <ScreenHeader title="Build log" />
      <Notice
        icon={ScrollText}
        title="This log is no longer kept"
        message="Newer ones are under Builds or Scripts in the project."
      />
    </Screen>
  )
}
