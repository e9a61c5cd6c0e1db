import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ReviewComment } from '../types/changes'

interface ReviewState {
  /** The comments that have not been sent, in every project. One just begun has no text yet. */
  comments: ReviewComment[]
}

export const createReviewStore = (comments: ReviewComment[]): StoreApi<ReviewState> =>
  createStore<ReviewState>(() => ({ comments }))
