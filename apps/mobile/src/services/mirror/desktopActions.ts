import type { Modifier, NamedKey } from '@farperch/protocol'

import type { Direction } from './strokeKinds'

interface DesktopAction {
  label: string
  key: NamedKey
  modifiers: Modifier[]
}

/** What a three-finger swipe does, by macOS's standard shortcuts. The desktop follows the fingers. */
export const DESKTOP_ACTIONS: Record<Direction, DesktopAction> = {
  right: { label: 'Previous desktop', key: 'left', modifiers: ['control'] },
  up: { label: 'Mission Control', key: 'up', modifiers: ['control'] },
  down: { label: 'Switch app', key: 'tab', modifiers: ['command'] },
  left: { label: 'Next desktop', key: 'right', modifiers: ['control'] },
}
