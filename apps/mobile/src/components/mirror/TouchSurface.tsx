import { useEffect } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  type GestureTouchEvent,
  usePanGesture,
} from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import type { MacPointer } from '../../services/mirror/macPointer'

const MOVE_FRACTION = 0.04
const SCROLL_FRACTION = 0.4

/** Alternatives to the gestures, which a screen reader intercepts. */
const ACTIONS: { name: string; label: string; run: (pointer: MacPointer) => void }[] = [
  { name: 'activate', label: 'Click', run: ({ click }) => click() },
  { name: 'rightClick', label: 'Right click', run: ({ rightClick }) => rightClick() },
  { name: 'left', label: 'Move left', run: ({ moveBy }) => moveBy({ x: -MOVE_FRACTION, y: 0 }) },
  { name: 'right', label: 'Move right', run: ({ moveBy }) => moveBy({ x: MOVE_FRACTION, y: 0 }) },
  { name: 'up', label: 'Move up', run: ({ moveBy }) => moveBy({ x: 0, y: -MOVE_FRACTION }) },
  { name: 'down', label: 'Move down', run: ({ moveBy }) => moveBy({ x: 0, y: MOVE_FRACTION }) },
  {
    name: 'pageUp',
    label: 'Scroll up',
    run: ({ scrollBy }) => scrollBy({ x: 0, y: SCROLL_FRACTION }),
  },
  {
    name: 'pageDown',
    label: 'Scroll down',
    run: ({ scrollBy }) => scrollBy({ x: 0, y: -SCROLL_FRACTION }),
  },
]

const fingersOf = ({ allTouches }: GestureTouchEvent) =>
  allTouches.map(({ id, x, y }) => ({ id, x, y }))

/** Covers its parent, and forwards every touch to the trackpad or the touchscreen. */
export function TouchSurface() {
  const { mirror } = useMac()
  const isTouchMode = useStore(mirror.pointer.store, ({ mode }) => mode === 'touch')
  const strokes = isTouchMode ? mirror.touchscreen : mirror.trackpad

  // An unconstrained pan gesture receives every finger, and ends when the last one lifts.
  const gesture = usePanGesture({
    testID: 'screen-touches',
    disableReanimated: true,
    onTouchesDown: (event) => strokes.land(fingersOf(event)),
    onTouchesMove: (event) => strokes.move(fingersOf(event)),
    onTouchesUp: (event) => strokes.lift(event.numberOfTouches),
    onTouchesCancel: () => strokes.cancel(),
  })
  useEffect(() => strokes.cancel, [strokes])

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.run(mirror.pointer)
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        testID="screen-surface"
        aria-label={isTouchMode ? 'Touchscreen' : 'Trackpad'}
        accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runAction}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  )
}
