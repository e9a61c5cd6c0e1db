import type { Config } from './config'
import type { Host } from './host'
import type { HandlersFor } from './server/handlers'
import type { Processes } from './system/processes'
import type { Roots } from './system/roots'
import type { SleepGuard } from './system/sleepGuard'

/** What the bridge hands to each of its features. */
export interface FeatureContext {
  host: Host
  config: Config
  dataFolder: string
  roots: Roots
  processes: Processes
  sleepGuard: SleepGuard
  /** Prints a line for the user at the desk. */
  say: (line: string) => void
}

export interface Feature<Calls> {
  handlers: HandlersFor<Calls>
  /** What the user should know at start, while still at the desk. `mayPrompt` needs a terminal. */
  report?: (options: { mayPrompt: boolean }) => Promise<string[]>
  close?: () => Promise<void> | void
}
