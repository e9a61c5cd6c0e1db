import { createStore, type StoreApi } from 'zustand/vanilla'

interface ViewerState {
  wrapsLines: boolean
}

export type ViewerStore = StoreApi<ViewerState>

export const createViewerStore = (wrapsLines: boolean): ViewerStore =>
  createStore<ViewerState>(() => ({ wrapsLines }))
