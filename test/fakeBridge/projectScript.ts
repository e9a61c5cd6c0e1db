import type { Emit } from './script'

export function createProjectScript(_emit: Emit) {
  return { handlers: {} }
}
