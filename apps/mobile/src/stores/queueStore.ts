import { createStore, type StoreApi } from 'zustand/vanilla'

import type { QueuedMessage } from '../types/chat'

interface QueueState {
  /** The queued messages of all sessions, in the order that they will run. */
  messages: QueuedMessage[]
}

export type QueueStore = StoreApi<QueueState>

export const createQueueStore = (messages: QueuedMessage[]): QueueStore =>
  createStore<QueueState>(() => ({ messages }))
