import type { Conditions } from './conditions'

/** Storage that survives a relaunch: localStorage in the preview, and a Map in tests. */
export interface KeyValueStorage {
  get: (name: string) => string | undefined
  set: (name: string, value: string) => unknown
  delete: (name: string) => unknown
  keys: () => Iterable<string>
}

/** The dependencies that all stand-ins share. */
export interface StandInContext {
  conditions: Conditions
  storage: KeyValueStorage
}
