import type { ScreenPoint } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface PointerState {
  cursor: ScreenPoint
  zoom: number
  isDragging: boolean
}

export type PointerStore = StoreApi<PointerState>

export const createPointerStore = (): PointerStore =>
  createStore<PointerState>(() => ({ cursor: { x: 0.5, y: 0.5 }, zoom: 1, isDragging: false }))
