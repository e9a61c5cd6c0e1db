import type { PointerState } from '../../stores/pointerStore'
import { clamp, type Point, type Size } from './geometry'

/** `width` puts the picture across the top of the stage. `whole` centres all of it there. */
export type Fit = 'width' | 'whole'

/** The picture's size before any zoom. */
export function fitPicture(stage: Size, aspectRatio: number, fit: Fit): Size {
  const width = fit === 'width' ? stage.width : Math.min(stage.width, stage.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

/** Keeps the cursor in the middle of the room, as far as the picture's edges allow. */
function followCursor(room: number, length: number, cursor: number): number {
  if (length <= room) return (room - length) / 2

  return clamp(room / 2 - cursor * length, room - length, 0)
}

export function placePicture(
  { stage, aspectRatio, fit }: { stage: Size; aspectRatio: number; fit: Fit },
  { cursor, zoom }: Pick<PointerState, 'cursor' | 'zoom'>,
): Point & Size & { cursor: Point } {
  const width = fitPicture(stage, aspectRatio, fit).width * zoom
  const height = width / aspectRatio
  const roomHeight = fit === 'width' ? Math.min(stage.height, height) : stage.height
  const x = followCursor(stage.width, width, cursor.x)
  const y = followCursor(roomHeight, height, cursor.y)

  return { x, y, width, height, cursor: { x: x + cursor.x * width, y: y + cursor.y * height } }
}
