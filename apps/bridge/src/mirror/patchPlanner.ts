import {
  areaOf,
  bottomOf,
  containsRect,
  intersectRects,
  MAX_STACKED_PATCHES,
  padRect,
  type Rect,
  rectBetween,
  rightOf,
  stackPatches,
  uniteRects,
} from '@farperch/protocol'

import { boundsOf } from './pixels'

/** JPEG works in blocks of this size. A patch on their grid decodes as the whole frame would. */
const JPEG_BLOCK_PX = 16
/** Scaling spreads a changed pixel this far, so patches are padded by this much. */
const MARGIN_PX = 3
const MAX_PATCHES_A_FRAME = 4

type Size = Pick<Rect, 'width' | 'height'>

export function growToGrid(rect: Rect, step: number): Rect {
  const down = (place: number) => Math.floor(place / step) * step
  const up = (place: number) => Math.ceil(place / step) * step
  return rectBetween(down(rect.x), down(rect.y), up(rightOf(rect)), up(bottomOf(rect)))
}

/** Returns the JPEG blocks of the frame that a change to the captured pixels can affect. */
export function toFrameBlocks({ x, y, width, height }: Rect, captured: Size, frame: Size): Rect {
  const across = frame.width / captured.width
  const down = frame.height / captured.height
  const change = { x: x * across, y: y * down, width: width * across, height: height * down }

  return intersectRects(growToGrid(padRect(change, MARGIN_PX), JPEG_BLOCK_PX), boundsOf(frame))
}

/** Touching patches are merged, or scaling on the phone could show old pixels at their seam. */
function addPatch(patches: Rect[], added: Rect): Rect[] {
  if (patches.some((patch) => containsRect(patch, added))) return patches

  const outline = padRect(added, 1)
  const touched = patches.find((patch) => areaOf(intersectRects(patch, outline)) > 0)
  if (!touched) return [...patches, added]

  const others = patches.filter((patch) => patch !== touched)
  return addPatch(others, uniteRects(touched, added))
}

/** Merges the two candidates whose union adds the least area to what is sent. */
function mergeCheapestPair(patches: Rect[], candidates: Rect[]): Rect[] {
  const areaBeingSent = (rect: Rect) => (patches.includes(rect) ? areaOf(rect) : 0)
  const merges = candidates.flatMap((one, index) =>
    candidates.slice(index + 1).map((other) => {
      const merged = uniteRects(one, other)
      return { merged, cost: areaOf(merged) - areaBeingSent(one) - areaBeingSent(other) }
    }),
  )

  const cheapest = merges.reduce((best, merge) => (merge.cost < best.cost ? merge : best))
  return addPatch(patches, cheapest.merged)
}

const keepFew = (patches: Rect[]) =>
  patches.length > MAX_PATCHES_A_FRAME ? mergeCheapestPair(patches, patches) : patches

/** Returns a few rectangles that cover all the blocks. */
export function planPatches(blocks: Rect[]): Rect[] {
  return blocks.reduce<Rect[]>((patches, block) => keepFew(addPatch(patches, block)), [])
}

/** Grows the patches until they hide enough of the phone's stack to keep it within its limit. */
export function fitOnStack(planned: Rect[], stack: Rect[]): Rect[] {
  let patches = planned
  while (stackPatches(stack, patches).length > MAX_STACKED_PATCHES) {
    patches = keepFew(mergeCheapestPair(patches, stackPatches(stack, patches)))
  }
  return patches
}
