import { createMMKV } from 'react-native-mmkv'

import type { Preferences } from '../preferences'

export function openPreferences(): Preferences {
  const storage = createMMKV()
  return {
    read: (name) => storage.getString(name),
    write: (name, value) => storage.set(name, value),
  }
}
