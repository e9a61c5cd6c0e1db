import { useNavigation } from '@react-navigation/native'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Maximize from 'lucide-react-native/icons/maximize'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { MacHeader } from '../components/macs/MacHeader'
import { FrameRate } from '../components/mirror/FrameRate'
import { GestureSheet } from '../components/mirror/GestureSheet'
import { KeyboardBar } from '../components/mirror/KeyboardBar'
import { MirrorGate } from '../components/mirror/MirrorGate'
import { PermissionCard } from '../components/mirror/PermissionAdvice'
import { QualitySegments } from '../components/mirror/QualityControls'
import { Stage } from '../components/mirror/Stage'
import { TrackpadStage } from '../components/mirror/TrackpadStage'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { useMac } from '../hooks/common/useMac'
import { useTypingOnMac } from '../hooks/mirror/useTypingOnMac'
import { readableColumn, row, space } from '../theme'

export function MirrorScreen() {
  const navigation = useNavigation()
  const feed = useStore(useMac().mirror.store, (mirror) => mirror.feed)
  const typing = useTypingOnMac()
  const [showsGestures, setShowsGestures] = useState(false)

  return (
    <Screen isFullWidth reachesBottom>
      {!typing.isOpen && <MacHeader trailing={<FrameRate />} />}
      <MirrorGate>
        <View style={styles.room}>
          {feed.status === 'denied' ? (
            <>
              <Stage fit="whole" />
              <PermissionCard missing={feed.missingPermissions} />
            </>
          ) : (
            <TrackpadStage
              hasButtons={!typing.isOpen}
              onShowGestures={() => setShowsGestures(true)}
            />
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
  toolbar: {
    ...row,
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
})
