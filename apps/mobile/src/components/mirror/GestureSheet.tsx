import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2'
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click'
import Move from 'lucide-react-native/icons/move'
import SquareMenu from 'lucide-react-native/icons/square-menu'
import ZoomIn from 'lucide-react-native/icons/zoom-in'

import { DESKTOP_ACTIONS } from '../../services/mirror/desktopActions'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { SWIPE_BUTTONS } from './DesktopButtons'

const GESTURES = [
  { icon: MousePointer2, action: 'Move the cursor', how: 'Drag one finger' },
  { icon: MousePointerClick, action: 'Click, or double click', how: 'Tap once, or twice' },
  { icon: SquareMenu, action: 'Right click', how: 'Tap with two fingers' },
  { icon: Move, action: 'Drag', how: 'Hold one finger still, then move it' },
  { icon: ChevronsUpDown, action: 'Scroll', how: 'Drag two fingers' },
  { icon: ZoomIn, action: 'Zoom', how: 'Pinch' },
  ...SWIPE_BUTTONS.map(({ swipe, icon }) => ({
    icon,
    action: DESKTOP_ACTIONS[swipe].label,
    how: `Swipe three fingers ${swipe}`,
  })),
]

export function GestureSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Gestures" onClose={onClose}>
      <RowGroup>
        {GESTURES.map(({ icon, action, how }) => (
          <Row
            key={action}
            title={action}
            subtitle={how}
            leading={<Icon glyph={icon} />}
            trailing={null}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
