import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line'
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'

import { useMac } from '../../hooks/common/useMac'
import { useCanControlMac } from '../../hooks/mirror/useCanControlMac'
import { DESKTOP_ACTIONS } from '../../services/mirror/trackpad'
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
