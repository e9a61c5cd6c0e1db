import { useNavigation } from '@react-navigation/native'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Maximize from 'lucide-react-native/icons/maximize'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { MacHeader } from '../components/macs/MacHeader'
import { ButtonTray } from '../components/mirror/ButtonTray'
import { DesktopButtons } from '../components/mirror/DesktopButtons'
import { FrameRate } from '../components/mirror/FrameRate'
import { GestureSheet } from '../components/mirror/GestureSheet'
import { KeyboardBar } from '../components/mirror/KeyboardBar'
import { MirrorGate } from '../components/mirror/MirrorGate'
import { PermissionCard } from '../components/mirror/PermissionAdvice'
import { QualitySegments } from '../components/mirror/QualityControls'
import { Stage } from '../components/mirror/Stage'
import { TrackpadCard } from '../components/mirror/TrackpadCard'
import { ZoomButton } from '../components/mirror/ZoomButton'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { useMac } from '../hooks/useMac'
import { useTypingOnMac } from '../hooks/useTypingOnMac'
import { readableColumn, row, space, TOUCH_TARGET } from '../theme'

const TRAY_BOTTOM = 20

export function MirrorScreen() {
  const navigation = useNavigation()
  const feed = useStore(useMac().mirrorStore, (mirror) => mirror.feed)
  const typing = useTypingOnMac()
  const [showsGestures, setShowsGestures] = useState(false)
  const showsTray = !typing.isOpen && feed.status !== 'denied'

  return (
    <Screen isFullWidth reachesBottom>
      {!typing.isOpen && <MacHeader trailing={<FrameRate />} />}
      <MirrorGate>
        <View style={styles.room}>
          <Stage fit="width" coveredHeight={showsTray ? TRAY_BOTTOM + TOUCH_TARGET + space.sm : 0}>
            {feed.status === 'denied' ? (
              <PermissionCard missing={feed.missingPermissions} />
            ) : (
              <TrackpadCard hasButtons={showsTray} />
            )}
          </Stage>
          {showsTray && (
            <ButtonTray style={styles.tray}>
              <DesktopButtons />
              <ZoomButton />
              <IconButton
                label="Gestures"
                icon={CircleQuestionMark}
                kind="quiet"
                onPress={() => setShowsGestures(true)}
              />
            </ButtonTray>
          )}
        </View>
        {typing.isOpen ? (
          <KeyboardBar onClose={typing.close} />
        ) : (
          <View style={styles.toolbar}>
            <QualitySegments />
            <IconButton
              label="Keyboard"
              icon={Keyboard}
              disabled={!typing.canType}
              onPress={typing.open}
            />
            <IconButton
              label="Full screen"
              icon={Maximize}
              onPress={() => navigation.navigate('MirrorFull')}
            />
          </View>
        )}
      </MirrorGate>
      {showsGestures && <GestureSheet onClose={() => setShowsGestures(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, marginTop: space.xs },
  tray: { ...row, position: 'absolute', alignSelf: 'center', bottom: TRAY_BOTTOM },
  toolbar: {
    ...row,
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
})
