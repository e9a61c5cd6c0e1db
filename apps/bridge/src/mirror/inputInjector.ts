import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'

import {
  ARROW_KEYS,
  type ButtonInput,
  type MacInput,
  type Modifier,
  type Rect,
} from '@farperch/protocol'
import type Robot from 'robotjs'

import type { Point } from './desktop'
import { toDesktopPoint } from './sources'

const ROBOT_NAMES: Partial<Record<string, string>> = {
  return: 'enter',
  delete: 'backspace',
  option: 'alt',
  pageUp: 'pageup',
  pageDown: 'pagedown',
}

const PIXELS_PER_WHEEL_CLICK = 40
const ARRIVAL_POLLS = 25
const ARRIVAL_POLL_MS = 2
/** A click takes its modifiers from the keyboard's state, which macOS updates a moment late. */
const MODIFIER_SETTLE_MS = 20

const toRobotName = (name: string) => ROBOT_NAMES[name] ?? name

/** Turns input events into robotjs calls, which mean different things on macOS and on X11. */
export function createInputInjector(robot: typeof Robot, platform: NodeJS.Platform) {
  const isMac = platform === 'darwin'
  const unscrolled = { x: 0, y: 0 }
  let isButtonDown = false
  let heldModifiers: string[] = []
  let destination: Point | undefined

  function move(point: Point): void {
    destination = point
    if (isButtonDown) robot.dragMouse(point.x, point.y)
    else robot.moveMouse(point.x, point.y)
  }

  /** robotjs clicks wherever the pointer is, and macOS moves it a moment after being asked to. */
  async function waitForPointer(): Promise<void> {
    const isOnItsWay = () => destination && !isDeepStrictEqual(robot.getMousePos(), destination)
    for (let poll = 0; poll < ARRIVAL_POLLS && isOnItsWay(); poll += 1) await sleep(ARRIVAL_POLL_MS)
    destination = undefined
  }

  /** macOS scrolls by pixels and X11 by wheel clicks. A remainder is added to the next scroll. */
  function scroll(x: number, y: number): void {
    const pixelsPerStep = isMac ? 1 : PIXELS_PER_WHEEL_CLICK
    unscrolled.x += x / pixelsPerStep
    unscrolled.y += y / pixelsPerStep

    robot.scrollMouse(Math.trunc(unscrolled.x), Math.trunc(unscrolled.y))
    unscrolled.x %= 1
    unscrolled.y %= 1
  }

  function toggleModifiers(direction: 'down' | 'up'): void {
    const [first] = heldModifiers
    // robotjs sets macOS's flags only for the keys in its list, so the first is named in both.
    if (first) robot.keyToggle(first, direction, heldModifiers)
  }

  function release(): void {
    if (isButtonDown) robot.mouseToggle('up')
    toggleModifiers('up')
    isButtonDown = false
    heldModifiers = []
  }

  async function pressButton({ kind, modifiers = [] }: ButtonInput): Promise<void> {
    release()
    heldModifiers = modifiers.map(toRobotName)
    toggleModifiers('down')
    if (modifiers.length > 0) await sleep(MODIFIER_SETTLE_MS)

    if (kind === 'press') {
      isButtonDown = true
      return robot.mouseToggle('down')
    }
    // On macOS, robotjs's double click is one click that is marked as the second.
    robot.mouseClick(kind === 'rightClick' ? 'right' : 'left', isMac && kind === 'secondClick')
    release()
  }

  function tapKey(key: string, modifiers: Modifier[]): void {
    robot.keyTap(toRobotName(key), modifiers.map(toRobotName))

    // robotjs leaves the Fn flag on an arrow's release, and sets no flags of its own on typed text.
    // An event with none keeps the next letter from becoming an Fn shortcut.
    if (isMac && ARROW_KEYS.some((arrow) => arrow === key)) robot.keyToggle('shift', 'up')
  }

  async function perform(event: MacInput, bounds: Rect): Promise<void> {
    if (event.kind === 'move') return move(toDesktopPoint(event, bounds))

    await waitForPointer()
    switch (event.kind) {
      case 'scroll':
        return scroll(event.dx * bounds.width, event.dy * bounds.height)
      case 'click':
      case 'secondClick':
      case 'rightClick':
      case 'press':
        return pressButton(event)
      case 'release':
        return release()
      case 'key':
        return tapKey(event.key, event.modifiers)
      case 'text':
        return robot.typeString(event.text)
    }
  }

  return { perform }
}
