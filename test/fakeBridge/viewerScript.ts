import type { Emit } from './script'

export function createViewerScript(_emit: Emit) {
  return { handlers: {} }
}
