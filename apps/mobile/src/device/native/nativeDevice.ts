import { Platform } from 'react-native'

import type { Device } from '../device'
import { Blur } from './Blur'
import { byteTools } from './byteTools'
import { clipboard } from './clipboard'
import { createDatabaseOpener } from './database'
import { dictation } from './dictation'
import { files } from './files'
import { playHaptic } from './haptics'
import { keepAwake } from './keepAwake'
import { keychain } from './keychain'
import { lifecycle } from './lifecycle'
import { links } from './links'
import { photos } from './photos'
import { openPreferences } from './preferences'
import { QrCamera } from './QrCamera'
import { serviceBrowser } from './serviceBrowser'
import { share } from './share'
import { openSocket } from './sockets'
import { widget } from './widget'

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
