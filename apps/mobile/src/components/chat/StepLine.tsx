import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { centered, row, space, type Tone, tones } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

export const STEP_ICON_SIZE = 16

interface Props {
  /** Omit the icon to show a spinner. */
  icon?: Glyph
  tone?: Tone
  verb: string
  subject?: string
  isCode?: boolean
  trailing?: ReactNode
  isOpen?: boolean
  setIsOpen?: (isOpen: boolean) => void
  /** The details, shown when the line is expanded. */
  children: ReactNode
}

/** One line of the agent's activity, which expands to show details. */
export function StepLine(props: Props) {
  const { icon, tone = 'faint', verb, subject = '', isCode, trailing, children } = props
  const { isOpen = false, setIsOpen } = props
  // The space goes with the subject, so that code gets the wider space of its font.
  const rest = verb && subject ? ` ${subject}` : subject
  const closedLines = subject ? 1 : 2
  // A command stays truncated, because the details show it in full.
  const isWhole = isOpen && !isCode

  return (
    <View>
      <Touchable
        aria-label={verb + rest}
        aria-expanded={isOpen}
        aria-busy={!icon}
        onPress={() => setIsOpen?.(!isOpen)}
        style={styles.line}
      >
        <View style={styles.icon}>
          {icon ? (
            <Icon glyph={icon} size={STEP_ICON_SIZE} tone={tone} />
          ) : (
            <ActivityIndicator aria-hidden color={tones[tone]} style={styles.spinner} />
          )}
        </View>
        <Text
          variant="small"
          tone={tone}
          numberOfLines={isWhole ? undefined : closedLines}
          style={styles.text}
        >
          {verb}
          <Text variant={isCode ? 'code' : 'small'} tone={tone}>
            {rest}
          </Text>
        </Text>
        {trailing}
        <Icon glyph={isOpen ? ChevronDown : ChevronRight} size={14} tone="faint" />
      </Touchable>
      {isOpen && <View style={styles.detail}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margin keeps a 44 pt touch target without spacing the lines out.
  line: { ...row, gap: space.sm, marginVertical: -9 },
  icon: { ...centered, width: STEP_ICON_SIZE },
  // iOS has no spinner smaller than 20 pt.
  spinner: { transform: [{ scale: 0.75 }] },
  text: { flexShrink: 1, paddingVertical: space.md },
  detail: { gap: 10, paddingTop: 10, paddingBottom: space.xs },
})
