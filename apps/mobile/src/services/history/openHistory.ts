import type { MacContext } from '../contexts'

export function openHistory(_context: MacContext) {
  return {}
}
