import { useIsFocused, useNavigation } from '@react-navigation/native'
import Keyboard from 'lucide-react-native/icons/keyboard'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { AddressSheet } from '../components/macs/AddressSheets'
import { LocalNetworkDenied } from '../components/macs/LocalNetworkDenied'
import { NearbyMacList } from '../components/macs/NearbyMacList'
import { Radar } from '../components/macs/Radar'
import { Button } from '../components/ui/Button'
import { Card } from '../components/ui/Card'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { Status } from '../components/ui/Status'
import { Text } from '../components/ui/Text'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useScaledSize } from '../hooks/common/useScaledSize'
import { useNearbyMacs } from '../hooks/macs/useNearbyMacs'
import { space } from '../theme'

const RADAR_HEIGHT_FRACTION = 0.21

const NOT_FOUND_DELAY_MS = 5000

/** Mounted while the list is empty. It appears after a delay, to give discovery time. */
function NothingFound() {
  const [isDue, setIsDue] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), NOT_FOUND_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isDue) return null

  return (
    <Card role="alert" bracketTone="warning">
      <Text variant="strong">No Macs found. Is the bridge running on the same Wi-Fi?</Text>
      <Text tone="secondary">
        Farperch keeps looking. Some guest and office networks hide devices from each other, so you
        can also enter the Mac’s address.
      </Text>
    </Card>
  )
}

export function DiscoveryScreen() {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { height } = useScaledSize()
  const isShortWindow = useIsShortWindow()
  const { macs, isDenied } = useNearbyMacs()
  const [isTyping, setIsTyping] = useState(false)

  return (
    <Screen hasShapes>
      <ScreenHeader>
        <IconButton
          label="Scan QR"
          icon={ScanLine}
          onPress={() => navigation.navigate('Scanner')}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          Macs nearby
        </Text>
        {isDenied ? (
          <LocalNetworkDenied />
        ) : (
          <>
            <Status label="Looking on this Wi-Fi" tone="accent" />
            {!isShortWindow && <Radar size={Math.round(height * RADAR_HEIGHT_FRACTION)} />}
            {macs.length > 0 && <NearbyMacList nearbyMacs={macs} />}
            {macs.length === 0 && isFocused && <NothingFound />}
          </>
        )}
      </ScrollView>
      <Button
        label="Enter an address"
        icon={Keyboard}
        onPress={() => setIsTyping(true)}
        style={styles.footer}
      />
      {isTyping && (
        <AddressSheet
          onSubmit={(typedAddress) => navigation.navigate('Scanner', { typedAddress })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { margin: space.lg },
})
