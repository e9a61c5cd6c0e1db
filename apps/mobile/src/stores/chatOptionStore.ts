import type { ChatCapabilities } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ChatChoice } from '../db/chatChoiceTable'

export interface ChatOptionState {
  choices: ChatChoice[]
  /** What the current session's agent offers. Absent until its chat has been opened on the Mac. */
  capabilities?: ChatCapabilities
}

export type ChatOptionStore = StoreApi<ChatOptionState>

export const createChatOptionStore = (choices: ChatChoice[]): ChatOptionStore =>
  createStore<ChatOptionState>(() => ({ choices }))
