import {
  areaOf,
  intersectRects,
  padRect,
  type Rect,
  type ScreenImage,
  type ScreenPatch,
  type ScreenQuality,
  stackPatches,
  uniteRects,
} from '@farperch/protocol'
import sharp from 'sharp'

import type { EncodedFrame, EncodeRequest, Point } from './desktop'
import { fitOnStack, growToGrid, planPatches, toFrameBlocks } from './patchPlanner'
import { boundsOf, CELL_PX, copyToRgb, overwrite, type Pixels, scaleRect, toRgb } from './pixels'

interface Settings {
  maxSide: number
  jpegQuality: number
}

export const FRAME_SETTINGS: Record<ScreenQuality, Settings> = {
  low: { maxSide: 900, jpegQuality: 50 },
  medium: { maxSide: 1280, jpegQuality: 70 },
  high: { maxSide: 2304, jpegQuality: 75 },
}

/** The largest image that a prompt may have. */
const SNAPSHOT_SETTINGS: Settings = { maxSide: 2048, jpegQuality: 90 }

/** Past this share, a whole frame costs little more than patches, and clears the phone's stack. */
const MAX_PATCHED_SHARE = 0.6
/** A patch is small up to this share of the frame: about a few lines of text. */
const MAX_SMALL_SHARE = 0.04
/** Past this share of the picture, cropping a capture costs more than it saves. */
const MAX_RECENT_SHARE = 0.5
const RECENT_MS = 1000
const RECENT_MARGIN_PX = 8 * CELL_PX
/** The recent area snaps to this grid, so that it stays the same from one key to the next. */
const RECENT_GRID_PX = 32 * CELL_PX

/** Tracks one whole frame and the changes to it. It keeps and mutates `captured`. */
function createPicture(captured: Pixels, settings: Settings) {
  const rgb = toRgb(captured, settings.maxSide)
  const scale = Math.min(settings.maxSide / Math.max(rgb.width, rgb.height), 1)
  const toFrameLength = (length: number) => Math.max(Math.round(length * scale), 1)
  const frame = { width: toFrameLength(rgb.width), height: toFrameLength(rgb.height) }
  let stack: Rect[] = []
  let unsent: Rect[] = []
  /** Where the last typed character appeared, in captured pixels. */
  let echo: Rect | undefined

  async function encodeRect({ x, y, width, height }: Rect): Promise<ScreenPatch> {
    // Extracting before the resize would leave seams at an uneven scale.
    const jpeg = await sharp(rgb.bytes, {
      raw: { width: rgb.width, height: rgb.height, channels: 3 },
    })
      .resize(frame.width, frame.height, { fit: 'fill' })
      .extract({ left: x, top: y, width, height })
      .jpeg({ quality: settings.jpegQuality })
      .toBuffer()

    return { x, y, width, height, jpeg: jpeg.toString('base64') }
  }

  async function encodeWhole(): Promise<ScreenImage> {
    stack = []
    unsent = []
    const { jpeg } = await encodeRect(boundsOf(frame))
    return { jpeg, ...frame }
  }

  async function encodeUnsent(form: EncodeRequest['form']): Promise<EncodedFrame | undefined> {
    if (unsent.length === 0) return undefined
    if (form === 'wholeIfChanged') return encodeWhole()

    const small = unsent.filter((rect) => areaOf(rect) <= MAX_SMALL_SHARE * areaOf(frame))
    const chosen = form === 'smallPatchesFirst' && small.length > 0 ? small : unsent
    const rects = fitOnStack(chosen, stack)
    const patchedArea = rects.reduce((sum, rect) => sum + areaOf(rect), 0)
    if (patchedArea > MAX_PATCHED_SHARE * areaOf(frame)) return encodeWhole()

    if (chosen === small) echo = scaleRect(small.reduce(uniteRects), captured.width / frame.width)
    unsent = unsent.filter((rect) => !chosen.includes(rect))
    stack = stackPatches(stack, rects)
    return { patches: await Promise.all(rects.map(encodeRect)) }
  }

  function update(part: Pixels, at: Point): Rect[] {
    const changes = overwrite(captured, part, at)
    copyToRgb(captured, rgb, changes)
    unsent = planPatches([
      ...unsent,
      ...changes.map((rect) => toFrameBlocks(rect, captured, frame)),
    ])
    return changes
  }

  const isCompatible = ({ width, height, order }: Pixels, next: Settings) =>
    next === settings &&
    width === captured.width &&
    height === captured.height &&
    order === captured.order

  return {
    bounds: boundsOf(captured),
    findEcho: () => echo,
    isCompatible,
    update,
    encodeWhole,
    encodeUnsent,
  }
}

export const encodeSnapshot = (pixels: Pixels) =>
  createPicture(pixels, SNAPSHOT_SETTINGS).encodeWhole()

/** Encodes what has changed since the previous capture, or returns undefined for no change. */
export function createFrameEncoder() {
  let picture: ReturnType<typeof createPicture> | undefined
  let recentChanges: { rect: Rect; at: number }[] = []

  function recordChange(rect: Rect): void {
    const now = performance.now()
    recentChanges = [...recentChanges.filter(({ at }) => now - at < RECENT_MS), { rect, at: now }]
  }

  /** Predicts the next change's area, in captured pixels: near the last key or recent changes. */
  function findRecentArea(form: EncodeRequest['form']): Rect | undefined {
    if (!picture || recentChanges.length === 0) return undefined

    const echo = form === 'smallPatchesFirst' ? picture.findEcho() : undefined
    const changed = echo ?? recentChanges.map(({ rect }) => rect).reduce(uniteRects)
    const padded = growToGrid(padRect(changed, RECENT_MARGIN_PX), RECENT_GRID_PX)
    const area = intersectRects(padded, picture.bounds)
    return areaOf(area) <= MAX_RECENT_SHARE * areaOf(picture.bounds) ? area : undefined
  }

  const encodeUnsent = async (form: EncodeRequest['form']) => picture?.encodeUnsent(form)

  function encodePart(part: Pixels, at: Point, form: EncodeRequest['form']) {
    const changes = picture?.update(part, at) ?? []
    if (changes.length > 0) recordChange(changes.reduce(uniteRects))

    return encodeUnsent(form)
  }

  function encode(
    pixels: Pixels,
    { quality, form }: EncodeRequest,
  ): Promise<EncodedFrame | undefined> {
    const settings = FRAME_SETTINGS[quality]
    if (form !== 'whole' && picture?.isCompatible(pixels, settings)) {
      return encodePart(pixels, picture.bounds, form)
    }

    picture = createPicture(pixels, settings)
    recentChanges = []
    return picture.encodeWhole()
  }

  return { encode, encodePart, encodeUnsent, findRecentArea }
}
