import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2'
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click'
import Move from 'lucide-react-native/icons/move'
import SquareMenu from 'lucide-react-native/icons/square-menu'
import ZoomIn from 'lucide-react-native/icons/zoom-in'

import { DESKTOP_ACTIONS } from '../../services/mirror/desktopActions'
import { InfoRow } from '../ui/InfoRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { SWIPE_BUTTONS } from './DesktopButtons'

const GESTURES = [
  { icon: MousePointer2, title: 'Move the cursor', text: 'Drag one finger' },
  { icon: MousePointerClick, title: 'Click, or double click', text: 'Tap once, or twice' },
  { icon: SquareMenu, title: 'Right click', text: 'Tap with two fingers' },
  { icon: Move, title: 'Drag', text: 'Hold one finger still, then move it' },
  { icon: ChevronsUpDown, title: 'Scroll', text: 'Drag two fingers' },
  { icon: ZoomIn, title: 'Zoom', text: 'Pinch' },
  ...SWIPE_BUTTONS.map(({ swipe, icon }) => ({
    icon,
    title: DESKTOP_ACTIONS[swipe].label,
    text: `Swipe three fingers ${swipe}`,
  })),
]

export function GestureSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Gestures" onClose={onClose}>
      <RowGroup>
        {GESTURES.map((gesture) => (
          <InfoRow key={gesture.title} {...gesture} />
        ))}
      </RowGroup>
    </Sheet>
  )
}
