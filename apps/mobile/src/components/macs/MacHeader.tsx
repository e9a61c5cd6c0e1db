import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { maxTextScales, row } from '../../theme'
import { Dot } from '../ui/Dot'
import { HeaderBar } from '../ui/HeaderBar'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** The header of each tab: the active Mac, its state and its route. */
export function MacHeader({ leading, trailing }: { leading?: ReactNode; trailing?: ReactNode }) {
  const navigation = useNavigation()
  const { macName, summary, tone } = useConnection()

  return (
    <HeaderBar>
      {leading}
      <Touchable
        aria-label={`${macName}, ${summary}`}
        accessibilityHint="Shows your Macs"
        onPress={() => navigation.navigate('MacSwitcher')}
        style={styles.mac}
      >
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.words}>
            {macName}
          </Text>
          <Icon glyph={ChevronDown} size={16} tone="faint" />
        </View>
        <View style={styles.line}>
          <Dot tone={tone} />
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxTextScales.bar}
            style={styles.words}
          >
            {summary}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  mac: { flex: 1, justifyContent: 'center' },
  line: { ...row, gap: 6 },
  words: { flexShrink: 1 },
})
