import { useEffect } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  type GestureTouchEvent,
  usePanGesture,
} from 'react-native-gesture-handler'

import { useMac } from '../../hooks/common/useMac'
import type { Size } from '../../services/mirror/geometry'
import type { MacPointer } from '../../services/mirror/macPointer'

const NUDGE = 0.04
const PAGE = 0.4

/** For a screen reader, which keeps the gestures for itself. */
const ACTIONS: { name: string; label: string; run: (pointer: MacPointer) => void }[] = [
  { name: 'activate', label: 'Click', run: ({ click }) => click() },
  { name: 'rightClick', label: 'Right click', run: ({ rightClick }) => rightClick() },
  { name: 'left', label: 'Move left', run: ({ moveBy }) => moveBy({ x: -NUDGE, y: 0 }) },
  { name: 'right', label: 'Move right', run: ({ moveBy }) => moveBy({ x: NUDGE, y: 0 }) },
  { name: 'up', label: 'Move up', run: ({ moveBy }) => moveBy({ x: 0, y: -NUDGE }) },
  { name: 'down', label: 'Move down', run: ({ moveBy }) => moveBy({ x: 0, y: NUDGE }) },
  { name: 'pageUp', label: 'Scroll up', run: ({ scrollBy }) => scrollBy({ x: 0, y: PAGE }) },
  { name: 'pageDown', label: 'Scroll down', run: ({ scrollBy }) => scrollBy({ x: 0, y: -PAGE }) },
]

const fingersOf = ({ allTouches }: GestureTouchEvent) =>
  allTouches.map(({ id, absoluteX, absoluteY }) => ({ id, x: absoluteX, y: absoluteY }))

/** Covers its parent, and hands every touch to the trackpad. */
export function TouchSurface({ pictureSize }: { pictureSize: Size }) {
  const { mirror } = useMac()

  // A pan with no limits sees every finger, and ends by itself when the last one lifts.
  const gesture = usePanGesture({
    testID: 'trackpad',
    disableReanimated: true,
    onTouchesDown: (event) => mirror.trackpad.land(fingersOf(event), pictureSize),
    onTouchesMove: (event) => mirror.trackpad.move(fingersOf(event)),
    onTouchesUp: (event) => mirror.trackpad.lift(event.numberOfTouches),
    onTouchesCancel: () => mirror.trackpad.cancel(),
  })
  useEffect(() => mirror.trackpad.cancel, [mirror.trackpad])

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.run(mirror.pointer)
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label="Trackpad"
        accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runAction}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  )
}
