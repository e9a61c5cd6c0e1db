// These run on the UI thread, where a function must be declared before another uses it.

interface Point {
  x: number
  y: number
}

/** How far the picture's centre is from the frame's, and how much larger than fitted it is. */
type Zoom = Record<'x' | 'y' | 'scale', number>

interface Frame {
  width: number
  height: number
  /** The picture's. */
  aspectRatio: number
}

export const FITTED: Zoom = { x: 0, y: 0, scale: 1 }

const MAX_SCALE = 6

function clamp(value: number, min: number, max: number): number {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

/** The picture moves only as far as it overhangs the frame. */
export function panBy({ x, y, scale }: Zoom, change: Point, frame: Frame): Zoom {
  'worklet'
  const width = Math.min(frame.width, frame.height * frame.aspectRatio) * scale
  const slackX = Math.max(0, width - frame.width) / 2
  const slackY = Math.max(0, width / frame.aspectRatio - frame.height) / 2

  return { x: clamp(x + change.x, -slackX, slackX), y: clamp(y + change.y, -slackY, slackY), scale }
}

/** What is under the focus stays there. */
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
