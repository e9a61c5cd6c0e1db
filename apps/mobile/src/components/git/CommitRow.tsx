import type { Commit } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal'

import { useNow } from '../../hooks/common/useNow'
import { describeCommit } from '../../services/git/describeGit'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'

export function CommitRow({ projectPath, commit }: { projectPath: string; commit: Commit }) {
  const navigation = useNavigation()
  const byline = describeCommit(commit, useNow())

  return (
    <Row
      aria-label={`${commit.subject}, ${byline}`}
      title={commit.subject}
      subtitle={byline}
      leading={<Icon glyph={GitCommitHorizontal} size={18} tone="accent" />}
      onPress={() => navigation.navigate('Commit', { projectPath, commitId: commit.id })}
    />
  )
}
