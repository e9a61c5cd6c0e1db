import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ReviewComment } from '../types/changes'

interface ReviewState {
  /** The unsent comments of every project. A new comment has no text yet. */
  comments: ReviewComment[]
}

export const createReviewStore = (comments: ReviewComment[]): StoreApi<ReviewState> =>
  createStore<ReviewState>(() => ({ comments }))
