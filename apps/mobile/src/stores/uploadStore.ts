import { createStore, type StoreApi } from 'zustand/vanilla'

/** By turn id, while its images go up: the share of their bytes that the Mac has, from 0 to 1. */
type UploadState = Record<string, number | undefined>

export type UploadStore = StoreApi<UploadState>

export const createUploadStore = (): UploadStore => createStore<UploadState>(() => ({}))
