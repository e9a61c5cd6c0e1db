import type { TextMatch } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColumnWidth } from '../../hooks/code/useColumnWidth'
import { locateMatch, splitAtMatches } from '../../services/projects/searchRows'
import { colors, space } from '../../theme'
import { highlightPieces } from '../ui/Highlight'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const MIN_GUTTER_DIGITS = 3

interface LineProps {
  number: number
  gutterWidth: number
  isMatch?: boolean
  children: ReactNode
}

function Line({ number, gutterWidth, isMatch, children }: LineProps) {
  if (!children) return null

  return (
    <View style={styles.line}>
      <Text
        variant="code"
        tone={isMatch ? 'secondary' : 'faint'}
        style={[styles.number, { minWidth: gutterWidth }]}
      >
        {number}
      </Text>
      <Text
        variant="code"
        tone={isMatch ? 'primary' : 'faint'}
        numberOfLines={isMatch ? 3 : 1}
        style={styles.code}
      >
        {children}
      </Text>
    </View>
  )
}

interface Props {
  projectPath: string
  path: string
  match: TextMatch
}

export function TextMatchRow({ projectPath, path, match }: Props) {
  const navigation = useNavigation()
  const { line, text, start, end, lineBefore, lineAfter } = match
  const gutterWidth = useColumnWidth() * Math.max(MIN_GUTTER_DIGITS, String(line + 1).length)

  return (
    <Touchable
      aria-label={`Line ${line}: ${text}`}
      onPress={() => navigation.navigate('File', { path, projectPath, ...locateMatch(match) })}
      style={styles.match}
    >
      <Line number={line - 1} gutterWidth={gutterWidth}>
        {lineBefore}
      </Line>
      <Line number={line} gutterWidth={gutterWidth} isMatch>
        {highlightPieces(splitAtMatches(text, (index) => index >= start && index < end))}
      </Line>
      <Line number={line + 1} gutterWidth={gutterWidth}>
        {lineAfter}
      </Line>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  match: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.codeSurface },
  line: { flexDirection: 'row', gap: 10 },
  number: { textAlign: 'right' },
  code: { flex: 1 },
})
