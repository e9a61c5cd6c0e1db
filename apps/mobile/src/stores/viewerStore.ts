import { createStore, type StoreApi } from 'zustand/vanilla'

interface ViewerState {
  wrapsLines: boolean
}

export const createViewerStore = (saved: ViewerState): StoreApi<ViewerState> =>
  createStore<ViewerState>(() => saved)
