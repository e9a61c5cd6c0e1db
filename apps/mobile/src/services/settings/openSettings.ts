import { agentIdSchema, screenQualitySchema } from '@farperch/protocol'
import * as v from 'valibot'

import type { Device } from '../../device/device'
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
  }),
)

export function openSettings({
  preferences,
  playHaptic,
}: Pick<Device, 'preferences' | 'playHaptic'>) {
  const settingsStore = createSettingsStore(
    v.parse(savedSettingsSchema, preferences.read(PREFERENCE_NAME)),
  )

  function changeSettings(changes: Partial<SettingsState>): void {
    preferences.write(PREFERENCE_NAME, JSON.stringify({ ...settingsStore.getState(), ...changes }))
    settingsStore.setState(changes)
  }

  const playHapticIfWanted: PlayHaptic = (haptic) => {
    if (settingsStore.getState().haptics) playHaptic(haptic)
  }

  return { settingsStore, changeSettings, playHaptic: playHapticIfWanted }
}
