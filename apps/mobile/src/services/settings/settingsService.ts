import { agentIdSchema, screenQualitySchema } from '@farperch/protocol'
import * as v from 'valibot'

import type { Device, Preferences } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import { createSettingsStore, type SettingsState } from '../../stores/settingsStore'

const PREFERENCE_NAME = 'settings'

const savedSettingsSchema = v.pipe(
  v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), {}),
  v.object({
    defaultAgent: v.fallback(agentIdSchema, 'terminalAgent'),
    haptics: v.fallback(v.boolean(), true),
    screenQuality: v.fallback(screenQualitySchema, 'medium'),
    autoReconnect: v.fallback(v.boolean(), true),
    wrapsLines: v.fallback(v.optional(v.boolean()), undefined),
  }),
)

export type Settings = ReturnType<typeof createSettings>

function readSettings(preferences: Preferences): SettingsState {
  const saved = v.parse(savedSettingsSchema, preferences.read(PREFERENCE_NAME))
  // Release 1.0 stored line wrapping under a name of its own.
  return { ...saved, wrapsLines: saved.wrapsLines ?? preferences.read('wrapsLines') !== 'false' }
}

export function createSettings(device: Pick<Device, 'preferences' | 'playHaptic'>) {
  const store = createSettingsStore(readSettings(device.preferences))

  function change(changes: Partial<SettingsState>): void {
    device.preferences.write(PREFERENCE_NAME, JSON.stringify({ ...store.getState(), ...changes }))
    store.setState(changes)
  }

  /** Does nothing if the user has turned haptics off. */
  const playHaptic: PlayHaptic = (haptic) => {
    if (store.getState().haptics) device.playHaptic(haptic)
  }

  return { store, change, playHaptic }
}
