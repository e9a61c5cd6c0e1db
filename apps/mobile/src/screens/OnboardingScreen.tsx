import { useNavigation } from '@react-navigation/native'
import Radar from 'lucide-react-native/icons/radar'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { ScrollView, StyleSheet, View } from 'react-native'

import { MacCommand } from '../components/code/MacCommand'
import { Button } from '../components/ui/Button'
import { buttonRow } from '../components/ui/buttonRow'
import { Card } from '../components/ui/Card'
import { Logo } from '../components/ui/Logo'
import { Screen } from '../components/ui/Screen'
import { Text } from '../components/ui/Text'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useScaledSize } from '../hooks/common/useScaledSize'
import { space } from '../theme'

const SHORT_SCREEN_HEIGHT = 700

export function OnboardingScreen() {
  const navigation = useNavigation()
  const isShort = useScaledSize().height < SHORT_SCREEN_HEIGHT
  const isLandscape = useIsShortWindow()
  const buttonStyle = isLandscape && buttonRow.button

  return (
    <Screen hasShapes>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.welcome, isShort && styles.tight]}>
          {!isLandscape && <Logo size={isShort ? 48 : 92} />}
          <Text variant="label" tone="warning">
            Farperch
          </Text>
          <Text role="heading" variant={isShort ? 'title' : 'display'}>
            {['Your Mac,', 'from anywhere', 'you sit.'].join(isShort ? ' ' : '\n')}
          </Text>
          {!isShort && (
            <Text tone="secondary">
              Chat with coding agents, run builds and drive the screen. Phone to Mac, with nothing
              in between.
            </Text>
          )}
        </View>
        <Card bracketTone="warning">
          <Text variant="label" tone="faint">
            First, on your Mac
          </Text>
          <Text>
            Start the free Farperch bridge, in the folder that you built this app from. It shows a
            pairing code.
          </Text>
          <MacCommand isCompact command="npm run bridge" />
        </Card>
      </ScrollView>

      <View style={[styles.footer, isLandscape && buttonRow.row]}>
        <Button
          kind="primary"
          label="Scan QR"
          icon={ScanLine}
          style={buttonStyle}
          onPress={() => navigation.navigate('Scanner')}
        />
        <Button
          label="Find on network"
          icon={Radar}
          style={buttonStyle}
          onPress={() => navigation.navigate('Discovery')}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: space.xs },
  footer: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.sm },
  tight: { gap: space.sm },
})
