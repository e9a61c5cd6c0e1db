import type { TextMatch } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, space } from '../../theme'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { Marked } from './Marked'

function Line({
  number,
  isMatch,
  children,
}: {
  number: number
  isMatch?: boolean
  children: ReactNode
}) {
  if (!children) return null

  return (
    <View style={styles.line}>
      <Text variant="code" tone={isMatch ? 'secondary' : 'faint'} style={styles.number}>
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

export function FoundText({ path, match }: { path: string; match: TextMatch }) {
  const navigation = useNavigation()
  const { line, text, start, end, lineBefore, lineAfter } = match

  return (
    <Touchable
      aria-label={`Line ${line}: ${text}`}
      onPress={() => navigation.navigate('File', { path, line })}
      style={styles.match}
    >
      <Line number={line - 1}>{lineBefore}</Line>
      <Line number={line} isMatch>
        <Marked text={text} isMarkedAt={(index) => index >= start && index < end} />
      </Line>
      <Line number={line + 1}>{lineAfter}</Line>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  match: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.codeSurface },
  line: { flexDirection: 'row', gap: 10 },
  number: { minWidth: space.xl, textAlign: 'right' },
  code: { flex: 1 },
})
