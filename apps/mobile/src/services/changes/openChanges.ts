import type { MacContext } from '../contexts'

export function openChanges(_context: MacContext & { activityStore: unknown }) {
  return {}
}
