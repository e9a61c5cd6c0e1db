import type { Modifier, NamedKey } from '@farperch/protocol'

import type { PlayHaptic } from '../../device/haptics'
import { lengthOf, type Point, scale } from './geometry'
import type { MacKeyboard } from './macKeyboard'
import type { MacPointer } from './macPointer'
import { createStrokeReader, type Direction, type Motion } from './strokeReader'
import type { Viewport } from './viewport'

export const TRACKPAD_HOLD_MS = 400

/** How far the cursor goes over the picture for each point that the finger goes. */
const SLOW_GAIN = 0.5
const FAST_GAIN = 1.6
const FAST_POINTS_PER_MS = 1.2

interface DesktopAction {
  label: string
  key: NamedKey
  modifiers: Modifier[]
}

/** What a three-finger swipe does, by macOS's standard shortcuts. The desktop follows the fingers. */
export const DESKTOP_ACTIONS: Record<Direction, DesktopAction> = {
  right: { label: 'Previous desktop', key: 'left', modifiers: ['control'] },
  up: { label: 'Mission Control', key: 'up', modifiers: ['control'] },
  down: { label: 'Switch app', key: 'tab', modifiers: ['command'] },
  left: { label: 'Next desktop', key: 'right', modifiers: ['control'] },
}

interface Dependencies {
  viewport: Viewport
  macPointer: MacPointer
  macKeyboard: MacKeyboard
  playHaptic: PlayHaptic
}

function accelerate({ step, velocity }: Motion): Point {
  const speedShare = Math.min(lengthOf(velocity) / FAST_POINTS_PER_MS, 1)
  return scale(step, SLOW_GAIN + speedShare * (FAST_GAIN - SLOW_GAIN))
}

/** Gestures that steer the cursor, and act wherever it is. */
export function createTrackpad({ viewport, macPointer, macKeyboard, playHaptic }: Dependencies) {
  function onTap(fingerCount: number): void {
    if (fingerCount > 2) return

    playHaptic('tap')
    if (fingerCount === 1) macPointer.click()
    else macPointer.rightClick()
  }

  function onHold(): void {
    playHaptic('tap')
    macPointer.press()
  }

  function swipe(direction: Direction): void {
    playHaptic('tap')
    macKeyboard.pressShortcut(DESKTOP_ACTIONS[direction])
  }

  const strokes = createStrokeReader({
    holdMs: TRACKPAD_HOLD_MS,
    onTap,
    onHold,
    onMove: (motion) => macPointer.moveBy(viewport.toDistance(accelerate(motion))),
    onScroll: (step) => macPointer.scrollBy(viewport.toDistance(step)),
    onPinch: (factor) => viewport.zoomBy(factor),
    onSwipe: swipe,
    onEnd: macPointer.release,
  })

  return { ...strokes, swipe }
}
