import type { Files } from '@farperch/mobile/src/device/files'

import type { StandInContext } from './standInContext'

export const JPEG_URI_START = 'data:image/jpeg;base64,'

/** The storage key of a file, whose bytes are stored as base64. */
export const storageKeyOf = (path: string) => `files/${path}`

export function createStandInFiles({ storage }: StandInContext): Files {
  const read = (path: string) => storage.get(storageKeyOf(path)) ?? ''

  function remove(path: string): Promise<void> {
    const isWithin = (name: string) => `${name}/`.startsWith(`${storageKeyOf(path)}/`)
    for (const name of [...storage.keys()].filter(isWithin)) storage.delete(name)
    return Promise.resolve()
  }

  return {
    uriOf: (path) => JPEG_URI_START + read(path),
    readAsBase64: (path, offset, length) =>
      Promise.resolve(btoa(atob(read(path)).slice(offset, offset + length))),
    writeBase64(path, base64) {
      storage.set(storageKeyOf(path), base64)
      return Promise.resolve(atob(base64).length)
    },
    copy(from, to) {
      storage.set(storageKeyOf(to), read(from))
      return Promise.resolve()
    },
    remove,
  }
}
