import { type SharedRoot, toFarperchError } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import FolderSearch from 'lucide-react-native/icons/folder-search'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { abbreviateHome } from '../../services/projects/describeProject'
import { OfflineNotice } from '../connection/OfflineNotice'
import { Button } from '../ui/Button'
import { FailureNotice } from '../ui/FailureNotice'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
import { OtherFolderButton } from './OtherFolderButton'
import { RootProblems } from './RootProblems'

const HOW_TO_ADD =
  'To choose the folders, name each one when you start it:\n`npm run bridge -- --root ~/Work`'

function describeWhereItLooked(roots: SharedRoot[], homeFolder?: string): string {
  if (roots.length === 0) return 'The bridge found none of the usual folders, such as ~/Developer.'

  const places = roots.map(({ path }) => abbreviateHome(path, homeFolder)).join(', ')
  return `The bridge looked for Xcode projects, Swift packages and git repositories in ${places}.`
}

/** Explains why the project list is empty: loading, offline, failed or nothing found. */
export function NoProjects() {
  const { projects } = useMac()
  const { roots, homeFolder } = useStore(projects.store)
  const { error } = useQuery({ ...projects.listQuery, refetchOnMount: false, retryOnMount: false })
  const { offlineReason } = useConnection()
  const refresh = useAction(projects.refresh, { showsOwnError: true })

  if (offlineReason) {
    return <OfflineNotice message="Farperch lists your projects once it reconnects." />
  }
  if (error) {
    return (
      <FailureNotice
        title="Couldn’t load the projects"
        message={toFarperchError(error).message}
        isRetrying={refresh.isRunning}
        onRetry={refresh.run}
      />
    )
  }
  if (!roots) return <Loading label="Looking for projects" />

  return (
    <Notice
      icon={FolderSearch}
      title="No projects found on this Mac"
      message={`${describeWhereItLooked(roots, homeFolder)}\n\n${HOW_TO_ADD}`}
    >
      <RootProblems />
      <Button label="Look again" icon={RotateCw} isBusy={refresh.isRunning} onPress={refresh.run} />
      {roots.length > 0 && <OtherFolderButton />}
    </Notice>
  )
}
