import { GRANT_PERMISSIONS_SENTENCE, type ScreenSource } from '@farperch/protocol'
import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Minimize from 'lucide-react-native/icons/minimize'
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import { FrameRate } from '../components/mirror/FrameRate'
import { KeyboardBar } from '../components/mirror/KeyboardBar'
import {
  ButtonTray,
  DesktopButtons,
  ModeButton,
  ZoomButton,
} from '../components/mirror/MirrorButtons'
import { MirrorGate } from '../components/mirror/MirrorGate'
import { QualityButton } from '../components/mirror/QualityControls'
import { Stage } from '../components/mirror/Stage'
import { UnconfirmedText } from '../components/mirror/UnconfirmedText'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { Text } from '../components/ui/Text'
import { useMac } from '../hooks/common/useMac'
import { useTypingOnMac } from '../hooks/mirror/useMirrorStatus'
import { useShowAgent } from '../hooks/mirror/useShowAgent'
import { row, space } from '../theme'

type Props = StaticScreenProps<{ source: ScreenSource; projectPath?: string }>

export function MirrorFullScreen({ route }: Props) {
  const { source, projectPath } = route.params
  const navigation = useNavigation()
  const isDenied = useStore(useMac().mirror.store, ({ feed }) => feed.status === 'denied')
  const typing = useTypingOnMac()
  const showAgent = useShowAgent(projectPath)

  // A tablet may stay upright. Trays at its sides would then narrow the picture.
  const { width, height } = useWindowDimensions()
  const isPortrait = height > width
  const trayStyle = isPortrait ? styles.horizontalTray : styles.sideTray

  return (
    <Screen isFullWidth>
      <StatusBar hidden />
      <View style={isPortrait ? styles.portrait : styles.landscape}>
        {!typing.isOpen && (
          <ButtonTray style={trayStyle}>
            {source.kind === 'display' && <DesktopButtons />}
            <ZoomButton />
          </ButtonTray>
        )}
        <View style={styles.middle}>
          <UnconfirmedText />
          <MirrorGate source={source}>
            {/* Above the keyboard, the whole picture would be too small to read. */}
            <Stage fit={typing.isOpen ? 'fill' : 'whole'} />
            {isDenied && (
              <Text variant="small" tone="warning" style={styles.reason}>
                {GRANT_PERMISSIONS_SENTENCE}
              </Text>
            )}
          </MirrorGate>
        </View>
        {!typing.isOpen && (
          <ButtonTray style={trayStyle}>
            <IconButton
              label="Leave full screen"
              icon={Minimize}
              kind="quiet"
              onPress={() => navigation.goBack()}
            />
            <IconButton
              label="Keyboard"
              icon={Keyboard}
              kind="quiet"
              disabled={!typing.canType}
              onPress={typing.open}
            />
            <ModeButton kind="quiet" />
            <IconButton
              label="Show the agent"
              icon={Camera}
              kind="quiet"
              disabled={!showAgent.isReady || showAgent.isRunning}
              onPress={showAgent.run}
            />
            <QualityButton />
            <View style={styles.frameRate}>
              <FrameRate isStacked />
            </View>
          </ButtonTray>
        )}
      </View>
      {typing.isOpen && <KeyboardBar onClose={typing.close} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  portrait: { flex: 1, paddingVertical: space.sm },
  landscape: { flex: 1, flexDirection: 'row' },
  middle: { flex: 1 },
  reason: { padding: space.xs, textAlign: 'center' },
  frameRate: { minWidth: 56 },
  horizontalTray: { ...row, alignSelf: 'center', gap: space.xs },
  sideTray: { alignSelf: 'center', width: 58, marginHorizontal: space.sm },
})
