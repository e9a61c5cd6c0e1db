import type { AppContext } from '../contexts'

export function openWidget(_context: AppContext & { toasts: unknown }) {
  return {}
}
