import type { RepositoryStatus } from '@farperch/protocol'
import GitBranch from 'lucide-react-native/icons/git-branch'
import { StyleSheet, View } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { row } from '../../theme'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

export function BranchCard({ repository: { branch, files } }: { repository: RepositoryStatus }) {
  const { offlineReason } = useConnection()

  return (
    <Card>
      <View style={styles.line}>
        <Icon glyph={GitBranch} size={18} tone="accent" />
        <Text variant="strong" numberOfLines={2} style={styles.branch}>
          {branch}
        </Text>
        {files.length === 0 && (
          <Text variant="small" tone="faint">
            Nothing to commit
          </Text>
        )}
      </View>
      {offlineReason !== undefined && (
        <Text variant="small" tone="warning">
          {offlineReason}, so this may be out of date.
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  line: { ...row, gap: 10 },
  branch: { flex: 1 },
})
