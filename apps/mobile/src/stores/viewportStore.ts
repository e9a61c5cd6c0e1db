import type { ScreenPoint } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** `whole` shows all of the picture. `fill` zooms it until it covers the stage. */
export type Fit = 'whole' | 'fill'

export interface ViewportState {
  /** The area available for the picture, in points. */
  stage: { width: number; height: number }
  /** Undefined until the source's first frame. */
  aspectRatio?: number
  fit: Fit
  /** A zoom of 1 shows the whole picture. Until the user zooms, `fit` decides it. */
  zoom?: number
  /** The position to keep centred on the stage, as far as the picture's edges allow. */
  focus: ScreenPoint
}

export type ViewportStore = StoreApi<ViewportState>

export const createViewportStore = (): ViewportStore =>
  createStore<ViewportState>(() => ({
    stage: { width: 1, height: 1 },
    fit: 'whole',
    focus: { x: 0.5, y: 0.5 },
  }))
