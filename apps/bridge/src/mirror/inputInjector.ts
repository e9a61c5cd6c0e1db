import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'

import { ARROW_KEYS, type MacInput, type Modifier, type ScreenPoint } from '@farperch/protocol'
import type Robot from 'robotjs'

const ROBOT_NAMES: Partial<Record<string, string>> = {
  return: 'enter',
  delete: 'backspace',
  option: 'alt',
}

const PIXELS_PER_WHEEL_CLICK = 40
const ARRIVAL_POLLS = 25
const ARRIVAL_POLL_MS = 2

const toRobotName = (name: string) => ROBOT_NAMES[name] ?? name
const toFraction = (place: number, length: number) => Math.min(Math.max(place / (length - 1), 0), 1)

/** Turns input events into robotjs calls, which mean different things on macOS and on X11. */
export function createHands(robot: typeof Robot, platform: NodeJS.Platform) {
  const isMac = platform === 'darwin'
  const unscrolled = { x: 0, y: 0 }
  let isButtonDown = false
  let destination: { x: number; y: number } | undefined

  function findCursor(): ScreenPoint {
    const { width, height } = robot.getScreenSize()
    const { x, y } = robot.getMousePos()
    return { x: toFraction(x, width), y: toFraction(y, height) }
  }

  function move(point: ScreenPoint): void {
    const { width, height } = robot.getScreenSize()
    destination = { x: Math.round(point.x * (width - 1)), y: Math.round(point.y * (height - 1)) }

    if (isButtonDown) robot.dragMouse(destination.x, destination.y)
    else robot.moveMouse(destination.x, destination.y)
  }

  /** robotjs clicks wherever the pointer is, and macOS moves it a moment after being asked to. */
  async function waitForPointer(): Promise<void> {
    const isOnItsWay = () => destination && !isDeepStrictEqual(robot.getMousePos(), destination)
    for (let poll = 0; poll < ARRIVAL_POLLS && isOnItsWay(); poll += 1) await sleep(ARRIVAL_POLL_MS)
    destination = undefined
  }

  /** macOS scrolls by pixels and X11 by wheel clicks. What is less than one waits for the next. */
  function scroll(dx: number, dy: number): void {
    const { width, height } = robot.getScreenSize()
    const pixelsPerStep = isMac ? 1 : PIXELS_PER_WHEEL_CLICK
    unscrolled.x += (dx * width) / pixelsPerStep
    unscrolled.y += (dy * height) / pixelsPerStep

    robot.scrollMouse(Math.trunc(unscrolled.x), Math.trunc(unscrolled.y))
    unscrolled.x %= 1
    unscrolled.y %= 1
  }

  function setButton(isDown: boolean): void {
    isButtonDown = isDown
    robot.mouseToggle(isDown ? 'down' : 'up')
  }

  function tapKey(key: string, modifiers: Modifier[]): void {
    robot.keyTap(toRobotName(key), modifiers.map(toRobotName))

    // robotjs leaves the Fn flag on an arrow's release, and sets no flags of its own on typed text.
    // An event with none keeps the next letter from becoming an Fn shortcut.
    if (isMac && ARROW_KEYS.some((arrow) => arrow === key)) robot.keyToggle('shift', 'up')
  }

  async function perform(event: MacInput): Promise<void> {
    if (event.kind === 'move') return move(event)

    await waitForPointer()
    switch (event.kind) {
      case 'scroll':
        return scroll(event.dx, event.dy)
      case 'click':
        return robot.mouseClick('left')
      case 'secondClick':
        // On macOS, robotjs's double click is one click that is marked as the second.
        return robot.mouseClick('left', isMac)
      case 'rightClick':
        return robot.mouseClick('right')
      case 'press':
      case 'release':
        return setButton(event.kind === 'press')
      case 'key':
        return tapKey(event.key, event.modifiers)
      case 'text':
        return robot.typeString(event.text)
    }
  }

  return { findCursor, perform }
}
