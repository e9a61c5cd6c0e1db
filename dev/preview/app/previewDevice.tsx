import type { Device } from '@farperch/mobile/src/device/device'

import { overWifi } from '../../phone/overWifi'
import type { KeyValueStorage } from '../../phone/standInContext'
import { createStandInDeviceParts } from '../../phone/standInDevice'
import { createStandInLinks } from '../../phone/standInLinks'
import { conditions } from '../sharedConditions'
import { byteTools } from './byteTools'
import { PreviewCamera } from './PreviewCamera'
import { openRelaySocket } from './relaySocket'
import { openSavedDatabase } from './savedDatabase'

const storage: KeyValueStorage = {
  get: (name) => localStorage.getItem(name) ?? undefined,
  set: (name, value) => localStorage.setItem(name, value),
  delete: (name) => localStorage.removeItem(name),
  keys: () => Object.keys(localStorage),
}

const context = { conditions, storage }

export const previewDevice = {
  ...createStandInDeviceParts(context),
  phoneName: 'Browser preview',
  byteTools,
  openSocket: overWifi(openRelaySocket, conditions),
  openDatabase: openSavedDatabase,
  playHaptic: (haptic) => console.debug(`Haptic: ${haptic}`),
  keepAwake() {
    console.debug('The screen stays on')
    return () => console.debug('The screen may lock')
  },
  clipboard: {
    read: () => navigator.clipboard.readText(),
    write: (text) => void navigator.clipboard.writeText(text),
  },
  async share(text) {
    await navigator.clipboard.writeText(text)
    window.alert('A phone opens its share sheet here. The preview has copied the text instead.')
  },
  links: createStandInLinks(context, (url) => window.open(url, '_blank', 'noopener')),
  QrCamera: PreviewCamera,
  Blur: () => <div style={{ position: 'absolute', inset: 0, backdropFilter: 'blur(22px)' }} />,
} satisfies Device
