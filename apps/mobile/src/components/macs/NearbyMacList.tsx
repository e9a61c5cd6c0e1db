import { describeOtherVersion, PROTOCOL_VERSION } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { useStore } from 'zustand'

import type { Mac } from '../../db/macTable'
import { useApp } from '../../hooks/common/useApp'
import { useGoToMac } from '../../hooks/macs/useGoToMac'
import { disambiguateName } from '../../services/macs/disambiguateName'
import type { NearbyMac } from '../../stores/nearbyStore'
import { RowGroup } from '../ui/RowGroup'
import { NearbyMacRow } from './NearbyMacRow'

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
