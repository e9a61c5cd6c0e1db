import type { Emit } from './script'

export function createComposerScript(_emit: Emit) {
  return { handlers: {} }
}
