import type { ScreenSource } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Maximize from 'lucide-react-native/icons/maximize'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useShowAgent } from '../../hooks/mirror/useShowAgent'
import { useTypingOnMac } from '../../hooks/mirror/useTypingOnMac'
import { isWide } from '../../services/mirror/viewport'
import { readableColumn, row, space } from '../../theme'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { KeyboardBar } from './KeyboardBar'
import { MirrorGate } from './MirrorGate'
import { ModeButton } from './ModeButton'
import { PermissionCard } from './PermissionAdvice'
import { Stage } from './Stage'
import { UnconfirmedText } from './UnconfirmedText'

/** Narrower than this, a toolbar of four buttons has no room for the last one's icon. */
const ROOMY_TOOLBAR_WIDTH = 360
/** From this width the tray joins the toolbar, as a phone on its side has no height to spare. */
const WIDE_TOOLBAR_WIDTH = 620

interface Props {
  source: ScreenSource
  /** The project whose chat "Show the agent" goes to, if not the open chat. */
  projectPath?: string
  /** These two make way for the keyboard. */
  header: ReactNode
  tray?: ReactNode
}

/** A display or a window, with its controls below. */
export function MirrorView({ source, projectPath, header, tray }: Props) {
  const navigation = useNavigation()
  const { mirror } = useMac()
  const feed = useStore(mirror.store, (state) => state.feed)
  const typing = useTypingOnMac()
  const showAgent = useShowAgent(projectPath)
  const [toolbarWidth, setToolbarWidth] = useState(ROOMY_TOOLBAR_WIDTH)

  const isDisplay = source.kind === 'display'
  const offersFullScreen = useStore(mirror.viewport.store, isWide) || isDisplay
  const isCrowded = offersFullScreen && toolbarWidth < ROOMY_TOOLBAR_WIDTH
  const showsTray = tray !== undefined && !typing.isOpen && feed.status !== 'denied'
  // With no input there would be no way to reach what a filled stage leaves out.
  const fills = typing.isOpen || (isDisplay && feed.status !== 'denied')

  return (
    <>
      {!typing.isOpen && header}
      <UnconfirmedText />
      <MirrorGate source={source}>
        <View style={styles.room}>
          <Stage fit={fills ? 'fill' : 'whole'} />
          {feed.status === 'denied' && <PermissionCard missing={feed.missingPermissions} />}
        </View>
        {showsTray && toolbarWidth < WIDE_TOOLBAR_WIDTH && <View style={styles.tray}>{tray}</View>}
        {typing.isOpen ? (
          <KeyboardBar onClose={typing.close} />
        ) : (
          <View
            onLayout={({ nativeEvent }) => setToolbarWidth(nativeEvent.layout.width)}
            style={styles.toolbar}
          >
            {showsTray && toolbarWidth >= WIDE_TOOLBAR_WIDTH && tray}
            <ModeButton />
            <IconButton
              label="Keyboard"
              icon={Keyboard}
              disabled={!typing.canType}
              onPress={typing.open}
            />
            {offersFullScreen && (
              <IconButton
                label="Full screen"
                icon={Maximize}
                onPress={() => navigation.navigate('MirrorFull', { source, projectPath })}
              />
            )}
            <Button
              label="Show the agent"
              kind="primary"
              icon={isCrowded ? undefined : Camera}
              isBusy={showAgent.isRunning}
              disabled={!showAgent.isReady}
              onPress={showAgent.run}
              style={styles.mainButton}
            />
          </View>
        )}
      </MirrorGate>
    </>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, marginTop: space.xs },
  tray: { alignSelf: 'center', marginTop: space.sm },
  toolbar: {
    ...row,
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  mainButton: { flex: 1, paddingHorizontal: space.xs },
})
