import type { Keychain, Lifecycle, Preferences } from '@farperch/mobile/src/device/device'

import type { StandInContext } from './standInContext'
import { createStandInDictation } from './standInDictation'
import { createStandInFiles } from './standInFiles'
import { createStandInPhotos } from './standInPhotos'
import { createStandInServiceBrowser } from './standInServiceBrowser'
import { createStandInWidget } from './standInWidget'

function createKeychain({ storage }: StandInContext): Keychain {
  return {
    read: (name) => Promise.resolve(storage.get(`keychain/${name}`)),
    write: (name, secret) => Promise.resolve(void storage.set(`keychain/${name}`, secret)),
    remove: (name) => Promise.resolve(void storage.delete(`keychain/${name}`)),
  }
}

function createPreferences({ storage }: StandInContext): Preferences {
  return {
    read: (name) => storage.get(`preferences/${name}`),
    write: (name, value) => storage.set(`preferences/${name}`, value),
  }
}

function createLifecycle({ conditions }: StandInContext): Lifecycle {
  return {
    isInForeground: () => !conditions.getState().isInBackground,
    onChange: (listener) =>
      conditions.subscribe(({ isInBackground }, before) => {
        if (isInBackground !== before.isInBackground) listener(!isInBackground)
      }),
  }
}

/** The parts of a Device that the preview and the tests share. */
export function createStandInDeviceParts(context: StandInContext) {
  return {
    keychain: createKeychain(context),
    preferences: createPreferences(context),
    lifecycle: createLifecycle(context),
    serviceBrowser: createStandInServiceBrowser(context),
    photos: createStandInPhotos(context),
    files: createStandInFiles(context),
    dictation: createStandInDictation(context),
    widget: createStandInWidget(context),
  }
}
