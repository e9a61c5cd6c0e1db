import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { FoundMessage } from '../../db/searchTable'
import type { Session } from '../../db/sessionTable'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useShowTab } from '../../hooks/common/useShowTab'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import { makeSnippet } from '../../services/history/snippets'
import { row, rowPadding, space } from '../../theme'
import { highlightPieces } from '../ui/Highlight'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  session: Session
  message: FoundMessage
  words: string[]
  day: string
}

export function MessageMatchRow({ session, message, words, day }: Props) {
  const { history } = useMac()
  const agentLabel = useAgentLabel(session.agentId)
  const snippet = useMemo(() => makeSnippet(message.text, words), [message.text, words])
  const showTab = useShowTab()

  const open = useAction(async () => {
    // Show the tab first, because a hidden list cannot measure rows to scroll to the message.
    showTab('Chat')
    await history.search.openAt(message, words)
  })

  return (
    <Touchable onPress={open.run} style={styles.message}>
      <View style={styles.header}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {session.title}
        </Text>
        <Text variant="small" tone="faint">
          {day}
        </Text>
      </View>
      <Text variant="small" tone="secondary" numberOfLines={3}>
        <Text variant="small" tone="faint">
          {message.role === 'user' ? 'You' : agentLabel}:{' '}
        </Text>
        {highlightPieces(snippet)}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  message: { gap: 2, ...rowPadding },
  header: { ...row, gap: space.sm },
  title: { flex: 1 },
})
