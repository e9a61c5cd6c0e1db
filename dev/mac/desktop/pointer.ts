import {
  ALERT_BUTTONS,
  isInside,
  layOut,
  LINE_HEIGHT,
  MENU_BAR_HEIGHT,
  boxOf,
  raise,
  VOYAGE_LIST,
  VOYAGE_ROW_HEIGHT,
  windowsIn,
  type Point,
  ROW_HEIGHT,
  type Scene,
  SCREEN,
  textOf,
  TIDE_LIST,
  TIDE_ROW_HEIGHT,
  TIDES,
} from './scene'

const LINES_LEFT_AT_END = 4

/** Handles the pointer on the simulated desktop. */
export function createPointer(scene: Scene) {
  let cursor: Point = { x: 320, y: 400 }
  let pressedAt: Point | undefined
  let isDraggingWindow = false

  const findWindow = () => windowsIn(scene).find((name) => isInside(cursor, boxOf(scene, name)))
  const rowIn = (list: Point) => Math.floor((cursor.y - list.y) / ROW_HEIGHT)

  function scrollBy(distance: number): void {
    const most = (textOf(scene).split('\n').length - LINES_LEFT_AT_END) * LINE_HEIGHT
    scene.scrolled = Math.max(Math.min(scene.scrolled + distance, most), 0)
  }

  function scrollTidesBy(distance: number): void {
    const most = TIDES.length * TIDE_ROW_HEIGHT - TIDE_LIST.height
    scene.tidesScrolled = Math.max(Math.min(scene.tidesScrolled + distance, most), 0)
  }

  function findLine() {
    const lines = textOf(scene).split('\n')
    const row = Math.floor((cursor.y - layOut(scene).code.y + scene.scrolled) / LINE_HEIGHT)
    const upToLine = lines.slice(0, row + 1)
    return { end: upToLine.join('\n').length, length: upToLine.at(-1)?.length ?? 0 }
  }

  function clickEditor(): void {
    const { menu, fileList, code } = layOut(scene)
    Object.assign(scene, { menuAt: undefined, selectedLength: 0 })

    if (menu && isInside(cursor, menu)) scrollBy(rowIn(menu) === 0 ? -Infinity : Infinity)
    else if (isInside(cursor, code)) scene.caret = findLine().end
    else if (isInside(cursor, fileList)) {
      Object.assign(scene, { fileIndex: rowIn(fileList), caret: 0, scrolled: 0 })
    }
  }

  function tapSimulator(): void {
    if (scene.isAskingForLocation) scene.isAskingForLocation = !isInside(cursor, ALERT_BUTTONS)
    else if (isInside(cursor, TIDE_LIST)) {
      scene.chosenTide = Math.floor(
        (cursor.y - TIDE_LIST.y + scene.tidesScrolled) / TIDE_ROW_HEIGHT,
      )
    }
  }

  function click(): void {
    if (scene.showsOverview) {
      scene.space = cursor.x < SCREEN.width / 2 ? 'editor' : 'terminal'
      scene.showsOverview = false
      return
    }

    const window = scene.menuAt ? 'editor' : findWindow()
    if (window) raise(scene, window)

    if (window === 'editor') clickEditor()
    else if (window === 'simulator') tapSimulator()
    else if (window === 'macApp' && isInside(cursor, VOYAGE_LIST)) {
      scene.chosenVoyage = Math.floor((cursor.y - VOYAGE_LIST.y) / VOYAGE_ROW_HEIGHT)
    }
  }

  function selectLine(): void {
    if (isInside(cursor, layOut(scene).code)) scene.selectedLength = findLine().length
  }

  function moveTo(point: Point): void {
    const step = { x: point.x - cursor.x, y: point.y - cursor.y }
    cursor = point

    if (scene.fingerAt) {
      scrollTidesBy(-step.y)
      scene.fingerAt = point
    } else if (isDraggingWindow) {
      scene.window.x += step.x
      scene.window.y = Math.max(scene.window.y + step.y, MENU_BAR_HEIGHT)
    }
  }

  function openMenu(): void {
    scene.menuAt = cursor
  }

  function press(): void {
    if (findWindow() === 'simulator') scene.fingerAt = cursor
    isDraggingWindow = findWindow() === 'editor'
    pressedAt = cursor
  }

  function release(): void {
    if (cursor === pressedAt) click()
    isDraggingWindow = false
    scene.fingerAt = undefined
  }

  return {
    cursor: () => cursor,
    moveTo,
    scroll: (points: number) =>
      findWindow() === 'simulator' ? scrollTidesBy(-points) : scrollBy(-points),
    buttons: { click, secondClick: selectLine, rightClick: openMenu, press, release },
  }
}
