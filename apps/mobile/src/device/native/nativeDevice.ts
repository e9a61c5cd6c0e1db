import { Platform } from 'react-native'

import type { Device } from '../device'
import { Blur } from './Blur'
import { byteTools } from './byteTools'
import { createDatabaseOpener } from './database'
import { dictation } from './dictation'
import { files } from './files'
import { lifecycle } from './lifecycle'
import { photos } from './photos'
import { QrCamera } from './QrCamera'
import { serviceBrowser } from './serviceBrowser'
import {
  clipboard,
  keepAwake,
  keychain,
  links,
  openPreferences,
  playHaptic,
  share,
  widget,
} from './smallAdapters'
import { openSocket } from './sockets'

function readPhoneName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model

  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'
}

export const nativeDevice: Device = {
  phoneName: readPhoneName(),
  byteTools,
  openSocket,
  openDatabase: createDatabaseOpener(),
  keychain,
  preferences: openPreferences(),
  serviceBrowser,
  photos,
  files,
  dictation,
  playHaptic,
  keepAwake,
  clipboard,
  share,
  links,
  lifecycle,
  widget,
  QrCamera,
  Blur,
}
