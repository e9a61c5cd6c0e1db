import { createStore, type StoreApi } from 'zustand/vanilla'

interface Toast {
  text: string
  isFailure: boolean
}

interface ToastState {
  toast?: Toast
}

export type ToastStore = StoreApi<ToastState>

export const createToastStore = (): ToastStore => createStore<ToastState>(() => ({}))
