import type { Keychain, Lifecycle, Preferences } from '@farperch/mobile/src/device/device'

import { createStandInDictation } from './standInDictation'
import { createStandInFiles } from './standInFiles'
import { createStandInPhotos } from './standInPhotos'
import { createStandInServiceBrowser } from './standInServiceBrowser'
import { createStandInWidget } from './standInWidget'
import type { Surroundings } from './surroundings'

function createKeychain({ shelf }: Surroundings): Keychain {
  return {
    read: (name) => Promise.resolve(shelf.get(`keychain/${name}`)),
    write: (name, secret) => Promise.resolve(void shelf.set(`keychain/${name}`, secret)),
    remove: (name) => Promise.resolve(void shelf.delete(`keychain/${name}`)),
  }
}

function createPreferences({ shelf }: Surroundings): Preferences {
  return {
    read: (name) => shelf.get(`preferences/${name}`),
    write: (name, value) => shelf.set(`preferences/${name}`, value),
  }
}

function createLifecycle({ conditions }: Surroundings): Lifecycle {
  return {
    isInForeground: () => !conditions.getState().isInBackground,
    onChange: (listener) =>
      conditions.subscribe(({ isInBackground }, before) => {
        if (isInBackground !== before.isInBackground) listener(!isInBackground)
      }),
  }
}

/** The parts of a Device that the preview and the tests share. */
export function createStandInAbilities(surroundings: Surroundings) {
  return {
    keychain: createKeychain(surroundings),
    preferences: createPreferences(surroundings),
    lifecycle: createLifecycle(surroundings),
    serviceBrowser: createStandInServiceBrowser(surroundings),
    photos: createStandInPhotos(surroundings),
    files: createStandInFiles(surroundings),
    dictation: createStandInDictation(surroundings),
    widget: createStandInWidget(surroundings),
  }
}
