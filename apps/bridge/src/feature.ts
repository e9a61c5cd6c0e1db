import type { HandlersFor } from './server/handlers'

export interface Feature<Calls> {
  handlers: HandlersFor<Calls>
  /** What the user should know at start, while still at the desk. `mayPrompt` needs a terminal. */
  report?: (options: { mayPrompt: boolean }) => Promise<string[]>
  close?: () => Promise<void> | void
}
