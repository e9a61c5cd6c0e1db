import { describeOtherVersion, formatAddress, PROTOCOL_VERSION } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Mac } from '../../db/macTable'
import { useApp } from '../../hooks/common/useApp'
import { useGoToMac } from '../../hooks/macs/useGoToMac'
import { disambiguateName } from '../../services/macs/disambiguateName'
import type { NearbyMac } from '../../stores/nearbyStore'
import { maxTextScales, row, rowPadding } from '../../theme'
import { Icon } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { RowGroup } from '../ui/RowGroup'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { macGlyph } from './macGlyph'

interface RowProps {
  nearby: NearbyMac
  name: string
  paired?: Mac
  onPress: () => void
}

function NearbyMacRow({ nearby, name, paired, onPress }: RowProps) {
  const address = formatAddress(nearby.addresses[0])
  const problem =
    nearby.version === PROTOCOL_VERSION ? undefined : describeOtherVersion(nearby.version)
  const label = [name, address, paired && 'paired', problem].filter(Boolean).join(', ')

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <IconTile glyph={macGlyph(name)} tone={paired ? 'good' : 'accent'} />
      <View style={styles.text}>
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

export function NearbyMacList({ nearbyMacs }: { nearbyMacs: NearbyMac[] }) {
  const navigation = useNavigation()
  const { macs, toasts } = useApp()
  const pairedMacs = useStore(macs.store, ({ macs }) => macs)
  const goToMac = useGoToMac()

  const rows = nearbyMacs.map((nearby) => {
    const paired = pairedMacs.find(({ bridgeId }) => bridgeId === nearby.bridgeId)
    return { nearby, paired, bridgeId: nearby.bridgeId, name: paired?.name ?? nearby.name }
  })

  function choose(nearby: NearbyMac, paired?: Mac): void {
    if (paired) goToMac(paired)
    else if (nearby.version === PROTOCOL_VERSION) navigation.navigate('Scanner', { mac: nearby })
    else toasts.show(describeOtherVersion(nearby.version))
  }

  return (
    <RowGroup>
      {rows.map((row) => (
        <NearbyMacRow
          key={row.bridgeId}
          nearby={row.nearby}
          paired={row.paired}
          name={disambiguateName(row, rows)}
          onPress={() => choose(row.nearby, row.paired)}
        />
      ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  row: { ...row, gap: 10, ...rowPadding },
  text: { flex: 1 },
  nameLine: { ...row, flexWrap: 'wrap', columnGap: 10 },
})
