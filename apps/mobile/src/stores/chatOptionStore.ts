import type { ChatCapabilities } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ChatChoice } from '../db/chatChoiceTable'

export interface ChatOptionState {
  /** The saved choices that new chats start with. */
  defaults: ChatChoice[]
  /** What the current session's agent supports. Undefined until its chat is open on the Mac. */
  capabilities?: ChatCapabilities
}

export type ChatOptionStore = StoreApi<ChatOptionState>

export const createChatOptionStore = (defaults: ChatChoice[]): ChatOptionStore =>
  createStore<ChatOptionState>(() => ({ defaults }))
