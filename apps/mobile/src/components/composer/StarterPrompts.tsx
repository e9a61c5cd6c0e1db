import Compass from 'lucide-react-native/icons/compass'
import GitCompare from 'lucide-react-native/icons/git-compare'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useConnection } from '../../hooks/connection/useConnection'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { centered, maxTextScales, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Shapes } from '../ui/Shapes'
import { Text } from '../ui/Text'

const MIN_HEIGHT_FOR_LARGE_TITLE = 640

const PROMPTS = [
  { icon: Compass, text: 'Give me a tour of this project' },
  { icon: GitCompare, text: 'Review my latest changes' },
  { icon: Wrench, text: 'Find and fix any build errors' },
]

/** The empty chat's suggestions. A tap puts one in the draft, to edit before sending. */
export function StarterPrompts({ branchOffer }: { branchOffer?: ReactNode }) {
  const { sessions, composer } = useMac()
  const session = useStore(sessions.store, (state) => state.current)
  const agentLabel = useAgentLabel(session.agentId)
  const project = useProjectName(useChatProjectPath() ?? null)
  const { macName } = useConnection()
  const hasRoom = useScaledSize().height >= MIN_HEIGHT_FOR_LARGE_TITLE
  const write = useAction((text: string) => composer.drafts.change(session.id, { text }))

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      <View style={styles.text}>
        {hasRoom && <Shapes glyph={MessageSquare} />}
        <Text role="heading" variant={hasRoom ? 'title' : 'heading'} style={styles.centeredText}>
          What shall we work on?
        </Text>
        <Text
          tone="secondary"
          maxFontSizeMultiplier={maxTextScales.bar}
          style={styles.centeredText}
        >
          {project
            ? `${agentLabel} works in ${project}, on ${macName}.`
            : `${agentLabel} works on ${macName}.`}
        </Text>
        {branchOffer}
      </View>
      {!session.hasDraft && (
        <RowGroup>
          {PROMPTS.map(({ icon, text }) => (
            <Row
              key={text}
              title={text}
              leading={<Icon glyph={icon} tone="accent" />}
              trailing={null}
              onPress={() => write.run(text)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  text: { ...centered, flexGrow: 1, gap: space.sm },
  centeredText: { textAlign: 'center' },
})
