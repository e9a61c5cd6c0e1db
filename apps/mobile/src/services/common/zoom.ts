// These are worklets, so each function must be declared before another one uses it.

interface Point {
  x: number
  y: number
}

/** The picture's offset from the frame's centre, and its scale, where 1 fits the frame. */
type Zoom = Record<'x' | 'y' | 'scale', number>

interface Frame {
  width: number
  height: number
  /** The aspect ratio of the picture, not of the frame. */
  aspectRatio: number
}

export const FITTED: Zoom = { x: 0, y: 0, scale: 1 }

const MAX_SCALE = 6

function clamp(value: number, min: number, max: number): number {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

/** Pans the picture, but only as far as it overflows the frame. */
export function panBy({ x, y, scale }: Zoom, change: Point, frame: Frame): Zoom {
  'worklet'
  const width = Math.min(frame.width, frame.height * frame.aspectRatio) * scale
  const slackX = Math.max(0, width - frame.width) / 2
  const slackY = Math.max(0, width / frame.aspectRatio - frame.height) / 2

  return { x: clamp(x + change.x, -slackX, slackX), y: clamp(y + change.y, -slackY, slackY), scale }
}

/** Zooms so that the point under `focus` does not move. */
export function zoomAround(zoom: Zoom, factor: number, focus: Point, frame: Frame): Zoom {
  'worklet'
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE)
  const growth = scale / zoom.scale - 1
  const change = {
    x: (zoom.x + frame.width / 2 - focus.x) * growth,
    y: (zoom.y + frame.height / 2 - focus.y) * growth,
  }

  return panBy({ ...zoom, scale }, change, frame)
}
