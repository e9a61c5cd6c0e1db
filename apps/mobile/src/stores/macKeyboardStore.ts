import type { Modifier } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface MacKeyboardState {
  /** What has been typed since the Mac's caret last moved in some other way. */
  typed: string
  /** The modifiers that the next key or click will have. */
  modifiers: Modifier[]
  /** The modifiers that stay on after it. */
  lockedModifiers: Modifier[]
  /** Why the last thing typed was not sent. */
  problem?: string
}

export type MacKeyboardStore = StoreApi<MacKeyboardState>

export const createMacKeyboardStore = (): MacKeyboardStore =>
  createStore<MacKeyboardState>(() => ({ typed: '', modifiers: [], lockedModifiers: [] }))
