import type { Files } from '@farperch/mobile/src/device/files'

import type { Surroundings } from './surroundings'

export const JPEG_URI_START = 'data:image/jpeg;base64,'

/** The storage key of a file, whose bytes are stored as base64. */
export const shelfNameOf = (path: string) => `files/${path}`

export function createStandInFiles({ shelf }: Surroundings): Files {
  const read = (path: string) => shelf.get(shelfNameOf(path)) ?? ''

  function remove(path: string): Promise<void> {
    const isWithin = (name: string) => `${name}/`.startsWith(`${shelfNameOf(path)}/`)
    for (const name of [...shelf.keys()].filter(isWithin)) shelf.delete(name)
    return Promise.resolve()
  }

  return {
    uriOf: (path) => JPEG_URI_START + read(path),
    readAsBase64: (path, offset, length) =>
      Promise.resolve(btoa(atob(read(path)).slice(offset, offset + length))),
    writeBase64(path, base64) {
      shelf.set(shelfNameOf(path), base64)
      return Promise.resolve(atob(base64).length)
    },
    copy(from, to) {
      shelf.set(shelfNameOf(to), read(from))
      return Promise.resolve()
    },
    remove,
  }
}
