import type { Desktop, DesktopSession } from '@farperch/bridge/src/mirror/desktop'
import { type MacInput, SCREEN_PERMISSIONS, type ScreenPermission } from '@farperch/protocol'

import { edit, pressKey } from './keys'
import type { createPainter } from './painter'
import { createPointer } from './pointer'
import { createScene } from './scene'

function switchOn() {
  const scene = createScene()
  const pointer = createPointer(scene)

  function react(event: MacInput): void {
    if (event.kind === 'move') pointer.moveTo(event)
    else if (event.kind === 'scroll') pointer.scroll(event.dy)
    else if (event.kind === 'key') pressKey(scene, event.key, event.modifiers)
    else if (event.kind === 'text') edit(scene, 0, event.text)
    else pointer.buttons[event.kind]()
  }

  return { scene, pointer, react }
}

/** A drawn Mac. Nothing is read or loaded until a phone looks at it. */
export function createDemoDesktop() {
  const denied = new Set<ScreenPermission>()
  let running: ReturnType<typeof switchOn> | undefined
  const mac = () => (running ??= switchOn())

  function open(): DesktopSession {
    let paint: ReturnType<typeof createPainter> | undefined

    return {
      async capture(quality) {
        paint ??= (await import('./painter')).createPainter()
        return paint(mac().scene, quality)
      },
      findMissingPermissions: () => Promise.resolve([...denied]),
      findCursor: () => Promise.resolve(mac().pointer.cursor()),
      perform: (events) => Promise.resolve(events.forEach(mac().react)),
      close: () => Promise.resolve(),
    }
  }

  const controls: Record<string, () => unknown> = {
    desktop: () => ({ ...mac().scene, cursor: mac().pointer.cursor() }),
    'denied-permissions': () => [...denied],
  }
  for (const permission of SCREEN_PERMISSIONS) {
    controls[`deny-${permission}`] = () => [...denied.add(permission)]
    controls[`grant-${permission}`] = () => denied.delete(permission)
  }

  const desktop: Desktop = { needsPermissions: true, open }
  return { desktop, controls }
}
