import { describeOtherVersion, formatAddress, PROTOCOL_VERSION } from '@farperch/protocol'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import type { Mac } from '../../db/macTable'
import type { NearbyMac } from '../../stores/nearbyStore'
import { maxTextScales, row, rowPadding } from '../../theme'
import { Icon } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { macGlyph } from './macGlyph'

interface Props {
  nearby: NearbyMac
  name: string
  paired?: Mac
  onPress: () => void
}

export function NearbyMacRow({ nearby, name, paired, onPress }: Props) {
  const address = formatAddress(nearby.addresses[0])
  const problem =
    nearby.version === PROTOCOL_VERSION ? undefined : describeOtherVersion(nearby.version)
  const label = [name, address, paired && 'paired', problem].filter(Boolean).join(', ')

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <IconTile glyph={macGlyph(name)} tone={paired ? 'good' : 'accent'} />
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          {paired && <Status label="Paired" tone="good" />}
        </View>
        <Text variant="code" tone="faint" maxFontSizeMultiplier={maxTextScales.tight}>
          {address}
        </Text>
        {problem !== undefined && (
          <Text variant="small" tone="warning">
            {problem}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} size={18} tone="faint" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...row, gap: 10, ...rowPadding },
  words: { flex: 1 },
  nameLine: { ...row, flexWrap: 'wrap', columnGap: 10 },
})
