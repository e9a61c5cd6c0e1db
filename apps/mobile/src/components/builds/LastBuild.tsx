import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useNow } from '../../hooks/common/useNow'
import { describeLatest } from '../../services/builds/runWords'
import { Status } from '../ui/Status'

export function LastBuild({ projectPath }: { projectPath: string }) {
  const [latest] = useProjectBuilds(projectPath).runs
  const now = useNow()
  if (!latest) return <Status label="No builds yet" tone="faint" />

  return <Status {...describeLatest(latest, now)} />
}
