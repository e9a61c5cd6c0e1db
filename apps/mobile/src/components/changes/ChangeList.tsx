import CheckCheck from 'lucide-react-native/icons/check-check'
import GitBranch from 'lucide-react-native/icons/git-branch'

import { useGitStatus } from '../../hooks/changes/useGitStatus'
import { useAction } from '../../hooks/common/useAction'
import { listCommitRows, listFileRows } from '../../services/changes/changeRows'
import { QueryView } from '../connection/QueryView'
import { Notice } from '../ui/Notice'
import { PullToRefresh } from '../ui/PullToRefresh'
import { BranchCard } from '../git/BranchCard'
import { ChangeRows } from './ChangeRows'

const NOT_UNDER_GIT = (
  <Notice
    icon={GitBranch}
    title="No git repository"
    message="Run `git init` in this project on the Mac, and its changes will show here."
  />
)

const NO_CHANGES = (
  <Notice
    icon={CheckCheck}
    tone="good"
    title="No changes"
    message="Edits and commits show here until they are pushed."
  />
)

export function ChangeList({ projectPath }: { projectPath: string }) {
  const status = useGitStatus(projectPath)
  const pull = useAction(() => status.refetch())

  return (
    <QueryView query={status} subject="the changes">
      {({ repository }) =>
        repository ? (
          <ChangeRows
            projectPath={projectPath}
            rows={[...listFileRows(repository), ...listCommitRows(repository)]}
            ListHeaderComponent={<BranchCard repository={repository} />}
            ListEmptyComponent={NO_CHANGES}
            refreshControl={<PullToRefresh refreshing={pull.isRunning} onRefresh={pull.run} />}
          />
        ) : (
          NOT_UNDER_GIT
        )
      }
    </QueryView>
  )
}
