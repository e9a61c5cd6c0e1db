import type { LogLine } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { displayTextOf } from '../../services/builds/logLines'
import { row, space, tones, wash } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const LEVEL_TONES = { error: 'failed', warning: 'warning', info: 'accent' } as const

interface Props {
  line: LogLine
  isFull: boolean
  /** True for the error or warning that the user last jumped to. */
  isMarked: boolean
}

export const LogRow = memo(function LogRow({ line, isFull, isMarked }: Props) {
  const navigation = useNavigation()
  const { level, location } = line
  const text = isFull ? line.text : displayTextOf(line)

  if (level === 'info' && !location) {
    return (
      <Text variant="code" tone={line.isDetail ? 'faint' : 'secondary'} style={styles.plain}>
        {text}
      </Text>
    )
  }

  const tone = LEVEL_TONES[level]
  const marks = isMarked && { borderTopColor: tones[tone], borderBottomColor: tones[tone] }
  const style = [styles.issue, styles[level], marks]
  const content = (
    <Text variant="code" tone={tone} selectable={!location} style={styles.text}>
      {text}
    </Text>
  )
  if (!location) return <View style={style}>{content}</View>

  return (
    <Touchable
      aria-label={text}
      accessibilityHint="Opens the file at this line"
      onPress={() => navigation.navigate('File', location)}
      style={style}
    >
      {content}
      <Icon glyph={ChevronRight} size={16} tone={tone} />
    </Touchable>
  )
})

const EDGE_WIDTH = 3

const styles = StyleSheet.create({
  plain: { paddingHorizontal: space.md, paddingVertical: 2 },
  issue: {
    ...row,
    marginVertical: 2,
    paddingVertical: 2,
    paddingLeft: space.md - EDGE_WIDTH,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderLeftWidth: EDGE_WIDTH,
    borderColor: 'transparent',
  },
  info: {},
  error: { backgroundColor: wash('failed'), borderLeftColor: tones.failed },
  warning: { backgroundColor: wash('warning'), borderLeftColor: tones.warning },
  text: { flex: 1, minWidth: 0 },
})
