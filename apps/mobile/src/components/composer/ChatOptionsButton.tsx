import type { AgentId } from '@farperch/protocol'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Folder from 'lucide-react-native/icons/folder'
import { memo, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useRoomForText } from '../../hooks/common/useRoomForText'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { nameMode } from '../../services/composer/choices'
import { maxTextScales, row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { ChatOptionsSheet } from './ChatOptionsSheet'

/** On a narrower phone, or with larger text, the mode goes under the project. */
const MIN_WIDTH_FOR_ONE_LINE = 380

const WORDS = {
  variant: 'small',
  tone: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxTextScales.tight,
} as const

interface Props {
  agentId: AgentId
  agentLabel: string
}

/** Names the project and the mode that the next prompt will run in, and opens the sheet for them. */
export const ChatOptionsButton = memo(function ChatOptionsButton({ agentId, agentLabel }: Props) {
  const projectPath = useChatProjectPath()
  const project = useProjectName(projectPath ?? null) ?? 'No project'
  const mode = useStore(useMac().composer.chatOptionStore, (state) =>
    nameMode(state, { agentId, projectPath }),
  )
  const room = useRoomForText()
  const isOneLine = room.width >= MIN_WIDTH_FOR_ONE_LINE
  const [isOpen, setIsOpen] = useState(false)

  function open(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  return (
    <>
      <Touchable
        aria-label={mode ? `Chat options: ${project}, ${mode}` : `Chat options: ${project}`}
        onPress={open}
        style={styles.button}
      >
        {isOneLine && <Icon glyph={Folder} size={15} />}
        <View style={[styles.words, isOneLine && styles.oneLine]}>
          <Text {...WORDS} style={styles.project}>
            {project}
          </Text>
          {mode !== undefined && (
            <Text {...WORDS} style={isOneLine && styles.mode}>
              {isOneLine ? `· ${mode}` : mode}
            </Text>
          )}
        </View>
        <Icon glyph={ChevronDown} size={15} />
      </Touchable>
      {isOpen && <ChatOptionsSheet agentLabel={agentLabel} onClose={() => setIsOpen(false)} />}
    </>
  )
})

const styles = StyleSheet.create({
  button: { ...row, flex: 1, gap: space.xs, paddingLeft: space.xs },
  words: { flexShrink: 1 },
  oneLine: { ...row, gap: space.xs },
  project: { flexShrink: 1 },
  mode: { flexShrink: 0, maxWidth: 104 },
})
