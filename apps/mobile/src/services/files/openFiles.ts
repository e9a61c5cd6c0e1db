import type { MacContext } from '../contexts'

export function openFiles(_context: MacContext & { activityStore: unknown }) {
  return {}
}
