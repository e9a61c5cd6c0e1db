import type { MacContext } from '../contexts'

export function openMirror(_context: MacContext) {
  return {}
}
