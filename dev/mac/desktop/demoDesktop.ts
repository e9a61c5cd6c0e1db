import type { Desktop } from '@farperch/bridge/src/mirror/desktop'

export function createDemoDesktop(): { desktop: Desktop; controls: Record<string, () => unknown> } {
  return { desktop: {}, controls: {} }
}
