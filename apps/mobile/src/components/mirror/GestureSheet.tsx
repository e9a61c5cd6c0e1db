import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'

const GESTURES = [
  ['Move the cursor', 'Drag one finger'],
  ['Click, or double click', 'Tap once, or twice'],
  ['Right click', 'Tap with two fingers'],
  ['Drag', 'Hold one finger still, then move it'],
  ['Scroll', 'Drag two fingers'],
  ['Zoom', 'Pinch. The view follows the cursor'],
  ['Switch desktop', 'Swipe three fingers left or right'],
  ['Mission Control, or switch app', 'Swipe three fingers up, or down'],
] as const

export function GestureSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Gestures" onClose={onClose}>
      <RowGroup>
        {GESTURES.map(([action, gesture]) => (
          <Row key={action} title={action} subtitle={gesture} />
        ))}
      </RowGroup>
    </Sheet>
  )
}
