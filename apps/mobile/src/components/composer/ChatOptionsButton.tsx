import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { StyleSheet, View } from 'react-native'

import type { Session } from '../../db/sessionTable'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { describeMode } from '../../services/composer/choices'
import { maxTextScales, row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const TEXT_PROPS = {
  variant: 'small',
  tone: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxTextScales.tight,
} as const

interface Props {
  session: Session
  /** Puts the mode under the project's name, for narrow layouts. */
  isStacked: boolean
  onPress: () => void
}

/** Names the project and the mode that the next prompt will run in. */
export function ChatOptionsButton({ session, isStacked, onPress }: Props) {
  const project = useProjectName(useChatProjectPath() ?? null) ?? 'No project'
  const mode = describeMode(session.choices)

  return (
    <Touchable
      aria-label={mode ? `Chat options: ${project}, ${mode}` : `Chat options: ${project}`}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.shrinks, !isStacked && row]}>
        <Text {...TEXT_PROPS} style={styles.shrinks}>
          {project}
        </Text>
        {mode !== undefined && (
          <Text {...TEXT_PROPS} style={!isStacked && styles.mode}>
            {isStacked ? mode : `\u00A0· ${mode}`}
          </Text>
        )}
      </View>
      {!(isStacked && mode) && <Icon glyph={ChevronDown} size={15} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { ...row, flexShrink: 1, gap: space.xs, marginRight: 'auto' },
  shrinks: { flexShrink: 1 },
  // The project's name truncates first, because the mode says what the agent may do.
  mode: { flexShrink: 0, maxWidth: '100%' },
})
