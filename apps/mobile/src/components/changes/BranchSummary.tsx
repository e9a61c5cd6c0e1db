import GitBranch from 'lucide-react-native/icons/git-branch'
import { StyleSheet, View } from 'react-native'

import { useGitOverview } from '../../hooks/changes/useGitStatus'
import { row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

export function BranchSummary({ projectPath }: { projectPath: string }) {
  const git = useGitOverview(projectPath)
  if (!git) return null

  return (
    <View style={styles.branch}>
      <Icon glyph={GitBranch} size={16} tone="faint" />
      <Text
        variant="small"
        tone="faint"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {git.branch} · {git.changeCount > 0 ? `${git.changeCount} changed` : 'no changes'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  branch: { ...row, flexShrink: 1, gap: space.sm },
  text: { flexShrink: 1 },
})
