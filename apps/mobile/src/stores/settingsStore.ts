import type { AgentId, ScreenQuality } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface SettingsState {
  defaultAgent: AgentId
  haptics: boolean
  screenQuality: ScreenQuality
  autoReconnect: boolean
  wrapsLines: boolean
}

export type SettingsStore = StoreApi<SettingsState>

export const createSettingsStore = (saved: SettingsState): SettingsStore =>
  createStore<SettingsState>(() => ({ ...saved }))
