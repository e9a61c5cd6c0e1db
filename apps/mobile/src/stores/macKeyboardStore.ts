import type { Modifier } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface MacKeyboardState {
  /** The text typed since the Mac's caret was last moved by a click or a key such as Return. */
  typed: string
  /** The modifiers that the next key or click will have. */
  modifiers: Modifier[]
  /** The modifiers that stay on after the next key or click. */
  lockedModifiers: Modifier[]
  /** Why the last thing typed was not sent. */
  problem?: string
}

export type MacKeyboardStore = StoreApi<MacKeyboardState>

export const createMacKeyboardStore = (): MacKeyboardStore =>
  createStore<MacKeyboardState>(() => ({ typed: '', modifiers: [], lockedModifiers: [] }))
