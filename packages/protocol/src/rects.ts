export interface Rect {
  x: number
  y: number
  width: number
  height: number
}

/** All of a window or display, as fractions of it. */
export const WHOLE_REGION: Rect = { x: 0, y: 0, width: 1, height: 1 }

/** The bridge plans its patches so that `stackPatches` never leaves more than this. */
export const MAX_STACKED_PATCHES = 16

export const rightOf = ({ x, width }: Rect) => x + width
export const bottomOf = ({ y, height }: Rect) => y + height
export const areaOf = ({ width, height }: Pick<Rect, 'width' | 'height'>) => width * height

export function rectBetween(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: Math.max(right - left, 0), height: Math.max(bottom - top, 0) }
}

/** Returns a rect with no area if the two do not overlap. */
export function intersectRects(one: Rect, other: Rect): Rect {
  return rectBetween(
    Math.max(one.x, other.x),
    Math.max(one.y, other.y),
    Math.min(rightOf(one), rightOf(other)),
    Math.min(bottomOf(one), bottomOf(other)),
  )
}

export function uniteRects(one: Rect, other: Rect): Rect {
  return rectBetween(
    Math.min(one.x, other.x),
    Math.min(one.y, other.y),
    Math.max(rightOf(one), rightOf(other)),
    Math.max(bottomOf(one), bottomOf(other)),
  )
}

export function padRect(rect: Rect, across: number, down = across): Rect {
  return rectBetween(rect.x - across, rect.y - down, rightOf(rect) + across, bottomOf(rect) + down)
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    rightOf(outer) >= rightOf(inner) &&
    bottomOf(outer) >= bottomOf(inner)
  )
}

/** Puts new patches on top, and drops each older one that a new one hides. */
export function stackPatches<Patch extends Rect>(stack: Patch[], patches: Patch[]): Patch[] {
  const isHidden = (older: Patch) => patches.some((patch) => containsRect(patch, older))
  return [...stack.filter((older) => !isHidden(older)), ...patches]
}
