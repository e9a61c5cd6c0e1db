import type { HandlersFor } from './server/handlers'

export interface Feature<Calls> {
  handlers: HandlersFor<Calls>
  /** Returns lines to print at start-up. `mayPrompt` is true only with a terminal attached. */
  report?: (options: { mayPrompt: boolean }) => Promise<string[]>
  close?: () => Promise<void> | void
}
