import type { CommitDetail } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { useCommitByline } from '../../hooks/git/useCommitByline'
import { row, space } from '../../theme'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

export function CommitCard({ commit }: { commit: CommitDetail }) {
  const byline = useCommitByline(commit)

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
      <View style={styles.footer}>
        <Text variant="small" tone="faint" style={styles.byline}>
          {byline}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  footer: { ...row, gap: space.sm },
  byline: { flex: 1 },
})
