import { mirrorDesktop } from '@farperch/bridge/src/mirror/mirrorFeature'

import { createScriptedDesktop } from '../support/scriptedDesktop'

/** The bridge's own handlers, on a desktop whose frames are scripted. */
export function createMirrorScript(_emit?: unknown) {
  const script = createScriptedDesktop()
  return { ...script, handlers: mirrorDesktop(script.desktop).handlers }
}
