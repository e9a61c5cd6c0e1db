import type { Conditions } from './conditions'

/** What outlives a relaunch: the browser's localStorage in the preview, and a Map in tests. */
export interface Shelf {
  get: (name: string) => string | undefined
  set: (name: string, value: string) => unknown
  delete: (name: string) => unknown
  keys: () => Iterable<string>
}

/** What every stand-in is given. */
export interface Surroundings {
  conditions: Conditions
  shelf: Shelf
}
