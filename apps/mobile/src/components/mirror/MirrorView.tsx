import type { ScreenSource } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Maximize from 'lucide-react-native/icons/maximize'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useTypingOnMac } from '../../hooks/mirror/useMirrorStatus'
import { useShowAgent } from '../../hooks/mirror/useShowAgent'
import { isWide } from '../../services/mirror/viewport'
import { readableColumn, row, space, TOUCH_TARGET } from '../../theme'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { GesturesButton } from './GesturesButton'
import { KeyboardBar } from './KeyboardBar'
import { ButtonTray, DesktopButtons, ModeButton, ZoomButton } from './MirrorButtons'
import { MirrorGate } from './MirrorGate'
import { PermissionCard } from './PermissionAdvice'
import { Stage } from './Stage'
import { UnconfirmedText } from './UnconfirmedText'

/** Below this width, the toolbar has no room for its main button's icon. */
const MIN_WIDTH_FOR_ICON = 360
const MIN_WIDTH_FOR_TRAY_IN_TOOLBAR = 620

interface Props {
  source: ScreenSource
  /** "Show the agent" attaches to this project's chat. Defaults to the current chat. */
  projectPath?: string
  /** Hidden while the keyboard is open. */
  header: ReactNode
}

function DesktopTray({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <ButtonTray style={[row, style]}>
      <DesktopButtons />
      <ZoomButton />
      <GesturesButton />
    </ButtonTray>
  )
}

function ShowAgentButton({ projectPath }: { projectPath?: string }) {
  const hasIcon = useScaledSize().width >= MIN_WIDTH_FOR_ICON
  const { run, isRunning, isReady } = useShowAgent(projectPath)
  const button = { label: 'Show the agent', kind: 'primary', onPress: run } as const

  if (useIsShortWindow()) {
    return <IconButton {...button} icon={Camera} disabled={!isReady || isRunning} />
  }
  return (
    <Button
      {...button}
      icon={hasIcon ? Camera : undefined}
      isBusy={isRunning}
      disabled={!isReady}
      style={styles.mainButton}
    />
  )
}

function useTrayPosition(): 'side' | 'inToolbar' | 'aboveToolbar' {
  const { width } = useWindowDimensions()
  if (useIsShortWindow()) return 'side'

  return width >= MIN_WIDTH_FOR_TRAY_IN_TOOLBAR ? 'inToolbar' : 'aboveToolbar'
}

/** Mirrors a display or a window, with the controls below it, or beside it in landscape. */
export function MirrorView({ source, projectPath, header }: Props) {
  const navigation = useNavigation()
  const { mirror } = useMac()
  const feed = useStore(mirror.store, (state) => state.feed)
  const typing = useTypingOnMac()
  const isShortWindow = useIsShortWindow()
  const trayPosition = useTrayPosition()

  const offersFullScreen = useStore(mirror.viewport.store, isWide) || source.kind === 'display'
  const controlsDisplay = source.kind === 'display' && feed.status !== 'denied'
  const tray = controlsDisplay && !typing.isOpen ? trayPosition : undefined

  const toolbar = (
    <View style={isShortWindow ? styles.sideToolbar : styles.toolbar}>
      {tray === 'inToolbar' && <DesktopTray />}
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
      <ShowAgentButton projectPath={projectPath} />
    </View>
  )

  return (
    <>
      {!typing.isOpen && header}
      <UnconfirmedText />
      <MirrorGate source={source}>
        <View style={isShortWindow ? styles.sideBySide : styles.stacked}>
          {tray === 'side' && <DesktopTray style={styles.sideTray} />}
          <View style={[styles.container, isShortWindow && styles.containerOnItsSide]}>
            {/* "fill" crops the picture, so it is used only when the user can pan. */}
            <Stage fit={typing.isOpen || controlsDisplay ? 'fill' : 'whole'} />
            {feed.status === 'denied' && (
              <PermissionCard missing={feed.missingPermissions} isBeside={isShortWindow} />
            )}
          </View>
          {tray === 'aboveToolbar' && <DesktopTray style={styles.tray} />}
          {!typing.isOpen && toolbar}
        </View>
        {typing.isOpen && <KeyboardBar onClose={typing.close} />}
      </MirrorGate>
    </>
  )
}

const styles = StyleSheet.create({
  stacked: { flex: 1, marginTop: space.xs },
  sideBySide: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  container: { flex: 1 },
  containerOnItsSide: { flexDirection: 'row' },
  tray: { alignSelf: 'center', marginTop: space.sm },
  sideTray: {
    alignSelf: 'center',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: 2 * TOUCH_TARGET + space.xs,
  },
  toolbar: {
    ...row,
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  sideToolbar: { justifyContent: 'center', gap: space.sm },
  mainButton: { flex: 1, paddingHorizontal: space.xs },
})
