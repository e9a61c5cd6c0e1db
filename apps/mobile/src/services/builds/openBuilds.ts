import { createBuildStore } from '../../stores/buildStore'
import type { MacContext } from '../contexts'

export function openBuilds(_context: MacContext) {
  return Promise.resolve({ buildStore: createBuildStore() })
}
