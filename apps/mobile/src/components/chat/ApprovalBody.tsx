import type { Grant } from '@farperch/protocol'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { findLongTitle } from '../../services/chat/transcript/describeStep'
import { parseMarkdown } from '../../services/code/markdown/markdownStream'
import { colors, row, space } from '../../theme'
import type { ApprovalPart } from '../../types/chat'
import { MarkdownStack } from '../code/markdown/MarkdownView'
import { LongText } from '../ui/LongText'
import { Text } from '../ui/Text'
import { DiffCard } from './DiffCard'

export function Grants({ grants = [] }: { grants?: Grant[] }) {
  return grants.map(({ label, value }, index) => (
    <View key={index} style={styles.grant}>
      <Text variant="label" tone="warning">
        {label}
      </Text>
      <Text variant="code" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  ))
}

export function ApprovalDetail({ detail }: { detail: string }) {
  const blocks = useMemo(() => parseMarkdown(detail), [detail])
  return <MarkdownStack blocks={blocks} />
}

/** An approval without its diffs. Grants go above the command, so that they are seen first. */
export function ApprovalSummary({ approval }: { approval: ApprovalPart }) {
  const { grants = [], command, detail, reason } = approval
  const title = findLongTitle(approval)

  return (
    <>
      {title !== undefined && (
        <Text variant="strong" selectable style={styles.section}>
          {title}
        </Text>
      )}
      {grants.length > 0 && (
        <View style={styles.section}>
          <Grants grants={grants} />
        </View>
      )}
      {command !== undefined && (
        <View style={[styles.section, styles.command]}>
          <LongText variant="code" selectable>
            {command}
          </LongText>
        </View>
      )}
      {reason !== undefined && (
        <View style={styles.section}>
          <LongText variant="small" tone="secondary" selectable>
            {reason}
          </LongText>
        </View>
      )}
      {detail !== undefined && (
        <View style={styles.section}>
          <ApprovalDetail detail={detail} />
        </View>
      )}
    </>
  )
}

/** An approval with its diffs. It has its own padding, so its parent should have none. */
export function ApprovalBody({ turnId, approval }: { turnId: string; approval: ApprovalPart }) {
  return (
    <>
      <ApprovalSummary approval={approval} />
      {approval.diffs && <DiffCard turnId={turnId} part={approval} />}
    </>
  )
}

const styles = StyleSheet.create({
  grant: { ...row, flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  value: { flexShrink: 1 },
  section: { gap: 2, paddingHorizontal: space.inset, paddingVertical: space.sm },
  command: { backgroundColor: colors.codeSurface },
})
