import {
  areaOf,
  containsRect,
  intersectRects,
  padRect,
  type Rect,
  type ScreenPoint,
  type ScreenSource,
  WHOLE_REGION,
} from '@farperch/protocol'

import type { PointerStore } from '../../stores/pointerStore'
import type { Fit, ViewportState, ViewportStore } from '../../stores/viewportStore'
import { clamp, type Point, type Size } from './geometry'

const USUAL_ASPECT_RATIO = 16 / 10
const MAX_ZOOM = 5
const READING_ZOOM = 2.5
/** How far the cursor goes from the middle before the view follows, as a share of the view. */
const CURSOR_LEEWAY = 0.3
/** A margin around the view, as a fraction of it, so that a small pan needs no new frame. */
const REGION_MARGIN = 0.1
/** A region this many times larger than it needs to be looks blurred, and is asked for again. */
const MAX_REGION_EXCESS = 1.4
const ROUNDING_SLACK = 1e-6

export type Viewport = ReturnType<typeof createViewport>

function findZoom({ stage, aspectRatio = USUAL_ASPECT_RATIO, fit, zoom }: ViewportState): number {
  const misfit = stage.width / stage.height / aspectRatio
  return zoom ?? (fit === 'fill' ? Math.min(Math.max(misfit, 1 / misfit), MAX_ZOOM) : 1)
}

function centreOn(room: number, length: number, focus: number): number {
  if (length <= room) return (room - length) / 2

  return clamp(room / 2 - focus * length, room - length, 0)
}

/** Returns the whole picture's rectangle, in stage points. */
function placePicture(state: ViewportState): Rect {
  const { stage, aspectRatio = USUAL_ASPECT_RATIO, focus } = state
  const width = Math.min(stage.width, stage.height * aspectRatio) * findZoom(state)
  const height = width / aspectRatio

  const x = centreOn(stage.width, width, focus.x)
  return { x, y: centreOn(stage.height, height, focus.y), width, height }
}

export const isWide = ({ aspectRatio = 1 }: ViewportState) => aspectRatio > 1
export const isZoomed = (state: ViewportState) => findZoom(state) > 1

/** The part of the source to ask the Mac for: `current`, while it covers the view and is sharp. */
export function chooseRegion(visible: Rect, current: Rect): Rect {
  const padded = padRect(visible, visible.width * REGION_MARGIN, visible.height * REGION_MARGIN)
  const ideal = intersectRects(padded, WHOLE_REGION)
  const coversView = containsRect(padRect(current, ROUNDING_SLACK), visible)

  return coversView && areaOf(current) <= MAX_REGION_EXCESS * areaOf(ideal) ? current : ideal
}

interface Dependencies {
  viewportStore: ViewportStore
  pointerStore: PointerStore
}

/** Zooms and pans the picture. A point is in stage points, and a place is 0 to 1 on the source. */
export function createViewport({ viewportStore: store, pointerStore }: Dependencies) {
  const locatePicture = () => placePicture(store.getState())

  /** The result is outside 0 to 1 for a point outside the picture. */
  function toPlace(point: Point): ScreenPoint {
    const { x, y, width, height } = locatePicture()
    return { x: (point.x - x) / width, y: (point.y - y) / height }
  }

  function toDistance(step: Point): ScreenPoint {
    const { width, height } = locatePicture()
    return { x: step.x / width, y: step.y / height }
  }

  function findVisibleRegion(): Rect {
    const { stage } = store.getState()
    const { x: width, y: height } = toDistance({ x: stage.width, y: stage.height })
    return intersectRects({ ...toPlace({ x: 0, y: 0 }), width, height }, WHOLE_REGION)
  }

  function putPlaceAt(place: ScreenPoint, point: Point): void {
    const { stage } = store.getState()
    const toMiddle = toDistance({ x: stage.width / 2 - point.x, y: stage.height / 2 - point.y })
    store.setState({ focus: { x: place.x + toMiddle.x, y: place.y + toMiddle.y } })
  }

  /** Returns the part of the step that is left over once the picture reaches its edge. */
  function panBy(step: Point): Point {
    const before = locatePicture()
    putPlaceAt(toPlace({ x: 0, y: 0 }), step)

    const after = locatePicture()
    return { x: step.x - (after.x - before.x), y: step.y - (after.y - before.y) }
  }

  function followCursor(): void {
    const { mode, cursor } = pointerStore.getState()
    if (mode !== 'trackpad') return

    const { x, y, width, height } = findVisibleRegion()
    const follow = (start: number, length: number, place: number) =>
      clamp(start + length / 2, place - length * CURSOR_LEEWAY, place + length * CURSOR_LEEWAY)
    store.setState({ focus: { x: follow(x, width, cursor.x), y: follow(y, height, cursor.y) } })
  }

  function zoomOnCursor(zoom: number | undefined): void {
    store.setState({ zoom, focus: pointerStore.getState().cursor })
  }

  /** Zooms around `point` or, without one, centres on the cursor. */
  function zoomBy(factor: number, point?: Point): void {
    const place = point && toPlace(point)
    zoomOnCursor(clamp(findZoom(store.getState()) * factor, 1, MAX_ZOOM))
    if (place) putPlaceAt(place, point)
  }

  function toggleZoom(): void {
    const state = store.getState()
    if (isZoomed(state)) return zoomOnCursor(1)

    zoomOnCursor(state.fit === 'fill' ? undefined : READING_ZOOM)
  }

  /** Rotating the phone or opening the keyboard resets the zoom. */
  function setStage(stage: Size, fit: Fit): void {
    const before = store.getState()
    if (fit !== before.fit || stage.width !== before.stage.width) zoomOnCursor(undefined)
    store.setState({ stage, fit })
    followCursor()
  }

  function setSourceSize({ width, height }: Size): void {
    store.setState({ aspectRatio: width / height })
  }

  function resetFor({ kind }: ScreenSource): void {
    const mode = kind === 'window' ? 'touch' : 'trackpad'
    pointerStore.setState({ ...pointerStore.getInitialState(), mode })
    store.setState({ aspectRatio: undefined })
    zoomOnCursor(undefined)
  }

  return {
    store,
    locatePicture,
    toPlace,
    toDistance,
    findVisibleRegion,
    panBy,
    followCursor,
    zoomBy,
    toggleZoom,
    setStage,
    setSourceSize,
    resetFor,
  }
}
