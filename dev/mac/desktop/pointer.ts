import type { ScreenPoint } from '@farperch/protocol'

import {
  ALERT_BUTTONS,
  isInside,
  layOut,
  LINE_HEIGHT,
  MENU_BAR_HEIGHT,
  type Point,
  ROW_HEIGHT,
  type Scene,
  SCREEN,
  textOf,
} from './scene'

const LINES_LEFT_AT_END = 4

/** What the drawn Mac does with the pointer. */
export function createPointer(scene: Scene) {
  let cursor: ScreenPoint = { x: 0.5, y: 0.5 }
  let isDraggingWindow = false

  const place = (): Point => ({ x: cursor.x * SCREEN.width, y: cursor.y * SCREEN.height })
  const rowIn = (list: Point) => Math.floor((place().y - list.y) / ROW_HEIGHT)

  function scrollBy(distance: number): void {
    const most = (textOf(scene).split('\n').length - LINES_LEFT_AT_END) * LINE_HEIGHT
    scene.scrolled = Math.max(Math.min(scene.scrolled + distance, most), 0)
  }

  function findLine() {
    const lines = textOf(scene).split('\n')
    const row = Math.floor((place().y - layOut(scene).code.y + scene.scrolled) / LINE_HEIGHT)
    const upToLine = lines.slice(0, row + 1)
    return { end: upToLine.join('\n').length, length: upToLine.at(-1)?.length ?? 0 }
  }

  function clickEditor(): void {
    const { menu, fileList, code } = layOut(scene)
    Object.assign(scene, { menuAt: undefined, selectedLength: 0 })

    if (menu && isInside(place(), menu)) scrollBy(rowIn(menu) === 0 ? -Infinity : Infinity)
    else if (isInside(place(), code)) scene.caret = findLine().end
    else if (isInside(place(), fileList)) {
      Object.assign(scene, { fileIndex: rowIn(fileList), caret: 0, scrolled: 0 })
    } else if (isInside(place(), ALERT_BUTTONS)) scene.isAskingForLocation = false
  }

  function click(): void {
    if (scene.showsOverview) {
      scene.space = cursor.x < 0.5 ? 'editor' : 'terminal'
      scene.showsOverview = false
    } else if (scene.space === 'editor') clickEditor()
  }

  function selectLine(): void {
    if (isInside(place(), layOut(scene).code)) scene.selectedLength = findLine().length
  }

  function moveTo({ x, y }: ScreenPoint): void {
    const from = place()
    cursor = { x, y }
    if (!isDraggingWindow) return

    scene.window.x += place().x - from.x
    scene.window.y = Math.max(scene.window.y + place().y - from.y, MENU_BAR_HEIGHT)
  }

  function openMenu(): void {
    scene.menuAt = place()
  }

  function press(): void {
    isDraggingWindow = isInside(place(), scene.window)
  }

  function release(): void {
    isDraggingWindow = false
  }

  return {
    cursor: () => cursor,
    moveTo,
    scroll: (dy: number) => scrollBy(-dy * SCREEN.height),
    buttons: { click, secondClick: selectLine, rightClick: openMenu, press, release },
  }
}
