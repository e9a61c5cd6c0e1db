import type { MacContext } from '../contexts'

export function openViewer(_context: MacContext) {
  return {}
}
