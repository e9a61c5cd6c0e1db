import { useNavigation } from '@react-navigation/native'
import Activity from 'lucide-react-native/icons/activity'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { MacRow } from '../components/macs/MacRow'
import { MacSheet, type MacSheetKind } from '../components/macs/MacSheet'
import { Button } from '../components/ui/Button'
import { IconTile } from '../components/ui/IconTile'
import { Row } from '../components/ui/Row'
import { RowGroup } from '../components/ui/RowGroup'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { SectionLabel } from '../components/ui/SectionLabel'
import { Text } from '../components/ui/Text'
import type { Mac } from '../db/macTable'
import { useApp } from '../hooks/common/useApp'
import { useMac } from '../hooks/common/useMac'
import { useNow } from '../hooks/common/useNow'
import { useConnection } from '../hooks/connection/useConnection'
import { useMacRecord } from '../hooks/connection/useMacRecord'
import { useGoToMac } from '../hooks/macs/useGoToMac'
import { useNearbyMacs } from '../hooks/macs/useNearbyMacs'
import { describeRemoteAccess } from '../services/connection/describeDetails'
import { describePresence } from '../services/macs/describePresence'
import { disambiguateName } from '../services/macs/disambiguateName'
import { space } from '../theme'

export function MacSwitcherScreen() {
  const navigation = useNavigation()
  const connectionState = useStore(useMac().connectionStore)
  const { macs } = useStore(useApp().macs.store)
  const openMac = useMacRecord()
  const otherMacs = macs.filter((mac) => mac !== openMac)
  const nearby = useNearbyMacs()
  const connection = useConnection()
  const now = useNow()
  const goToMac = useGoToMac()
  const [sheet, setSheet] = useState<{ mac: Mac; kind: MacSheetKind }>()

  function renderMac(mac: Mac) {
    const presence = describePresence(mac, {
      now,
      isNearby: nearby.macs.some(({ bridgeId }) => bridgeId === mac.bridgeId),
      connection: mac === openMac ? connection : undefined,
    })

    return (
      <MacRow
        key={mac.id}
        name={disambiguateName(mac, macs)}
        presence={presence}
        onPress={() => goToMac(mac)}
        onMenu={() => setSheet({ mac, kind: 'menu' })}
        onUnpair={() => setSheet({ mac, kind: 'unpair' })}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          Your Macs
        </Text>
        <SectionLabel>In use</SectionLabel>
        <RowGroup>
          {openMac && renderMac(openMac)}
          <Row
            aria-label="Connection details"
            title="Connection details"
            subtitle={openMac && describeRemoteAccess(connectionState, openMac)}
            leading={<IconTile glyph={Activity} tone="secondary" />}
            onPress={() => navigation.navigate('Connection')}
          />
        </RowGroup>
        {otherMacs.length > 0 && <SectionLabel>Switch to</SectionLabel>}
        <RowGroup>{otherMacs.map(renderMac)}</RowGroup>
      </ScrollView>
      <Button
        kind="primary"
        label="Add a Mac"
        icon={Plus}
        onPress={() => navigation.navigate('Discovery')}
        style={styles.footer}
      />
      {sheet && (
        <MacSheet
          {...sheet}
          shownName={disambiguateName(sheet.mac, macs)}
          onOpen={(kind) => setSheet({ ...sheet, kind })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { margin: space.lg },
})
