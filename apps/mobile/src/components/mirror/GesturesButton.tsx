import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2'
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click'
import Move from 'lucide-react-native/icons/move'
import SquareMenu from 'lucide-react-native/icons/square-menu'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { useState } from 'react'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { DESKTOP_ACTIONS } from '../../services/mirror/trackpad'
import { IconButton } from '../ui/IconButton'
import { InfoRow } from '../ui/InfoRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { SWIPE_BUTTONS } from './MirrorButtons'

const TAPS = [
  { icon: MousePointerClick, title: 'Click, or double click', text: 'Tap once, or twice' },
  { icon: SquareMenu, title: 'Right click', text: 'Tap with two fingers' },
]
const TWO_FINGER_MOVES = [
  { icon: ChevronsUpDown, title: 'Scroll', text: 'Drag two fingers' },
  { icon: ZoomIn, title: 'Zoom', text: 'Pinch' },
]

const GUIDES = {
  trackpad: {
    title: 'Trackpad gestures',
    gestures: [
      { icon: MousePointer2, title: 'Move the cursor', text: 'Drag one finger' },
      ...TAPS,
      { icon: Move, title: 'Drag', text: 'Hold one finger still, then move it' },
      ...TWO_FINGER_MOVES,
      ...SWIPE_BUTTONS.map(({ swipe, icon }) => ({
        icon,
        title: DESKTOP_ACTIONS[swipe].label,
        text: `Swipe three fingers ${swipe}`,
      })),
    ],
  },
  touch: {
    title: 'Touch gestures',
    gestures: [
      ...TAPS,
      { icon: Move, title: 'Drag, or hold', text: 'Drag one finger, or hold it still' },
      ...TWO_FINGER_MOVES,
    ],
  },
}

function GestureSheet({ onClose }: { onClose: () => void }) {
  const { title, gestures } = useStore(useMac().mirror.pointer.store, ({ mode }) => GUIDES[mode])

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {gestures.map((gesture) => (
          <InfoRow key={gesture.title} {...gesture} />
        ))}
      </RowGroup>
    </Sheet>
  )
}

export function GesturesButton() {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <IconButton
        label="Gestures"
        icon={CircleQuestionMark}
        kind="quiet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GestureSheet onClose={() => setIsOpen(false)} />}
    </>
  )
}
