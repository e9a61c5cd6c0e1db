import { FarperchError } from '@farperch/protocol'

import type { Device } from '../../device/device'

export interface MacKeys {
  sharedKey: Uint8Array
  channelKey: Uint8Array
}

export type KeyRing = ReturnType<typeof createKeyRing>

const entryName = (macId: string) => `farperch.mac.${macId}`

/** Stores each Mac's two keys in one keychain entry. */
export function createKeyRing({ keychain, byteTools }: Pick<Device, 'keychain' | 'byteTools'>) {
  const { encodeBase64, decodeBase64 } = byteTools

  async function read(macId: string): Promise<MacKeys> {
    const entry = await keychain.read(entryName(macId))
    if (!entry) {
      throw new FarperchError('unauthorized', 'This phone no longer has the keys for this Mac.')
    }

    const { sharedKey, channelKey } = JSON.parse(entry) as Record<keyof MacKeys, string>
    return { sharedKey: decodeBase64(sharedKey), channelKey: decodeBase64(channelKey) }
  }

  function write(macId: string, { sharedKey, channelKey }: MacKeys): Promise<void> {
    const entry = { sharedKey: encodeBase64(sharedKey), channelKey: encodeBase64(channelKey) }
    return keychain.write(entryName(macId), JSON.stringify(entry))
  }

  return { read, write, remove: (macId: string) => keychain.remove(entryName(macId)) }
}
