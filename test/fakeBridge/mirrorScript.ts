import { createMirrorFeature } from '@farperch/bridge/src/mirror/mirrorFeature'

import { createScriptedDesktop } from '../support/scriptedDesktop'

/** The bridge's real mirror handlers, on a desktop whose frames are scripted. */
export function createMirrorScript() {
  const script = createScriptedDesktop()
  return { ...script, handlers: createMirrorFeature({ desktop: script.desktop }).handlers }
}
