import type { AppContext } from '../contexts'

export function createHistoryEraser(_context: AppContext) {
  return {}
}
