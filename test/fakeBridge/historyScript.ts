import type { Emit } from './script'

export function createHistoryScript(_emit: Emit) {
  return { handlers: {} }
}
