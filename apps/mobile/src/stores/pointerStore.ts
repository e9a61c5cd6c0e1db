import type { ScreenPoint } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type InputMode = 'trackpad' | 'touch'

interface PointerState {
  mode: InputMode
  cursor: ScreenPoint
  isDragging: boolean
}

export type PointerStore = StoreApi<PointerState>

export const createPointerStore = (): PointerStore =>
  createStore<PointerState>(() => ({
    mode: 'trackpad',
    cursor: { x: 0.5, y: 0.5 },
    isDragging: false,
  }))
