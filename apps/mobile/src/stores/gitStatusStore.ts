import type { FarperchError, Result } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface GitStatusEntry {
  /** The latest answer. It outlasts a lost connection. */
  answer?: Result<'git.status'>
  error?: FarperchError
  isRefreshing: boolean
}

/** By project path. */
type GitStatusState = Record<string, GitStatusEntry | undefined>

export type GitStatusStore = StoreApi<GitStatusState>

export const createGitStatusStore = (): GitStatusStore => createStore<GitStatusState>(() => ({}))
