import CircleX from 'lucide-react-native/icons/circle-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { describeCounts } from '../../services/builds/runWords'
import { maxTextScales, row, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

const KINDS = [
  { name: 'errors', glyph: CircleX, tone: 'failed' },
  { name: 'warnings', glyph: TriangleAlert, tone: 'warning' },
] as const

export function IssueCounter({ run }: { run: BuildRun }) {
  return (
    <View accessible role="img" aria-label={describeCounts(run)} style={styles.counter}>
      {KINDS.map(({ name, glyph, tone }) => (
        <View key={name} style={styles.count}>
          <Icon glyph={glyph} size={16} tone={run[name] > 0 ? tone : 'faint'} />
          <Text
            variant="strong"
            maxFontSizeMultiplier={maxTextScales.tight}
            tone={run[name] > 0 ? 'primary' : 'faint'}
          >
            {run[name]}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  counter: { ...row, gap: space.md },
  count: { ...row, gap: 6 },
})
