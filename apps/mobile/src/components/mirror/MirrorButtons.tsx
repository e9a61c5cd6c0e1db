import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line'
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'
import Pointer from 'lucide-react-native/icons/pointer'
import Touchpad from 'lucide-react-native/icons/touchpad'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useStore } from 'zustand'

import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useCanControlMac } from '../../hooks/mirror/useMirrorStatus'
import { DESKTOP_ACTIONS } from '../../services/mirror/trackpad'
import { isZoomed } from '../../services/mirror/viewport'
import { glassSurface, radius } from '../../theme'
import type { ButtonKind } from '../ui/Button'
import { IconButton } from '../ui/IconButton'

export const SWIPE_BUTTONS = [
  { swipe: 'right', icon: ArrowLeftToLine },
  { swipe: 'up', icon: LayoutDashboard },
  { swipe: 'down', icon: ArrowLeftRight },
  { swipe: 'left', icon: ArrowRightToLine },
] as const

/** One button for each three-finger swipe. */
export function DesktopButtons() {
  const { trackpad } = useMac().mirror
  const canControl = useCanControlMac()

  return SWIPE_BUTTONS.map(({ swipe, icon }) => (
    <IconButton
      key={swipe}
      label={DESKTOP_ACTIONS[swipe].label}
      icon={icon}
      kind="quiet"
      disabled={!canControl}
      onPress={() => trackpad.swipe(swipe)}
    />
  ))
}

const MODES = {
  touch: { name: 'Touch', hint: 'a tap clicks where it lands', icon: Pointer, next: 'trackpad' },
  trackpad: { name: 'Trackpad', hint: 'drag to move the cursor', icon: Touchpad, next: 'touch' },
} as const

export function ModeButton({ kind }: { kind?: ButtonKind }) {
  const { toasts } = useApp()
  const { pointer } = useMac().mirror
  const { name, icon, next } = useStore(pointer.store, ({ mode }) => MODES[mode])

  function switchMode(): void {
    pointer.setMode(next)
    toasts.show(`${MODES[next].name}: ${MODES[next].hint}.`)
  }

  return (
    <IconButton
      label={`Input: ${name}`}
      accessibilityHint={`Changes it to ${next}`}
      icon={icon}
      kind={kind}
      disabled={!useCanControlMac()}
      onPress={switchMode}
    />
  )
}

/** Zooms without a pinch, for use with one thumb. */
export function ZoomButton({ kind = 'quiet' }: { kind?: ButtonKind }) {
  const { viewport } = useMac().mirror
  const zoomsOut = useStore(viewport.store, isZoomed)

  return (
    <IconButton
      label={zoomsOut ? 'Zoom out' : 'Zoom in'}
      icon={zoomsOut ? ZoomOut : ZoomIn}
      kind={kind}
      onPress={viewport.toggleZoom}
    />
  )
}

export function ButtonTray({ style, ...props }: ViewProps) {
  return <View style={[styles.tray, style]} {...props} />
}

const styles = StyleSheet.create({
  tray: {
    ...glassSurface,
    borderRadius: radius.control,
  },
})
