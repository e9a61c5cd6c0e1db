import { createStore, type StoreApi } from 'zustand/vanilla'

/** Image upload progress from 0 to 1, by turn id. A finished upload has no entry. */
type UploadState = Record<string, number | undefined>

export type UploadStore = StoreApi<UploadState>

export const createUploadStore = (): UploadStore => createStore<UploadState>(() => ({}))
