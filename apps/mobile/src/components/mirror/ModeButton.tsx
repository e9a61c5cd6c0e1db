import Pointer from 'lucide-react-native/icons/pointer'
import Touchpad from 'lucide-react-native/icons/touchpad'
import { useStore } from 'zustand'

import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useCanControlMac } from '../../hooks/mirror/useCanControlMac'
import type { ButtonKind } from '../ui/Button'
import { IconButton } from '../ui/IconButton'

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
