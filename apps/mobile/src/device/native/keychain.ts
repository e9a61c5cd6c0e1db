import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'

import type { Keychain } from '../keychain'

const ACCOUNT = 'farperch'

export const keychain: Keychain = {
  async read(service) {
    const entry = await getGenericPassword({ service })
    return entry ? entry.password : undefined
  },
  async write(service, secret) {
    const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY
    const saved = await setGenericPassword(ACCOUNT, secret, { service, accessible })
    if (!saved) throw new Error('The keychain refused the entry')
  },
  async remove(service) {
    await resetGenericPassword({ service })
  },
}
